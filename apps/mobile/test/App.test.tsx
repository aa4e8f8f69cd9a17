import { act, screen } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { readFileSync } from "node:fs";
import { useReducedMotion } from "react-native-reanimated";
import catalogue from "../../../dev/institute/articles/catalogue.json";
import { readMarkdown } from "../../../dev/institute/articles/markdown";
import {
  bulletin,
  feature,
  problem,
  rating,
} from "../../../test/support/caaml";
import { controlAppState } from "../../../test/support/appState";
import {
  layOut,
  mountApp,
  phoneServices,
  press,
  strayTexts,
} from "../../../test/support/nativeApp";
import { registerBackgroundRefresh } from "../src/device/backgroundRefresh";
import { en } from "../src/i18n/locales/en";
import { after, stopTheClock } from "../src/map/test/fixtures";
import { refreshForOffline, storesFor } from "../src/stores";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => undefined,
}));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const HIDDEN_TOO = { includeHiddenElements: true };
const ARTICLES = catalogue.map((entry) => {
  const file = `${__dirname}/../../../dev/institute/articles/content/en/${entry.id}.md`;
  return { ...entry, lang: "en", ...readMarkdown(readFileSync(file, "utf8")) };
});
const hours = (valueAt) =>
  Array.from({ length: 72 }, (_, hour) => valueAt(hour));
const WEATHER = {
  elevationM: 2400,
  hourly: {
    time: hours((hour) =>
      new Date(Date.UTC(2027, 0, 7, 4 + hour)).toISOString(),
    ),
    tempC: hours((hour) => (hour % 24) - 15),
    snowfallCm: hours((hour) => (hour === 9 ? null : 1)),
    snowDepthM: hours(() => 1.2),
    windKmh: hours(() => 0),
  },
};

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
let replies, setAppState, complaints;

/** Hochtal's level, issued now. */
function publish(level) {
  const issue = bulletin({
    publicationTime: new Date().toISOString(),
    dangerRatings: [rating(level)],
    avalancheProblems: [problem("wind_slab", level, { aspects: ["N"] })],
  });
  replies["/caaml/"] = () => Response.json({ bulletins: [issue] });
}

async function fetch(url) {
  const part = Object.keys(replies).find((key) => url.includes(key));
  return part ? replies[part](url) : Response.error();
}

async function launch(options = {}) {
  const services = phoneServices({ fetch, ...options });
  await storesFor(services).bulletin.pinned.update(() => [
    { id: "CH-1111", name: "Hochtal" },
  ]);
  await mountApp(services);
  await pass();
  await layOut();
  return services;
}

async function open(name, role = "button") {
  await press(name, role);
  await pass(100);
  await layOut();
  expect(strayTexts()).toEqual([]);
}

stopTheClock();
beforeEach(() => {
  replies = {
    "/warningregion/": () =>
      Response.json({
        features: [feature({ id: "CH-1111", name: "Hochtal" })],
      }),
    "/weather": () => Response.json(WEATHER),
    "/articles/en/": (url) =>
      Response.json(ARTICLES.find(({ id }) => url.includes(`/${id}`))),
    "/articles/en": () => Response.json({ articles: catalogue }),
  };
  publish(2);
  setAppState = controlAppState();
  useReducedMotion.mockReturnValue(false);
  complaints = [];
  for (const kind of ["error", "warn"])
    jest
      .spyOn(console, kind)
      .mockImplementation((...parts) => complaints.push(parts.join(" ")));
});
afterEach(() => expect(complaints).toEqual([]));

it("opens every tab, a region and its weather", async () => {
  await launch();
  expect(screen.getByTestId("region-CH-1111", HIDDEN_TOO)).toBeTruthy();
  await open(/^Hochtal, level 2, Moderate, Wind slab, north/);
  expect(screen.getByText("About wind_slab.")).toBeVisible();
  await open("Weather here");
  expect(screen.getByText("Forecast for 2400 m")).toBeVisible();
  await open("Back");
  await open("Back");

  await open("Map");
  expect(screen.getByRole("button", { name: "Download area" })).toBeVisible();
  await open("Tours");
  expect(screen.getByText("No tours yet")).toBeVisible();
  await open("Knowledge");
  expect(screen.getByText("Saved for offline reading")).toBeVisible();
  await open("More");
  for (const name of [
    /^Offline areas/i,
    /shop/i,
    /^Storage/,
    /^Disclaimer/,
    /^About/,
  ]) {
    await open(name);
    expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent(name);
    await open("Back");
  }
});

