import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { around, DAVOS, stopTheClock } from "./fixtures";
import { doAndWait, openMap, press } from "./openMap";

stopTheClock();

describe("an area in view that has lost a slope file", () => {
  async function openDamagedArea() {
    const opened = await openMap();
    await opened.addArea(around(DAVOS, 0.1), 14);
    opened.disk.delete("slope/14/8640/5778.png");
    await opened.drag({ ...DAVOS, zoom: 14 });
    return opened;
  }

  it("is not drawn from its other files", async () => {
    const { shown } = await openDamagedArea();
    expect(JSON.stringify(shown.tiles)).not.toContain("file:");
  });

  it("has the file reported", async () => {
    const { map } = await openDamagedArea();
    expect(map.downloads.missingFiles.getState()).toEqual([
      { kind: "slope", tile: { z: 14, x: 8640, y: 5778 } },
    ]);
  });
});

it("draws grey ground and the regions beneath every tile", async () => {
  const { shown } = await openMap({ problems: [] });
  const lowestZIndex = Math.min(...shown.tiles.map(({ zIndex }) => zIndex));
  const beneath = shown.polygons.filter(({ zIndex }) => zIndex < lowestZIndex);
  expect(beneath.map(({ key }) => key)).toEqual(["ground", "region/CH-1111/0"]);
});

it.each([
  ["metric", 13, "1 km"],
  ["metric", 16, "100 m"],
  ["imperial", 10, "5 mi"],
  ["imperial", 15, "500 ft"],
])("has a %s scale bar at zoom %i of %s", async (units, zoom, expected) => {
  const { drag, settings } = await openMap();
  await doAndWait(() => settings.change({ units }));
  await drag({ ...DAVOS, zoom });
  expect(screen.getByLabelText(`Scale: ${expected}`)).toBeVisible();
});

it.each([
  [9.85, ["CH", "FR", "AT"], "Swiss topo 1:25,000"],
  [6.99, ["CH", "FR", "AT"], "French topo 1:25,000 · Swiss topo 1:25,000"],
  [12.99, ["CH", "FR", "AT"], "Austrian topo 1:50,000 · Base map"],
  [6.5, ["CH"], "Base map"],
])(
  "credits the maps at %d° E, licensed for %j",
  async (lon, licensedRegions, credit) => {
    const { drag, settings } = await openMap();
    await doAndWait(() => settings.change({ licensedRegions }));
    await drag({ lat: 46, lon, zoom: 12 });
    expect(screen.getByText(credit)).toBeVisible();
  },
);

it("keeps routes hidden if accepting the warning cannot be saved", async () => {
  const { shown, keyValueStore } = await openMap();
  await press("Layers");
  await press(/^Snowshoe routes/, "switch");
  keyValueStore.failsToWrite = true;
  await press("I understand");
  expect(
    screen.getByRole("switch", { name: /^Snowshoe routes/ }),
  ).not.toBeChecked();
  expect(JSON.stringify(shown.tiles)).not.toContain("Routes");
});

it("draws the active tour until it is switched off", async () => {
  const lines = [{ points: [DAVOS, DAVOS], color: "blue", widthPt: 4 }];
  const { shown } = await openMap({
    tour: { name: "Pischahorn", lines, markers: [] },
  });
  expect(shown.lines).toEqual(lines);
  await press("Layers");
  await press(/Pischahorn/, "switch");
  expect(shown.lines).toEqual([]);
});

it("says that there is no map key, and still opens Emergency", async () => {
  const onOpenEmergency = jest.fn();
  await openMap({ hasKey: false, onOpenEmergency });
  expect(screen.getByText(/without a key for Google Maps/)).toBeVisible();
  await press("Emergency");
  expect(onOpenEmergency).toHaveBeenCalledTimes(1);
});

describe("with a tour", () => {
  /** Its two crux markers are 110 m apart. */
  const tour = {
    name: "Testhorn",
    lines: [],
    markers: [1, 2].map((number) => ({
      id: `crux-${number}`,
      kind: "numbered",
      number,
      point: { ...DAVOS, lat: DAVOS.lat + number / 1000 },
    })),
    panelRow: <Text>Next crux</Text>,
  };

  it.each([
    [12, ["crux-2"]],
    [15, ["crux-1", "crux-2"]],
  ])("overlaps no crux markers at zoom %i", async (zoom, expected) => {
    const { shown, drag } = await openMap({ tour });
    await drag({ ...DAVOS, zoom });
    expect(shown.markers.map(({ id }) => id)).toEqual(expected);
  });

  it("explains grey ground only in the key", async () => {
    const { switches, drag } = await openMap({ tour });
    await drag({ ...DAVOS, zoom: 14 });
    await doAndWait(() => switches.setState({ airplaneMode: true }));
    expect(screen.getByText("Not loaded")).toBeVisible();
    expect(screen.queryByText(/Grey ground/)).toBeNull();
  });
});
