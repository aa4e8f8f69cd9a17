// The phone's entry point with only the native modules mocked, under the Android and the iOS preset.
import { HOUR_MS } from "@lavina/domain";
import { fork } from "node:child_process";
import { once } from "node:events";
import { Platform, processColor } from "react-native";
import { bulletin, feature, rating } from "../../../test/support/caaml";
import { launchApp, startProcess } from "../../../test/support/deviceApp";
import { createPhone } from "../../../test/support/nativeModules";
import { climb, gpx } from "../../../test/support/tours";
import { DangerColors } from "../src/constants";

const GPX_URI = Platform.select({
  android: "content://com.example.messenger/item/8841",
  ios: "file:///app/Documents/Inbox/tour.gpx",
});

const phone = createPhone();
let institute, app;

async function configureInstitute(message) {
  institute.send(message);
  await once(institute, "message");
}

function publishLevel(level) {
  const now = new Date();
  const tomorrow = new Date(Date.now() + 24 * HOUR_MS);
  const issue = bulletin({
    publicationTime: now,
    validTime: { startTime: now, endTime: tomorrow },
    nextUpdate: tomorrow,
    dangerRatings: [rating(level)],
  });
  return configureInstitute({
    recordings: {
      bulletin: JSON.stringify({ bulletins: [issue] }),
      regions: JSON.stringify({
        features: [feature({ id: "CH-1111", name: "Hochtal" })],
      }),
    },
  });
}

function expectLevelOnMap(level) {
  return app.waitUntil(() => {
    const { props } = app.screen.getByTestId("region-CH-1111", {
      includeHiddenElements: true,
    });
    expect(props.fill.payload).toBe(processColor(DangerColors[level]));
  });
}

const expectText = (text) =>
  app.waitUntil(() => expect(app.screen.getAllByText(text)[0]).toBeVisible());

function receiveGpxFile() {
  const text = gpx({ name: "Testhorn", segments: [climb({ points: 2 })] });
  phone.files.set(GPX_URI, new TextEncoder().encode(text));
  return GPX_URI;
}

beforeAll(async () => {
  institute = fork(require.resolve("../../../test/support/instituteProcess"), {
    execArgv: ["--import", "tsx"],
  });
  [process.env.EXPO_PUBLIC_INSTITUTE_URL] = await once(institute, "message");
  await configureInstitute({ switches: { repeatsOneTile: true } });
});

afterAll(() => {
  app.screen.unmount();
  institute.kill();
});

// A launch takes seconds, so each step continues from the one before.
describe("a weekend on one phone", () => {
  it("shows the bulletin on the first launch", async () => {
    await publishLevel(2);
    app = await launchApp(phone, Platform.OS);
    await expectLevelOnMap(2);
  }, 180_000);

  it("loads a new issue on pull to refresh", async () => {
    await publishLevel(3);
    app.pullToRefresh();
    await expectLevelOnMap(3);
  });

  it("buys a tile pack, and consumes the purchase", async () => {
    await app.press("More");
    await app.press(/^Shop/);
    await app.press(/Buy for/);
    await expectText("500 tiles added.");
    await app.waitUntil(() => expect(phone.unfinishedPurchases.size).toBe(0));
  });

  it("imports a GPX file that is opened while the app runs", async () => {
    app.openUrl(receiveGpxFile());
    await expectText("Testhorn");
  });

  it("downloads the tour's map", async () => {
    await app.press(/^Get ready for no signal/);
    await app.press(/^Download for/);
    await app.press("Back");
    await app.press("More");
    await app.press(/^Offline areas/);
    await expectText(/On this phone/);
  });

  it("runs the background task while the app is closed", async () => {
    app.screen.unmount();
    await publishLevel(4);
    await startProcess(phone, Platform.OS);
    const [runTask] = phone.backgroundTasks.values();
    expect(await runTask()).toBe("success");
  });

  it("opens a GPX file on a cold start with no signal", async () => {
    phone.isConnected = false;
    await configureInstitute({ switches: { airplaneMode: true } });
    app = await launchApp(phone, Platform.OS, receiveGpxFile());
    await expectText("Testhorn");
  });

  it("draws the tour's map from the downloaded files", async () => {
    await app.waitUntil(() => {
      const templates = app.screen
        .UNSAFE_getAllByType("UrlTile")
        .map(({ props }) => props.urlTemplate);
      expect(templates).toContain(
        "file:///app/Documents/tiles/topo/{z}/{x}/{y}.png",
      );
    });
  });

  it("shows the background task's issue with no signal", async () => {
    await app.press("Back");
    await app.press("Bulletin");
    await expectLevelOnMap(4);
  });

  it("has logged no error", () => {
    expect(
      [...phone.rows.values()].filter((row) => row.includes("ERROR ")),
    ).toEqual([]);
  });
});
