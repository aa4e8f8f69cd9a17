import { latToTileY } from "@lavina/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { after, around, DAVOS, stopTheClock } from "./fixtures";
import { doAndWait, openMap, pass, press } from "./openMap";

stopTheClock();

function getGridElevationM(point) {
  return 2000 + Math.floor((latToTileY(point.lat, 14) % 1) * 128);
}

describe("a long-press", () => {
  it("ignores a late answer for an earlier point", async () => {
    const { server, longPress } = await openMap();
    const prompt = server.replies["/elevation"];
    server.replies["/elevation"] = after(5000, () =>
      Response.json({ elevationM: 1560, slopeDeg: 2 }),
    );
    await longPress({ lat: 46.8, lon: 9.83 });
    server.replies["/elevation"] = prompt;
    await longPress(DAVOS);
    await pass(5000);
    expect(screen.getByLabelText("Elevation: 2410 m")).toBeVisible();
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
  });

  it("drops the last point's figures at once, and gives up after 10 s", async () => {
    const { server, longPress } = await openMap();
    await longPress(DAVOS);
    server.replies["/elevation"] = () => new Promise(() => {});
    await longPress({ lat: 46.8, lon: 9.83 });
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
    await pass(10_000);
    expect(screen.getByText("Elevation and slope unavailable")).toBeVisible();
  });

  it("is answered from a download without waiting for the server", async () => {
    const { server, addArea, longPress } = await openMap();
    await addArea(around(DAVOS, 0.01));
    server.replies["/elevation"] = after(8000, server.replies["/elevation"]);
    await longPress(DAVOS);
    expect(
      screen.getByLabelText(`Elevation: ${getGridElevationM(DAVOS)} m`),
    ).toBeVisible();
    expect(screen.getByText(/phone, in cells of 13 m/)).toBeVisible();
    await pass(8000);
    expect(screen.getByLabelText("Elevation: 2410 m")).toBeVisible();
    expect(screen.queryByText(/in cells of/)).toBeNull();
  });

  it("is answered offline on an area's coarse tiles, outside its rectangle", async () => {
    const { server, addArea, longPress } = await openMap();
    await addArea(around(DAVOS, 0.001));
    server.replies = {};
    await longPress({ lat: 46.7, lon: 10.1 });
    expect(screen.getByText(/phone, in cells of 209 m/)).toBeVisible();
  });

  it("is asked for when the user came to pick a point for its weather", async () => {
    await openMap({ isPickingWeather: true });
    expect(screen.getByText(/hold a point for its weather/)).toBeVisible();
  });

  it("closes on Show my position", async () => {
    const { longPress } = await openMap();
    await longPress(DAVOS);
    await press("Show my position");
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
  });

  it("hides no location notice", async () => {
    const { switches, longPress } = await openMap();
    switches.setState({ location: "off" });
    await press("Show my position");
    await longPress(DAVOS);
    expect(screen.getByText(/^Location is switched off/)).toBeVisible();
  });

  it.each(["accessibilityAction", "accessibilityTap"])(
    "is offered to a screen reader for the map's centre, by %s",
    async (event) => {
      const { server, drag } = await openMap();
      await drag({ lat: 46.02, lon: 7.75, zoom: 13 });
      await doAndWait(() => fireEvent(screen.getByLabelText("Map"), event));
      expect(server.urls.join()).toContain(
        "elevation?lat=46.02000&lon=7.75000",
      );
      expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
    },
  );

  it("closes once its point has left the view", async () => {
    const { longPress, drag } = await openMap();
    await longPress(DAVOS);
    await drag({ lat: 46.77, lon: 9.85, zoom: 13 });
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
    await drag({ lat: 46.02, lon: 7.75, zoom: 13 });
    expect(screen.queryByLabelText(/^Slope:/)).toBeNull();
  });

  it("fills in by itself when the signal returns", async () => {
    const { server, switches, longPress } = await openMap();
    const { replies } = server;
    server.replies = {};
    await doAndWait(() => switches.setState({ airplaneMode: true }));
    await longPress(DAVOS);
    expect(screen.getByText(/not in a downloaded area/)).toBeVisible();
    server.replies = replies;
    await doAndWait(() => switches.setState({ airplaneMode: false }));
    expect(screen.getByLabelText("Slope: 35–40°")).toBeVisible();
  });

  it("calls slope and danger unknown outside the model and the bulletin", async () => {
    const { server, longPress } = await openMap();
    server.replies["/elevation"] = () =>
      Response.json({ elevationM: null, slopeDeg: null });
    await longPress({ lat: 60, lon: 10 });
    expect(screen.getByText(/no terrain data for this point/)).toBeVisible();
    expect(screen.getByText(/^Danger unknown/)).toBeVisible();
  });
});