it("opens every article", async () => {
  await launch();
  await open("Knowledge");
  for (const category of new Set(ARTICLES.map((entry) => entry.category))) {
    await open(new RegExp(`^${en.knowledge.category[category]}`));
    for (const { title } of ARTICLES.filter(
      (entry) => entry.category === category,
    )) {
      await open(new RegExp(title));
      expect(screen.getByRole("heading", { name: title })).toBeVisible();
    }
    await open("Back");
    await open("Back");
  }
});

it("keeps the other screens working when one crashes", async () => {
  let isBroken = true;
  function Map() {
    if (isBroken) throw new Error("The map view crashed");
  }
  await launch({ mapView: { Map } });
  await open("Map");
  expect(screen.getByText("This screen stopped working")).toBeVisible();
  expect(complaints.splice(0)).toEqual([
    expect.stringContaining("The map view crashed"),
  ]);

  await open("Bulletin");
  await open(/^Hochtal, level 2/);
  expect(screen.getByText("Level 2 of 5", { exact: false })).toBeVisible();
  await open("Back");
  await open("Map");
  isBroken = false;
  await open("Retry");
  expect(screen.getByRole("button", { name: "Download area" })).toBeVisible();
});

it.each([
  ["closed", () => screen.unmount()],
  ["in the background", () => setAppState("background")],
])(
  "does not count a bulletin as seen that was fetched while the app was %s",
  async (state, leave) => {
    const first = await launch();
    await pass(2000);
    await leave();

    const { keyValueStore } = first;
    const services =
      state === "closed" ? phoneServices({ fetch, keyValueStore }) : first;
    registerBackgroundRefresh(() => refreshForOffline(storesFor(services)));
    const [, task] = defineTask.mock.lastCall;
    for (const level of [3, 4]) {
      publish(level);
      expect(await act(task)).toBe(BackgroundTaskResult.Success);
      await pass(5000);
    }
    replies = {};
    expect(await act(task)).toBe(BackgroundTaskResult.Failed);

    await (state === "closed"
      ? launch({ keyValueStore })
      : setAppState("active"));
    await pass(5000);
    expect(
      screen.getByRole("button", { name: /^Hochtal, level 4.*was 2$/ }),
    ).toBeVisible();
  },
);

it("dates a change by the day that the earlier forecast was for", async () => {
  await launch();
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
  replies["/caaml/"] = () => Response.json({ bulletins: [issue] });
  await open("Refresh");
  expect(screen.getByText("Higher, was 2 on Thu 7 Jan")).toBeVisible();
});

