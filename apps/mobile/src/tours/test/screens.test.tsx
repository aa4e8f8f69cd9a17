import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  bulletin,
  morningBulletin,
  problem,
} from "../../../../../test/support/caaml";
import { dismissSheet } from "../../../../../test/support/nativeApp";
import { climb, getTwoCruxTerrain } from "../../../../../test/support/tours";
import { stopTheClock } from "../../map/test/fixtures";
import { createFakeInstitute } from "./fakeInstitute";
import {
  enterShareCode,
  importGpxFile,
  importTour,
  launchApp,
  pressControl,
} from "./launchApp";

const NATIVE_NONZERO_CLIP_RULE = 1;
const AFTER_MORNING_UPDATE = "2027-01-07T07:30:00Z";
const AFTER_EXPIRY = "2027-01-08T05:00:00Z";

/** Also finds the screens below the one in view. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function sharePlan() {
  for (const name of [/^Planning check/, /^Next/, /^Next/, /Send the plan/])
    await pressControl(name);
}

function getTourCardLabel() {
  return screen.getByLabelText(/^Testhorn, /, INCLUDE_HIDDEN).props
    .accessibilityLabel;
}

stopTheClock();

it("lists a crux with its angle, aspect, length, elevation and problem", async () => {
  const avalancheProblems = [problem("wind_slab", 3, { aspects: ["N"] })];
  await launchApp({
    server: createFakeInstitute({ bulletin: bulletin({ avalancheProblems }) }),
  });
  await importTour();
  expect(screen.getByRole("button", { name: /^Crux 1/ })).toHaveAccessibleName(
    /up to 38°, north, 2000\sm long, 1500–1630\sm, On the track, Named: Wind slab\s3$/,
  );
});

it("says that the slopes beside the track are unknown without grids", async () => {
  await launchApp({
    tileFiles: createFakeInstitute({ isOnline: false }).createTileFiles(),
  });
  await importTour();
  expect(
    screen.getByText("Slopes beside the track not yet known"),
  ).toBeVisible();
});

it("leaves the active tour alone when the small map is tapped", async () => {
  const { stores } = await launchApp();
  await importTour();
  await pressControl(/^The track, coloured by slope/);
  expect(stores.tours.activeId.getState()).toBeNull();
});

it("resets the check", async () => {
  await launchApp();
  await importTour();
  await pressControl(/Show the checklist/);
  await pressControl(/Bulletin read/, "checkbox");
  await pressControl("Reset the check");
  await pressControl("Reset");
  expect(screen.getByText("0 of 16 done")).toBeVisible();
});

it("shares the plan as text", async () => {
  const { shareSheet } = await launchApp();
  await importTour();
  await sharePlan();
  expect(shareSheet.shareText.mock.lastCall[0]).toMatch(
    /^My plan: Shared.*Start: 46\.76000.*Highest point: 46\.77799.*About 2\sh.*level 3, valid until.*1414/s,
  );
});

describe("a tour with a gap", () => {
  const segments = [climb().slice(0, 6), climb().slice(15)];

  it("gives its figures as lower bounds", async () => {
    await launchApp({ segments });
    await importGpxFile();
    for (const label of ["Distance: ≥1.0 km", "Highest: ≥2600 m"])
      expect(screen.getByLabelText(label)).toBeVisible();
  });

  it("says in the shared plan that the track is incomplete", async () => {
    const { shareSheet } = await launchApp({ segments });
    await importGpxFile();
    await sharePlan();
    expect(shareSheet.shareText.mock.lastCall[0]).toMatch(
      /track is incomplete/,
    );
  });
});

it("counts a tour's two grids in Storage", async () => {
  await launchApp();
  await importGpxFile();
  await pressControl(/^Show on map/);
  await pressControl("More");
  await pressControl(/^Storage/);
  expect(screen.getByLabelText(/^Tours: 10\d\sKB$/)).toBeVisible();
});

it("clips the profile with the nonzero rule, which Android does not cache", async () => {
  await launchApp();
  await importTour();
  const clipRules = screen.root
    .findAll(({ type, props }) => type === "RNSVGPath" && props.clipPath)
    .map(({ props }) => props.clipRule);
  expect(new Set(clipRules)).toEqual(new Set([NATIVE_NONZERO_CLIP_RULE]));
});

it("shows the planning check's progress on the tour", async () => {
  await launchApp();
  await importTour();
  await pressControl(/^Planning check/);
  await pressControl(/Bulletin read/, "checkbox");
  for (const name of [/^Next/, /^Next/, "Back to the tour"])
    await pressControl(name);
  expect(screen.getByText("1 of 16 done")).toBeVisible();
});

it("returns to the empty list after deleting the only tour", async () => {
  await launchApp();
  await importTour();
  await pressControl(/Delete tour/);
  await pressControl("Delete");
  expect(screen.getByText("No tours yet")).toBeVisible();
});

it("marks the terrain step as outdated even if no crux is named", async () => {
  const avalancheProblems = [problem("wind_slab", 3, { aspects: ["S"] })];
  const server = createFakeInstitute({
    bulletin: bulletin({ avalancheProblems }),
  });
  const { resumeAt } = await launchApp({ server });
  await importTour();
  await pressControl(/^Planning check/);
  await pressControl("Next: Terrain");
  expect(screen.getByText(/none in named slopes/)).toBeVisible();
  expect(screen.queryByText(/Outdated/)).toBeNull();

  await resumeAt(AFTER_EXPIRY);
  expect(screen.getByText(/Outdated/)).toBeVisible();
  expect(screen.queryByText(/none in named slopes/)).toBeNull();
});

it("draws the active tour again after an import repairs its track", async () => {
  const { keyValueStore } = await launchApp();
  await importTour();
  await pressControl(/^Show on map/);
  screen.unmount();
  const trackKey = [...keyValueStore.rows.keys()].find((key) =>
    key.includes("tourTrack"),
  );
  keyValueStore.rows.set(trackKey, "{damaged");

  const MockMap = jest.fn(() => null);
  await launchApp({ keyValueStore, mapView: { Map: MockMap } });
  await pressControl("Map");
  expect(MockMap.mock.lastCall[0].lines).toEqual([]);
  await importTour();
  await pressControl(/^Show on map/);
  expect(screen.UNSAFE_getByType(MockMap).props.lines).not.toEqual([]);
});

it("announces an unknown share code to VoiceOver", async () => {
  await launchApp();
  await enterShareCode("SKI-0000");
  await pressControl("Import tour");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("No tour has this code"),
  );
});

it("asks before the back button discards a typed share code", async () => {
  await launchApp();
  await enterShareCode("SKI-12");
  await dismissSheet();
  await pressControl("Keep editing");
  expect(screen.getByLabelText("Code or link")).toHaveDisplayValue("SKI-12");
});

it("tells no signal from a wrong share code", async () => {
  await launchApp({ server: createFakeInstitute({ isOnline: false }) });
  await importTour();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("No connection"),
  );
});

it("shows a name with markup and placeholders as typed", async () => {
  await launchApp();
  await importGpxFile();
  await pressControl("Rename tour");
  fireEvent.changeText(
    screen.getByDisplayValue("Testhorn"),
    "<b>Mine</b> {{name}} $&",
  );
  await pressControl("Save");
  await pressControl(/Delete tour/);
  expect(
    screen.getByText("“<b>Mine</b> {{name}} $&” and its checklist", {
      exact: false,
    }),
  ).toBeVisible();
});

it("changes a tour's activity", async () => {
  const { stores } = await launchApp();
  await importGpxFile();
  await pressControl("Snowshoe", "radio");
  expect(stores.tours.repository.getState().tours).toMatchObject([
    { activity: "snowshoe" },
  ]);
});

describe("a tour imported without signal", () => {
  it("has unknown slope, cruxes and level", async () => {
    await launchApp({ server: createFakeInstitute({ isOnline: false }) });
    await importGpxFile();
    for (const text of [
      "Slope not yet known",
      "Cruxes not known",
      "Danger level not yet known",
    ])
      expect(screen.getByText(text)).toBeVisible();
    expect(screen.queryByText(/over 30°/)).toBeNull();
  });

  it("gets its slope and elevations once there is signal", async () => {
    const server = createFakeInstitute({ isOnline: false });
    const { resumeAt } = await launchApp({
      server,
      segments: [climb({ eleM: () => null })],
    });
    await importGpxFile();
    expect(screen.getByLabelText("Highest: –")).toBeVisible();
    server.isOnline = true;
    await resumeAt(AFTER_MORNING_UPDATE);
    expect(screen.getByText(/% over 30°/)).toBeVisible();
    expect(screen.getByLabelText("Highest: 1500 m")).toBeVisible();
  });
});

describe("the bulletin on a tour", () => {
  async function openTourWithNamedCrux() {
    const avalancheProblems = [problem("wind_slab", 3, { aspects: ["N"] })];
    const server = createFakeInstitute({
      getTerrain: getTwoCruxTerrain,
      bulletin: bulletin({ avalancheProblems }),
    });
    const { resumeAt } = await launchApp({ server });
    await importGpxFile();
    expect(screen.getByText("2 cruxes: 1 in named slopes")).toBeVisible();
    return { server, resumeAt };
  }

  it("follows a new issue", async () => {
    const { server, resumeAt } = await openTourWithNamedCrux();
    server.bulletin = morningBulletin({
      avalancheProblems: [problem("wind_slab", 3, { aspects: ["N", "S"] })],
    });
    await resumeAt(AFTER_MORNING_UPDATE);
    expect(screen.getByText("2 cruxes: 2 in named slopes")).toBeVisible();
  });

  it("names no crux once it is outdated", async () => {
    const { server, resumeAt } = await openTourWithNamedCrux();
    server.isOnline = false;
    await resumeAt(AFTER_EXPIRY);
    expect(screen.getByLabelText(/^Outdated, Hochtal/)).toBeVisible();
    expect(screen.queryByText(/named slopes|^Named/)).toBeNull();
    expect(getTourCardLabel()).toMatch(/Outdated, Highest on the way: level 3/);
  });

  it("is said to be missing on a stretch abroad", async () => {
    await launchApp({
      segments: [climb(), climb({ from: { lat: 47, lon: 10.8 } })],
    });
    await importGpxFile();
    expect(screen.getByText("Outside the bulletin’s regions")).toBeVisible();
    expect(getTourCardLabel()).toMatch(
      /level 3.*Part of the way has no bulletin/,
    );
  });

  it("does not call the off season safe", async () => {
    await launchApp({ server: createFakeInstitute({ bulletin: null }) });
    await importGpxFile();
    expect(screen.getByText(/That does not mean no danger/)).toBeVisible();
    expect(getTourCardLabel()).toMatch(/No bulletin for this tour/);
  });
});

describe("the planning check", () => {
  it("clears the conditions' ticks when a new bulletin arrives", async () => {
    const server = createFakeInstitute();
    const { resumeAt } = await launchApp({ server });
    await importGpxFile();
    await pressControl(/^Planning check/);
    await pressControl(/Weather checked/, "checkbox");
    server.bulletin = morningBulletin();
    await resumeAt(AFTER_MORNING_UPDATE);
    expect(screen.getByText("A new bulletin has arrived")).toBeVisible();
    expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
  });

  it("opens the weather at the highest point", async () => {
    const server = createFakeInstitute();
    await launchApp({ server });
    await importGpxFile();
    await pressControl(/^Planning check/);
    await pressControl(/^Weather at the highest point/);
    expect(server.urls.at(-1)).toMatch(/weather\?lat=46\.778&lon=9\.84/);
  });
});

describe("the active tour", () => {
  it("adds its region to My regions", async () => {
    await launchApp();
    await importGpxFile();
    await pressControl(/^Show on map/);
    expect(screen.getByText("My regions", INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(
      screen.queryByText(/Keep your regions here/, INCLUDE_HIDDEN),
    ).toBeNull();
  });

  it("leaves the map and My regions when it is deactivated", async () => {
    const MockMap = () => null;
    await launchApp({ mapView: { Map: MockMap } });
    await importGpxFile();
    for (const name of [/^Show on map/, "Tours", /^Testhorn/, /^Deactivate/])
      await pressControl(name);
    const tabMap = screen
      .UNSAFE_getAllByType(MockMap)
      .find(({ props }) => props.isInteractive);
    expect(tabMap.props.lines).toEqual([]);
    expect(
      screen.getByText(/Keep your regions here/, INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });
});
