export * from "./store";
export function DownloadProgress(_props: { onOpen: () => void }): null {
  return null;
}
export function useOfflineUsage(): { areaCount: number; bytes: number } {
  return { areaCount: 0, bytes: 0 };
}
