export function ToursScreen(): null {
  return null;
}
