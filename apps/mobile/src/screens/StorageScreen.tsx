export function StorageScreen(): null {
  return null;
}
