// The whole app against the stand-in institute, in the minutes around 08:00 and 17:00.
import { act, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { RefreshControl } from "react-native";
import { startInstitute } from "../../../dev/institute";
import { controlAppState } from "../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../test/support/nativeApp";
import { memoryStore } from "../../../test/support/phone";
import { registerBackgroundRefresh } from "../src/device/backgroundRefresh";
import { refreshForOffline, storesFor } from "../src/stores";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));

const UPDATE_DUE = /^A newer bulletin may exist since 08:00/;

let institute, keyValueStore, services, setAppState;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  institute = await startInstitute();
  keyValueStore = memoryStore();
  setAppState = controlAppState();
});
afterEach(() => institute.close());

function setTime(swissTime, switches = {}) {
  jest.setSystemTime(Date.parse(`2027-01-07T${swissTime}+01:00`));
  Object.assign(institute.switches, { lateIssue: "no", ...switches });
}

/** Only calls that match `urlPattern` go out, so that no other request outlives a test. */
function createServices(urlPattern = /caaml/) {
  return phoneServices({
    baseUrl: institute.url,
    fetch: async (url, init) =>
      urlPattern.test(url) ? fetch(url, init) : Response.error(),
    keyValueStore,
  });
}

async function waitForRefresh() {
  const { issue } = storesFor(services).bulletin;
  if (issue.getState().isRefreshing) await act(() => issue.refresh());
}

async function launchApp(urlPattern) {
  services = createServices(urlPattern);
  await mountApp(services);
  await waitForRefresh();
}

async function pullToRefresh() {
  await act(
    async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
  await waitForRefresh();
}

async function returnToForeground() {
  await setAppState("background");
  await setAppState("active");
  await waitForRefresh();
}

function runBackgroundTask() {
  const headless = createServices();
  registerBackgroundRefresh(
    () => refreshForOffline(storesFor(headless)),
    headless.logger,
  );
  const [, task] = defineTask.mock.lastCall;
  return task();
}

describe("around 08:00", () => {
  beforeEach(async () => {
    setTime("07:58");
    await launchApp();
  });

  it("says when it last checked while the update is late", async () => {
    setTime("08:02", { lateIssue: "previous" });
    await returnToForeground();
    expect(screen.getByText(UPDATE_DUE)).toBeVisible();
    expect(screen.getByText(/^Last checked 08:02/)).toBeVisible();
  });

  it("takes the late update on pull to refresh", async () => {
    setTime("08:02", { lateIssue: "previous" });
    await pullToRefresh();
    setTime("08:03");
    await pullToRefresh();
    expect(screen.getByText(/^Issued today 08:00/)).toBeVisible();
    expect(screen.queryByText(UPDATE_DUE)).toBeNull();
  });

  it.each([
    [{ fault: "reset" }, /^Offline – /],
    [{ fault: "loginPage" }, /^Wi-Fi needs a sign-in – /],
    [{ fault: "error" }, /^Server problem – /],
    [{ fault: "wrongShape" }, /^Unreadable reply – /],
    [{ lateIssue: "previous" }, /^The server sent no current bulletin – /],
  ])("has its own words for %j", async (switches, text) => {
    setTime("07:59", switches);
    await pullToRefresh();
    expect(screen.getByText(text)).toBeVisible();
  });
});

describe("around 17:00", () => {
  it.each(["previous", "empty", "tendency"])(
    "shows the old issue as outdated after the background task got the reply '%s'",
    async (lateIssue) => {
      setTime("16:30");
      await runBackgroundTask();
      setTime("17:01", { lateIssue });
      expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
      setTime("19:00", { airplaneMode: true });
      await launchApp();
      expect(screen.getByRole("alert")).toHaveTextContent(
        /Outdated bulletinExpired today at 17:00/,
      );
    },
  );

  it("shows offline the evening issue that the background task fetched", async () => {
    setTime("16:30");
    await runBackgroundTask();
    setTime("17:01");
    await runBackgroundTask();
    setTime("19:00", { airplaneMode: true });
    await launchApp();
    expect(
      screen.getByText(/^Issued today 17:00 · valid until tomorrow 17:00/),
    ).toBeVisible();
  });

  it("prefetches the weather although the issue is late", async () => {
    setTime("16:30");
    await launchApp();
    const prefetch = jest.spyOn(storesFor(services).weather, "prefetch");
    setTime("17:02", { lateIssue: "tendency" });
    await pullToRefresh();
    expect(prefetch).toHaveBeenCalled();
  });

  it("says that the bulletin has not come yet on a first launch", async () => {
    setTime("17:02", { lateIssue: "tendency" });
    await launchApp();
    expect(screen.getByText("The bulletin has not come yet")).toBeVisible();
  });
});

it("calls the forecast today's in Knowledge while a slow phone still shows yesterday", async () => {
  setTime("01:00");
  institute.switches.nowMs = Date.now();
  jest.setSystemTime(Date.parse("2027-01-06T22:00+01:00"));
  await launchApp(/caaml|articles/);
  await act(() => storesFor(services).knowledge.library.refresh());
  await press("Knowledge");
  expect(screen.getByText("In today’s bulletin")).toBeVisible();
});

it("shows no change for a starred region once the season has ended", async () => {
  setTime("07:00");
  await launchApp();
  await act(() =>
    storesFor(services).bulletin.pinned.update(() => [
      { id: "CH-5085", name: "Davos" },
    ]),
  );
  setTime("09:00");
  await pullToRefresh();
  setTime("18:00", { bulletin: "offSeason" });
  await pullToRefresh();
  jest.setSystemTime(Date.parse("2027-01-10T12:00Z"));
  await pullToRefresh();
  expect(
    screen.getByRole("button", { name: "Davos, No rating" }),
  ).toBeVisible();
});

it.each([
  ["12:04", 1],
  ["12:05", 2],
])(
  "after a check at 12:00 and a return at %s, has made %i requests",
  async (time, count) => {
    setTime("12:00");
    await launchApp();
    setTime(time);
    await returnToForeground();
    expect(institute.requests).toHaveLength(count);
  },
);
