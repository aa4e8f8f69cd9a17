import { Linking } from "react-native";
import { useNotices } from "../lib";

/** Opens a web page or the dialler, and says so if the phone cannot. */
export function useOpenLink(): (url: string) => void {
  const notices = useNotices();
  return (url) =>
    void Linking.openURL(url).catch(() =>
      notices.show("common.cannotOpen", {
        target: url.replace(/^\w+:\/*/, ""),
      }),
    );
}
