export function DownloadScreen(): null {
  return null;
}
