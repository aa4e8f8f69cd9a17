import { fireEvent, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import {
  bulletin,
  feature,
  problem,
  rating,
  square,
  weatherPeriod,
} from "../../../test/support/caaml";
import { controlAppState } from "../../../test/support/appState";
import {
  mountApp,
  phoneServices,
  press,
} from "../../../test/support/nativeApp";
import { memoryStore } from "../../../test/support/phone";
import { DangerColors, Palettes } from "../src/constants";

const ZERMATT = { regionID: "CH-4222", name: "Zermatt" };
const DAVOS = { regionID: "CH-5123", name: "Davos" };
const ZONE = { aspects: ["N"], elevation: { lowerBound: "2200" } };

const winterDay = bulletin({
  regions: [ZERMATT, DAVOS],
  dangerRatings: [rating(3, "all_day", "plus")],
  avalancheProblems: [
    problem("new_snow", 3, ZONE),
    problem("persistent_weak_layers", 3, ZONE),
  ],
});

const springDay = bulletin({
  regions: [ZERMATT, DAVOS],
  dangerRatings: [rating(1), rating(3, "later")],
  avalancheProblems: [
    problem("no_distinct_avalanche_problem", 1, ZONE),
    problem("wet_snow", 3, { validTimePeriod: "later" }),
  ],
});

function createV5Bulletin(region, snowCm) {
  const CH = {
    dangerRatingEvolution: [{ date: "2027-01-08", dangerRating: rating(2) }],
    weather: [weatherPeriod({ newSnow: [{ snowCm, elevationM: 2500 }] })],
  };
  return { ...winterDay, regions: [region], customData: { CH } };
}
const v5Day = [
  createV5Bulletin(ZERMATT, undefined),
  createV5Bulletin(DAVOS, 0),
];

let setAppState;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-07T05:00:00Z") });
  setAppState = controlAppState();
});
afterEach(() => jest.useRealTimers());

async function launchApp(bulletins, keyValueStore = memoryStore()) {
  const features = [ZERMATT, DAVOS].map(({ regionID }, index) =>
    feature({ id: regionID }, square(8 + index, 46, 1)),
  );
  async function fetch(url) {
    if (url.includes("caaml")) return Response.json({ bulletins });
    return Response.json({
      features: url.includes("warningregion") ? features : [],
    });
  }
  await mountApp(phoneServices({ fetch, keyValueStore }));
  await screen.findByText("1 forecast area");
}

function getFill({ regionID }) {
  return screen
    .UNSAFE_getAllByType(Path)
    .find(({ props }) => props.testID === `region-${regionID}`).props.fill;
}

function getAreaCard() {
  return screen.getByLabelText(/^2 regions/);
}

async function searchFor(query) {
  await press("Find a region");
  fireEvent.changeText(screen.getByLabelText("Region name"), query);
}

it("titles an evening issue with the day that it is for", async () => {
  jest.setSystemTime(Date.parse("2027-01-06T19:00:00Z"));
  await launchApp([winterDay]);
  expect(screen.getByText("Thursday 7 January")).toBeVisible();
});

it("offers no view and no time of day that has no data", async () => {
  await launchApp([winterDay]);
  expect(screen.queryAllByRole("radio")).toEqual([]);
});

it("opens an area's card to its regions", async () => {
  await launchApp([winterDay]);
  expect(screen.queryByText("Valais")).toBeNull();
  await press(/^2 regions/);
  expect(screen.getByLabelText(/^Zermatt, level 3 plus/)).toBeVisible();
});

it("shows the early level and problem on an area's card", async () => {
  await launchApp([springDay]);
  expect(getAreaCard()).toHaveTextContent(/^3Wet snowLater in the day/);
  await press("Early", "radio");
  expect(getAreaCard()).toHaveTextContent(
    /^1No distinct problemDanger spots above 2200\sm/,
  );
});

it.each([
  ["Early", [springDay]],
  ["Outlook Fri", v5Day],
])(
  "returns from %s to the whole day's danger when the app comes back",
  async (option, bulletins) => {
    await launchApp(bulletins);
    await press(option, "radio");
    expect(getFill(DAVOS)).not.toBe(DangerColors[3]);
    await setAppState("background");
    await setAppState("active");
    expect(getFill(DAVOS)).toBe(DangerColors[3]);
  },
);

it("shows the outlook on the map alone, under its day's name", async () => {
  await launchApp(v5Day);
  await press("Outlook Fri", "radio");
  expect(screen.getByText("Outlook for Friday 8 January")).toBeVisible();
  expect(getFill(DAVOS)).toBe(DangerColors[2]);
  expect(getAreaCard()).toHaveTextContent(/^3\+/);
});

it("does not draw unknown new snow as none", async () => {
  await launchApp(v5Day);
  await press("New snow", "radio");
  expect(getFill(DAVOS)).toBe("#FFFFFF");
  expect(getFill(ZERMATT)).toBe(Palettes.light.unrated);
});

it("keeps the first launch's tip dismissed after a restart", async () => {
  const keyValueStore = memoryStore();
  await launchApp([winterDay], keyValueStore);
  await press("Dismiss the tip");
  screen.unmount();
  await launchApp([winterDay], keyValueStore);
  expect(screen.queryByText(/away from open pistes/)).toBeNull();
});

it("names every problem at a row's level", async () => {
  await launchApp([winterDay]);
  await searchFor("Davos Dorf");
  expect(screen.getByLabelText(/^Davos,/)).toHaveTextContent(
    /New snow and weak layers above 2200\sm/,
  );
});

it("offers the map and the user's position when a search finds nothing", async () => {
  await launchApp([winterDay]);
  await searchFor("Piz Palü");
  expect(screen.getByText("Find the place on the map")).toBeVisible();
  expect(screen.getByText("Show the region I’m in")).toBeVisible();
});
