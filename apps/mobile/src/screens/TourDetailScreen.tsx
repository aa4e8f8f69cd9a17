export function TourDetailScreen(): null {
  return null;
}
