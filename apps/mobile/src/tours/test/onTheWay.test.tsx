import { act, screen } from "@testing-library/react-native";
import { bulletin, problem } from "../../../../../test/support/caaml";
import {
  climb,
  DAVOS,
  getTwoCruxTerrain,
} from "../../../../../test/support/tours";
import { stopTheClock } from "../../map/test/fixtures";
import { createFakeInstitute } from "./fakeInstitute";
import {
  importGpxFile,
  importTour,
  launchApp,
  pressControl,
} from "./launchApp";

stopTheClock();

describe("on the way", () => {
  it.each([
    ["the crux", { position: climb()[5] }, "Here: up to 38°, north"],
    [
      "the climb left",
      { position: climb()[5] },
      "You are at 2150 m · 450 m to climb",
    ],
    [
      "an old fix",
      { position: climb()[5], fixAgeMinutes: 12 },
      /^Last located 12 min ago$/,
    ],
    [
      "a fix off the track",
      { position: { ...DAVOS, lon: 9.845 } },
      "380 m off the track",
    ],
  ])("the map's panel shows %s", async (_, location, expected) => {
    const { switches } = await launchApp();
    switches.setState({ wasAskedForLocation: true, ...location });
    await importTour();
    await pressControl(/^Show on map/);
    expect(screen.getByText(expected)).toBeVisible();
  });
});

it("rounds the panel's heights in feet too", async () => {
  const { switches, stores } = await launchApp();
  await act(() => stores.settings.change({ units: "imperial" }));
  switches.setState({ wasAskedForLocation: true, position: climb()[5] });
  await importGpxFile();
  await pressControl(/^Show on map/);
  expect(
    screen.getByText(/^You are at 70\d0 ft · 14\d0 ft to climb$/),
  ).toBeVisible();
});

it("names both problems of the top level on the map's panel", async () => {
  const avalancheProblems = ["wind_slab", "persistent_weak_layers"].map(
    (type) => problem(type, 3, { aspects: ["N"] }),
  );
  const { switches } = await launchApp({
    server: createFakeInstitute({ bulletin: bulletin({ avalancheProblems }) }),
  });
  switches.setState({ wasAskedForLocation: true, position: climb()[5] });
  await importGpxFile();
  await pressControl(/^Show on map/);
  expect(screen.getByText(/^Named: Wind slab.*weak layers/)).toBeVisible();
});

describe("between two cruxes of an out-and-back tour", () => {
  async function openMapAt(position) {
    const { switches } = await launchApp({
      server: createFakeInstitute({ getTerrain: getTwoCruxTerrain }),
      segments: [[...climb(), ...climb().reverse()]],
    });
    switches.setState({ wasAskedForLocation: true, position });
    await importGpxFile();
    await pressControl(/^Show on map/);
    return switches;
  }

  it("gives the next crux of each direction at the first fix", async () => {
    await openMapAt(climb()[8]);
    const lines = screen.getAllByText(/up to \d+°/);
    expect(lines.map(({ props }) => props.children)).toEqual([
      expect.stringMatching(/^Way out: up to 41° in 1\d0\sm$/),
      expect.stringMatching(/^Way back: up to 36° in 3\d0\sm$/),
    ]);
  });

  it("gives one crux once movement shows the direction", async () => {
    const switches = await openMapAt(climb()[8]);
    await act(async () => switches.setState({ position: climb()[7] }));
    expect(screen.getByText(/up to \d+°/)).toHaveTextContent(
      /^In 2\d0\sm: up to 36°, north$/,
    );
  });
});

it("says on the map that the active tour's slope is unknown", async () => {
  const server = createFakeInstitute();
  await launchApp({
    fetch: (url, init) =>
      url.endsWith("track-terrain")
        ? Response.error()
        : server.fetch(url, init),
  });
  await importTour();
  await pressControl(/^Show on map/);
  expect(screen.getByText(/its slope is unknown/)).toBeVisible();
});
