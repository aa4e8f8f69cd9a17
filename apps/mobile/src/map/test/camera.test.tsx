import { coordinateAt, viewPointOf } from "@lavina/domain";
import { screen } from "@testing-library/react-native";
import { around, DAVOS, PHONE, stopTheClock } from "./fixtures";
import { doAndWait, openMap, press } from "./openMap";

stopTheClock();

describe("the camera", () => {
  it("is left alone after a drag, and framed again on request", async () => {
    const frame = around({ lat: 46, lon: 7.7 }, 0.05);
    const { shown, drag, rerender } = await openMap({ frame, reframeOn: 1 });
    const framed = shown.camera;
    expect(
      viewPointOf(framed, PHONE, { lat: 46, lon: frame[0] }).x,
    ).toBeCloseTo(29, 0);

    await drag({ ...DAVOS, zoom: 12 });
    await rerender({ frame: [...frame] });
    expect(shown.camera).toBe(framed);
    await rerender({ reframeOn: 2 });
    expect(shown.camera).not.toBe(framed);
    expect(shown.camera).toEqual(framed);
  });

  it("stays put when the point card covers the pressed point", async () => {
    const { shown, longPress } = await openMap();
    const expected = shown.camera;
    await longPress(coordinateAt(expected, PHONE, { x: 100, y: 760 }));
    expect(shown.camera).toBe(expected);
  });

  async function loseSignalAtZoom16() {
    const opened = await openMap();
    await opened.addArea(around(DAVOS, 0.1), 14);
    await opened.drag({ ...DAVOS, zoom: 16 });
    const cameraBefore = opened.shown.camera;
    await doAndWait(() => opened.switches.setState({ airplaneMode: true }));
    return { ...opened, cameraBefore };
  }

  it("is neither moved nor limited when the signal goes", async () => {
    const { shown, cameraBefore } = await loseSignalAtZoom16();
    expect(shown.camera).toBe(cameraBefore);
    expect(shown).toMatchObject({ minZoom: 6, maxZoom: 16 });
  });

  it("goes to the nearest downloaded zoom on a tap", async () => {
    const { shown } = await loseSignalAtZoom16();
    await press("Zoom out");
    expect(shown.camera).toEqual({ ...DAVOS, zoom: 14 });
  });

  it("shows a requested frame offline no closer than it is downloaded", async () => {
    const { shown, rerender } = await loseSignalAtZoom16();
    await rerender({ frame: around(DAVOS, 0.001) });
    expect(shown.camera.zoom).toBe(14);
  });

  it("takes a reported zoom of 14.000001 as 14", async () => {
    const { drag } = await loseSignalAtZoom16();
    await drag({ ...DAVOS, zoom: 14.000001 });
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
