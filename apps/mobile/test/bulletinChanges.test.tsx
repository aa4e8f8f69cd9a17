import { act, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { bulletin } from "../../../test/support/caaml";
import { phoneServices } from "../../../test/support/nativeApp";
import { setUpOneRegionApp } from "../../../test/support/oneRegionApp";
import { registerBackgroundRefresh } from "../src/device/backgroundRefresh";
import { after } from "../src/map/test/fixtures";
import { refreshForOffline, storesFor } from "../src/stores";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));

const app = setUpOneRegionApp();

it.each([
  ["closed", () => screen.unmount()],
  ["in the background", () => app.setAppState("background")],
])(
  "does not count a bulletin as seen that was fetched while the app was %s",
  async (state, leave) => {
    const first = await app.launch();
    await app.advanceTime(2000);
    await leave();

    const { keyValueStore } = first;
    const services =
      state === "closed"
        ? phoneServices({ fetch: app.fetch, keyValueStore })
        : first;
    registerBackgroundRefresh(() => refreshForOffline(storesFor(services)));
    const [, task] = defineTask.mock.lastCall;
    for (const level of [3, 4]) {
      app.publishLevel(level);
      expect(await act(task)).toBe(BackgroundTaskResult.Success);
      await app.advanceTime(5000);
    }
    app.replies = {};
    expect(await act(task)).toBe(BackgroundTaskResult.Failed);

    await (state === "closed"
      ? app.launch({ keyValueStore })
      : app.setAppState("active"));
    await app.advanceTime(5000);
    expect(
      screen.getByRole("button", { name: /^Hochtal, level 4.*was 2$/ }),
    ).toBeVisible();
  },
);

it("dates a change by the day that the earlier forecast was for", async () => {
  await app.launch();
  jest.setSystemTime(Date.parse("2027-01-10T07:00:00Z"));
  const validTime = {
    startTime: "2027-01-10T07:00:00Z",
    endTime: "2027-01-10T16:00:00Z",
  };
  const issue = bulletin({
    validTime,
    publicationTime: null,
    nextUpdate: null,
  });
  app.replies["/caaml/"] = () => Response.json({ bulletins: [issue] });
  await app.press("Refresh");
  expect(screen.getByText("Higher, was 2 on Thu 7 Jan")).toBeVisible();
});

it("keeps a change chip when a slow refresh replaces the issue fetched in the background", async () => {
  const services = await app.launch();
  await app.advanceTime(2000);
  await app.setAppState("background");
  app.publishLevel(3);
  await act(() => refreshForOffline(storesFor(services)));
  await app.advanceTime(5000);
  app.publishLevel(3);
  app.replies["/caaml/"] = after(2000, app.replies["/caaml/"]);
  await app.setAppState("active");
  await app.advanceTime(2000);
  await app.advanceTime(2000);
  expect(screen.getByText("Higher, was 2")).toBeVisible();
});
