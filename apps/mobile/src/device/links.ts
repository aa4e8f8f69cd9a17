import { File } from "expo-file-system";
import { Linking, Platform } from "react-native";
import type { IncomingLink, Links, Logger, PickedFile } from "../providers";

/** Where iOS puts its copy of a file that is opened in the app. */
const IOS_INBOX = /\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

function openFile(uri: string, defaultName: string): PickedFile {
  const file = new File(uri);
  // A `content:` URI may end in an id, or in an encoded path such as "primary:Download/tour.gpx".
  const name = /[^/:]+\.(gpx|xml)$/i.exec(
    decodeURIComponent(new URL(uri).pathname),
  )?.[0];
  return {
    name: name ?? defaultName,
    sizeBytes: file.size,
    read: () => file.bytes(),
    release() {
      if (Platform.OS === "ios" && IOS_INBOX.test(file.uri) && file.exists)
        file.delete();
    },
  };
}

function toIncomingLink(url: string): IncomingLink {
  // On Android, a `file:` URL could only name one of the app's private files.
  const fileScheme = Platform.OS === "android" ? "content:" : "file:";
  return url.startsWith(fileScheme)
    ? { kind: "file", open: (defaultName) => openFile(url, defaultName) }
    : { kind: "url", url };
}

export function createLinks(logger: Logger): Links {
  return {
    subscribe(onLink) {
      Linking.getInitialURL().then(
        (url) => url && onLink(toIncomingLink(url)),
        (error: unknown) => logger.error("Initial URL unavailable", error),
      );
      const subscription = Linking.addEventListener("url", ({ url }) =>
        onLink(toIncomingLink(url)),
      );
      return () => subscription.remove();
    },
  };
}
