export function PlanningCheckScreen(): null {
  return null;
}
