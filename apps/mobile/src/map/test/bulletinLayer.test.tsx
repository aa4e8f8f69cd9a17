import { HOUR_MS, shapeContains, tileXToLon, tileYToLat } from "@lavina/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { problem } from "../../../../../test/support/caaml";
import { MapColors } from "../colors";
import { around, DAVOS, stopTheClock } from "./fixtures";
import { doAndWait, openMap, pass, press } from "./openMap";

// The test grid faces north, at 2000 m plus its row, and its slope is half its column.
const NORTH_WIND_SLAB = problem("wind_slab", 3, {
  aspects: ["N"],
  elevation: { lowerBound: "2000" },
});

function getCellCentre(column, row = 64) {
  return {
    lon: tileXToLon(8640 + (column + 0.5) / 128, 14),
    lat: tileYToLat(5778 + (row + 0.5) / 128, 14),
  };
}

const listImageOverlays = ({ tiles }) =>
  tiles.filter(({ urlTemplate }) => urlTemplate.includes("/bulletin/"));

const isMarkedUnknown = ({ polygons }, point) =>
  polygons.some(
    ({ color, rings }) =>
      color === MapColors.unknownOverlay &&
      shapeContains({ type: "MultiPolygon", coordinates: [rings] }, point),
  );

async function finishPainting() {
  await pass(1000);
  await pass(1000);
}

async function openArea(options = {}) {
  const opened = await openMap({ problems: [NORTH_WIND_SLAB], ...options });
  await opened.addArea(around(DAVOS, 0.005));
  return opened;
}

async function openLayer(options = {}) {
  const opened = await openArea(options);
  await press("Show the bulletin on the slopes");
  await finishPainting();
  return opened;
}

/** The app measures its text scale on a hidden, blank line. */
function enlargeText() {
  const line = screen.getByText("\u00A0", {
    includeHiddenElements: true,
    normalizer: (text) => text,
  });
  return doAndWait(() =>
    fireEvent(line, "layout", { nativeEvent: { layout: { height: 100 } } }),
  );
}

function narrowMap() {
  return doAndWait(() =>
    fireEvent(screen.getByTestId("terrain-map"), "layout", {
      nativeEvent: { layout: { width: 320, height: 512 } },
    }),
  );
}

stopTheClock();

