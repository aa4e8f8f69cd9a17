export function OfflineAreasScreen(): null {
  return null;
}