it("shows the stored bulletin at once, says offline after 10 s, and takes the slow answer", async () => {
  const { keyValueStore } = await launch();
  screen.unmount();
  await pass(60_000);
  publish(3);
  const reply = replies["/caaml/"];
  replies["/caaml/"] = () =>
    new Promise((resolve) => setTimeout(() => resolve(reply()), 40_000));

  await launch({ keyValueStore });
  await pass(9_999);
  expect(
    screen.getByRole("button", { name: /^Hochtal, level 2/ }),
  ).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  await pass(1);
  expect(
    screen.getByText(/^Offline – showing data from Thu 7 Jan, 07:30/),
  ).toBeVisible();
  await pass(30_000);
  expect(
    screen.getByRole("button", { name: /^Hochtal, level 3/ }),
  ).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it("doubts the off season from the day after it was last confirmed", async () => {
  replies["/caaml/"] = () => Response.json({ bulletins: [] });
  await launch();
  replies = {};
  await open("Refresh");
  expect(screen.getByText("No bulletin is being issued")).toBeVisible();
  expect(screen.queryByText(/^A newer bulletin/)).toBeNull();
  jest.setSystemTime(Date.parse("2027-01-08T05:00:00Z"));
  await setAppState("active");
  expect(
    screen.getByText(/^A newer bulletin may exist since Thu 7 Jan, 07:30/),
  ).toBeVisible();
});

it("does not call a region unrated when the bulletin failed to load", async () => {
  delete replies["/caaml/"];
  const map = {};
  await launch({ mapView: { Map: (props) => void Object.assign(map, props) } });
  await open("Map");
  await act(async () => map.onLongPress({ lat: 46.8, lon: 8.2 }));
  await open("Hochtal, Level unknown");
  expect(screen.getByText("The bulletin could not be loaded")).toBeVisible();
  publish(4);
  await open("Retry");
  expect(screen.getByRole("button", { name: "level 4, High" })).toBeVisible();
});

it("keeps a change chip when a slow refresh replaces the issue fetched in the background", async () => {
  const services = await launch();
  await pass(2000);
  await setAppState("background");
  publish(3);
  await act(() => refreshForOffline(storesFor(services)));
  await pass(5000);
  publish(3);
  replies["/caaml/"] = after(2000, replies["/caaml/"]);
  await setAppState("active");
  await pass(2000);
  await pass(2000);
  expect(screen.getByText("Higher, was 2")).toBeVisible();
});

it("says on the map's point card that an update is due", async () => {
  const mapProps = {};
  await launch({
    mapView: { Map: (props) => void Object.assign(mapProps, props) },
  });
  replies = {};
  jest.setSystemTime(Date.parse("2027-01-07T09:00:00Z"));
  await setAppState("active");
  await open("Map");
  await act(async () => mapProps.onLongPress({ lat: 46.8, lon: 8.2 }));
  expect(
    screen.getByText(/^A newer bulletin may exist since 08:00/),
  ).toBeVisible();
});

describe("the user's own region", () => {
  const createLocation = (accuracyM) => ({
    getAccess: async () => "granted",
    watch(onFix) {
      onFix({ lat: 46.5, lon: 8.5, accuracyM, atMs: Date.now() });
      return () => undefined;
    },
  });

  it("is unknown, not outside, while the shapes are missing", async () => {
    delete replies["/warningregion/"];
    await launch({ location: createLocation(20) });
    expect(screen.getByText("Your region is not known yet")).toBeVisible();
  });

  it("appears once a retry has loaded the shapes", async () => {
    const shapesReply = replies["/warningregion/"];
    delete replies["/warningregion/"];
    await launch({ location: createLocation(20) });
    replies["/warningregion/"] = shapesReply;
    await pass(30_000);
    expect(screen.getByLabelText(/^Hochtal.*you are here$/)).toBeVisible();
  });

  it("is marked as approximate for a coarse fix", async () => {
    await launch({ location: createLocation(5000) });
    expect(screen.getByText("Your position is only approximate")).toBeVisible();
  });
});

it("keeps the map's chequer and hatching out of any scaling, which phones draw wrongly", async () => {
  publish(5);
  jest.setSystemTime(Date.parse("2027-01-07T16:00:00Z"));
  await launch();
  const patterned = screen
    .getByTestId("danger-map")
    .findAll(
      ({ type, props }) => typeof type === "string" && props.fill?.brushRef,
    );
  const isTransformed = (node) =>
    node !== null &&
    (Boolean(node.props.transform) || isTransformed(node.parent));

  expect(isTransformed(screen.getByTestId("region-CH-1111", HIDDEN_TOO))).toBe(
    true,
  );
  expect(patterned.map(isTransformed)).toEqual([false, false]);
});

it.each([
  [false, "default"],
  [true, "none"],
])(
  "with reduced motion %s, screens open with %s",
  async (isReduced, expectedAnimation) => {
    useReducedMotion.mockReturnValue(isReduced);
    await launch();
    await open(/^Hochtal/);
    const top = screen.root.findAllByType("RNSScreen").at(-1);
    expect(top.props.stackAnimation).toBe(expectedAnimation);
  },
);

it("shows a toast once: over an open sheet, and on after that closes", async () => {
  const { keyValueStore } = await launch();
  await open("More");
  await open(/^Units/);
  keyValueStore.failsToWrite = true;
  await open(/^Imperial/, "radio");
  const toast = () => screen.queryByText(/could not be saved/);
  expect(screen.getByTestId("sheet-overlay")).toContainElement(toast());
  await open("Close");
  expect(toast()).toBeVisible();
  await pass(6000);
  expect(toast()).toBeNull();
});

it("measures cleared articles again once they are back", async () => {
  await launch();
  await open("More");
  await open(/^Storage/);
  const list = replies["/articles/en"];
  delete replies["/articles/en"];
  await open("Clear weather and articles");
  await open("Clear");
  expect(screen.getByLabelText("Articles: 0 KB")).toBeVisible();
  replies["/articles/en"] = list;
  await pass(15_000);
  expect(screen.getByLabelText(/^Articles: \d\d\sKB/)).toBeVisible();
});