describe("the Bulletin layer", () => {
  it("marks ground as unknown until its image is written", async () => {
    const { shown } = await openArea();
    await press("Show the bulletin on the slopes");
    expect(isMarkedUnknown(shown, DAVOS)).toBe(true);
    await finishPainting();
    expect(isMarkedUnknown(shown, DAVOS)).toBe(false);
    expect(listImageOverlays(shown)).toHaveLength(1);
  });

  it("marks ground without a grid as unknown", async () => {
    const { shown } = await openLayer();
    expect(isMarkedUnknown(shown, { lat: 46.73, lon: 9.85 })).toBe(true);
  });

  it("reloads its overlay after painting purged images again", async () => {
    const { shown, cacheFiles, drag } = await openLayer();
    const [{ key: keyBefore }] = listImageOverlays(shown);
    await cacheFiles.remove(["bulletin"]);
    await drag({ ...DAVOS, zoom: 13 });
    await finishPainting();
    expect(listImageOverlays(shown)[0].key).not.toBe(keyBefore);
  });

  it("marks ground as unknown while its purged image cannot be written again", async () => {
    const { shown, cacheFiles, drag } = await openLayer();
    await cacheFiles.remove(["bulletin"]);
    const { write } = cacheFiles;
    cacheFiles.write = async (path, bytes) => {
      await write(path, bytes.subarray(0, 100));
      throw new Error("Disk full");
    };
    // The second pass finds the truncated files of the first.
    for (let passCount = 0; passCount < 2; passCount++) {
      await drag({ ...DAVOS, zoom: 13 });
      await finishPainting();
      expect(isMarkedUnknown(shown, DAVOS)).toBe(true);
    }
  });

  it("says that unpainted ground is not safe", async () => {
    await openLayer();
    expect(screen.getByText(/can be dangerous too/)).toBeVisible();
  });

  it("keeps the slope classes beneath, also if they were switched off", async () => {
    const { shown } = await openArea();
    await press("Layers");
    await press("Slope angle", "switch");
    await press(/^Bulletin/, "switch");
    expect(JSON.stringify(shown.tiles)).toContain("file:///tiles/slope/");
  });

  it("gives way to the slope classes on one tap", async () => {
    const { shown } = await openLayer();
    await press("Show only the slope angle");
    expect(listImageOverlays(shown)).toEqual([]);
    expect(screen.getByText("35–40°")).toBeVisible();
  });

  it("shows forecast areas with their level below zoom 13", async () => {
    const { shown, drag } = await openLayer();
    await drag({ ...DAVOS, zoom: 12.9 });
    expect(shown.polygons.at(-1).color).toMatch(/^#FF9900/);
    expect(shown.markers).toMatchObject([
      { kind: "level", rating: { level: 3 } },
    ]);
  });

  it("marks the ground outside all regions as unknown below zoom 13", async () => {
    const { shown, drag } = await openLayer();
    await drag({ ...DAVOS, zoom: 10 });
    expect(isMarkedUnknown(shown, { lat: 46.8, lon: 10.1 })).toBe(true);
    expect(isMarkedUnknown(shown, DAVOS)).toBe(false);
  });

  it.each([9, 14])(
    "draws nothing at zoom %i once the bulletin is outdated, and says why",
    async (zoom) => {
      const { shown, drag } = await openLayer();
      await drag({ ...DAVOS, zoom });
      jest.setSystemTime(Date.now() + 10 * HOUR_MS);
      await pass(60_000);
      expect(listImageOverlays(shown)).toEqual([]);
      expect(shown.polygons.filter(({ zIndex }) => zIndex > 0)).toEqual([]);
      expect(shown.markers).toEqual([]);
      expect(screen.getByText(/outdated, so it is not drawn/)).toBeVisible();
    },
  );

  it("never shows one problem's images as another's", async () => {
    const { shown, rerender } = await openLayer();
    await rerender({ focus: { problemType: "wet_snow" } });
    expect(listImageOverlays(shown)).toEqual([]);
    expect(isMarkedUnknown(shown, DAVOS)).toBe(true);
  });

  it("says when it shows one problem alone, and offers all", async () => {
    const focus = { problemType: "wind_slab", onClear: jest.fn() };
    await openLayer({ focus });
    await press("Only wind slab. Show all problems");
    expect(focus.onClear).toHaveBeenCalledTimes(1);
  });
});

describe("the chip", () => {
  it("opens the region at the map's centre", async () => {
    const onOpenRegion = jest.fn();
    await openArea({ onOpenRegion });
    await press(/^Hochtal, level 3/);
    expect(onOpenRegion).toHaveBeenCalledWith("CH-1111");
  });

  it.each([
    ["large text", enlargeText],
    ["320 pt", narrowMap],
  ])("gives the level, not a cut-off summary, at %s", async (_, arrange) => {
    await openArea();
    await arrange();
    expect(screen.getByText("Considerable")).toBeVisible();
    expect(screen.queryByText(/^Wind slab/)).toBeNull();
  });

  it("goes when the centre leaves the regions", async () => {
    const { drag } = await openArea();
    await drag({ lat: 46.5, lon: 10.01, zoom: 13 });
    expect(screen.queryByText("Hochtal")).toBeNull();
  });
});

describe("the point card", () => {
  async function pressCell(column, problems = [NORTH_WIND_SLAB]) {
    const { server, longPress } = await openArea({ problems });
    server.replies = {};
    await longPress(getCellCentre(column));
  }

  it("gives the aspect", async () => {
    await pressCell(70);
    expect(screen.getByLabelText("Aspect: north")).toBeVisible();
  });

  it("spells out the aspect at large text, where it has no label", async () => {
    await pressCell(70);
    await enlargeText();
    expect(screen.getByLabelText("Aspect: north")).toHaveTextContent("north");
  });

  it.each([
    ["Named in the bulletin", {}],
    ["Borderline", { aspects: ["NE"] }],
    ["All steep slopes", { aspects: [], elevation: undefined }],
  ])("labels a problem as %s", async (expected, fields) => {
    await pressCell(70, [{ ...NORTH_WIND_SLAB, ...fields }]);
    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.getByText("Wind slab 3")).toBeVisible();
  });

  it("does not call a steep slope outside the zones safe", async () => {
    await pressCell(70, [{ ...NORTH_WIND_SLAB, aspects: ["S"] }]);
    expect(screen.getByText(/can still be dangerous/)).toBeVisible();
  });

  it("does not call gentle ground safe", async () => {
    await pressCell(40);
    expect(screen.getByText(/from above can still reach it/)).toBeVisible();
  });

  it("agrees with the painted cell where the server's point is just under 30°", async () => {
    const { server, longPress } = await openArea();
    server.replies["/elevation"] = () =>
      Response.json({ elevationM: 2064, slopeDeg: 29 });
    await longPress(getCellCentre(62));
    expect(screen.getByText("Up to 31° within 13 m")).toBeVisible();
    expect(screen.getByText("Named in the bulletin")).toBeVisible();
  });

  it("matches by the server's elevation where the phone has only a coarse cell", async () => {
    const { longPress } = await openArea({
      problems: [{ ...NORTH_WIND_SLAB, elevation: { lowerBound: "2400" } }],
    });
    await longPress({ lat: 46.72, lon: 9.95 });
    expect(screen.getByText("May apply: aspect unknown")).toBeVisible();
  });

  it("lists every possible problem while the aspect is unknown", async () => {
    const { longPress } = await openMap({ problems: [NORTH_WIND_SLAB] });
    await longPress(DAVOS);
    expect(screen.getByText("May apply: aspect unknown")).toBeVisible();
  });
});
