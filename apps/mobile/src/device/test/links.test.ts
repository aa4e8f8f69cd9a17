import { Linking, Platform } from "react-native";
import { createLinks } from "../links";

const mockDelete = jest.fn();
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ uri, exists: true, size: 3, delete: mockDelete })),
}));

const IOS_HOME = "file:///private/var/mobile/Containers/Data/Application/1A";

function launchWith(platform, url) {
  Platform.OS = platform;
  mockDelete.mockClear();
  Linking.getInitialURL.mockResolvedValue(url);
  return new Promise((resolve) => createLinks().subscribe(resolve));
}

it.each([
  ["android", "content://com.whatsapp.provider.media/item/8841", "Default"],
  [
    "android",
    "content://documents/primary%3ADownload%2FPiz%20Sarsura.GPX",
    "Piz Sarsura.GPX",
  ],
  ["ios", `${IOS_HOME}/Documents/Inbox/Fl%C3%BCela.gpx`, "Flüela.gpx"],
])("on %s, names %s as %s", async (platform, url, expectedName) => {
  const link = await launchWith(platform, url);
  expect(link.open("Default").name).toBe(expectedName);
});

it("deletes the copy in the iOS inbox on release", async () => {
  const link = await launchWith("ios", `${IOS_HOME}/Documents/Inbox/a.gpx`);
  link.open("Default").release();
  expect(mockDelete).toHaveBeenCalledTimes(1);
});

it.each([
  ["ios", `${IOS_HOME}/Documents/tiles/slope/15/1/2.png`],
  ["android", "content://mail/Documents/Inbox/a.gpx"],
])("on %s, never deletes %s", async (platform, url) => {
  const link = await launchWith(platform, url);
  link.open("Default").release();
  expect(mockDelete).not.toHaveBeenCalled();
});

it("does not open the app's private files on Android", async () => {
  const url = "file:///data/data/ch.lavina.app/databases/RKStorage";
  expect(await launchWith("android", url)).toEqual({ kind: "url", url });
});
