import { screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { DAVOS, setUpSampleApp } from "../../../../../test/support/sampleApp";
import { DangerColors, Palettes } from "../../constants";

const CHASSERAL = { id: "CH-8004", name: "Chasseral" };
const REVISED = { revisedAtMs: Date.parse("2027-01-07T08:30:00Z") };

const app = setUpSampleApp();

const getButton = (name) => screen.getAllByRole("button", { name })[0];
const queryMapShape = (testId) =>
  screen.queryByTestId(testId, { includeHiddenElements: true });
const getMapFill = ({ id }) => queryMapShape(`region-${id}`).props.fill.payload;

describe("a first launch", () => {
  it("offers Retry after a server error", async () => {
    await app.launch({ fault: "error" });
    expect(screen.getByText(/The server has a problem/)).toBeVisible();
    await app.setSwitches({ fault: "none" });
    await app.press("Retry");
    expect(getMapFill(DAVOS)).toBe(processColor(DangerColors[3]));
  });

  it("lists the levels without the shapes", async () => {
    await app.launch({ fault: "notFound", faultPath: "warningregion" });
    await app.press(/regions: level 4/);
    expect(getButton(/^Adelboden, level 4/)).toBeVisible();
  });

  it("draws the map without the lakes", async () => {
    await app.launch({ fault: "notFound", faultPath: "lakes" });
    expect(getMapFill(DAVOS)).toBe(processColor(DangerColors[3]));
    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  it("does not call the off season safe", async () => {
    await app.launch({ bulletin: "offSeason" });
    expect(screen.getByText("No bulletin is being issued")).toBeVisible();
    expect(screen.getByText(/That does not mean no danger/)).toBeVisible();
  });
});

it("does not show a region that lost its rating as green", async () => {
  await app.launch({ pins: [CHASSERAL] });
  await app.launch({ bulletin: "spring", ...REVISED });
  expect(getButton(/^Chasseral, No rating/)).toBeVisible();
  expect(getMapFill(CHASSERAL)).toBe(processColor(Palettes.light.unrated));
});

describe("the user's own region", () => {
  beforeEach(() => app.launch({ pins: [CHASSERAL] }));

  it("comes before the starred ones", async () => {
    await app.press(/Show the region I’m in/);
    expect(getButton(/, level \d/)).toHaveAccessibleName(
      /^Davos.*you are here$/,
    );
  });

  it("has a dot only on request", async () => {
    expect(queryMapShape("position-dot")).toBeNull();
    await app.press(/Show the region I’m in/);
    expect(queryMapShape("position-dot")).toBeOnTheScreen();
  });
});

it("returns from a found region to the search results", async () => {
  await app.launch();
  await app.searchRegions("Wallis");
  const [firstResult] = screen.getAllByRole("button", { name: /, level \d/ });
  const label = firstResult.props.accessibilityLabel;
  await app.press(label, "Back");
  expect(screen.getByLabelText("Region name")).toHaveDisplayValue("Wallis");
  expect(getButton(label)).toBeVisible();
});

describe("a change since the last issue seen", () => {
  beforeEach(async () => {
    await app.launch({ pins: [DAVOS] });
    await app.press(/^Davos,/, "Back");
  });

  async function receiveHigherLevel() {
    await app.setSwitches({ bulletin: "level5", ...REVISED });
    await app.press("Refresh");
  }

  it("does not come from refetching the same issue", async () => {
    await app.press("Refresh");
    expect(getButton(/^Davos,/)).not.toHaveTextContent(/was/);
  });

  it("stays on the region's row after a restart", async () => {
    await receiveHigherLevel();
    await app.launch();
    expect(getButton(/^Davos,/)).toHaveTextContent(/was 3/);
  });

  it("is spelled out in Region Detail", async () => {
    await receiveHigherLevel();
    await app.press(/^Davos,/);
    for (const expected of [
      /earlier forecast for Thu 7 Jan/,
      /Dry avalanches: the level rose from 3\+ to 4\+/,
      /New problem: New snow/,
    ])
      expect(screen.getByText(expected)).toBeVisible();
  });
});

describe("the time-of-day switch", () => {
  it("is absent on a day without a change of level", async () => {
    await app.launch();
    expect(screen.queryByLabelText("Time of day")).toBeNull();
  });

  it.each([
    ["Early", 1],
    ["Later", 3],
  ])("colours the map for %s", async (period, expectedLevel) => {
    await app.launch({ bulletin: "spring" });
    await app.press(period);
    expect(getMapFill(DAVOS)).toBe(processColor(DangerColors[expectedLevel]));
  });

  it("warns that the later level can come before noon", async () => {
    await app.launch({ bulletin: "spring" });
    await app.press("Later");
    expect(screen.getByText(/can come before noon/)).toBeVisible();
  });

  it("starts on the whole day, with both levels on a row", async () => {
    await app.launch({ bulletin: "spring", pins: [DAVOS] });
    expect(screen.getByRole("radio", { name: "Whole day" })).toBeChecked();
    expect(getButton(/^Davos,/)).toHaveTextContent(/1, then 3/);
  });
});

it("explains level, subdivision, problem and rose with the bulletin alone", async () => {
  await app.launch({ pins: [DAVOS], fault: "reset", faultPath: "/app/" });
  await app.press(/^Davos,/);
  for (const [name, expected] of [
    [/^level 3 plus/, /About half of all deaths/],
    [/Upper end of level 3/, /It is not a trend/],
    [/^Wind slab/, /Go round drifts/],
    [/^north-west to east/, /Dark marks the critical slopes/],
  ]) {
    await app.press(name);
    expect(screen.getByTestId("sheet")).toHaveTextContent(expected);
    await app.press("Close");
  }
});
