import { useNotices } from "../lib";
import { useServices } from "../providers";

export function useShareText(): (text: string) => void {
  const { shareSheet, logger } = useServices();
  const notices = useNotices();
  return (text) =>
    void shareSheet.shareText(text).catch((error: unknown) => {
      logger.error("Share sheet failed to open", error);
      notices.show("common.failure.unexpected");
    });
}
