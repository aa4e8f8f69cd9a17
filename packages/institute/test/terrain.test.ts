import { startInstitute } from "../../../dev/institute";
import { terrainAt } from "../../../dev/institute/terrain/model";
import { createInstituteClient } from "../src";

const DAVOS = { lat: 46.765, lon: 9.85 };
const answering = (body) =>
  createInstituteClient({
    baseUrl: "https://institute.test/",
    fetch: async () => Response.json(body),
  });

let institute, client;
beforeAll(async () => {
  institute = await startInstitute();
  client = createInstituteClient({ baseUrl: institute.url });
});
afterEach(() => (institute.switches.fault = "none"));
afterAll(() => institute.close());

it("reads the catalogue, and fetches it again only in another language", async () => {
  const cached = await client.getTileCatalogue("en");
  expect(cached.topoMaps).toMatchObject([
    { country: "CH", scale: 25_000 },
    { country: "FR", scale: 25_000 },
    { country: "AT", scale: 50_000 },
  ]);
  expect(await client.getTileCatalogue("en", { cached })).toBe(cached);
  expect((await client.getTileCatalogue("de", { cached })).credit).not.toBe(
    cached.credit,
  );
});

it("skips layers and countries that it does not know", async () => {
  const known = await client.getTileCatalogue("en");
  const newer = {
    ...known,
    layers: [...known.layers, { ...known.layers[0], id: "wildlifeZones" }],
    topoMaps: [...known.topoMaps, { ...known.topoMaps[0], country: "IT" }],
  };
  expect(await answering(newer).getTileCatalogue("en")).toEqual({
    ...known,
    etag: null,
  });
});

it.each(["base", "slope"])(
  "rejects a catalogue without the %s layer",
  async (layerId) => {
    const catalogue = await client.getTileCatalogue("en");
    const layers = catalogue.layers.filter(({ id }) => id !== layerId);
    await expect(
      answering({ ...catalogue, layers }).getTileCatalogue("en"),
    ).rejects.toMatchObject({ reason: "badReply" });
  },
);

it("rejects a layerVersion that is not a safe integer", async () => {
  const catalogue = await client.getTileCatalogue("en");
  await expect(
    answering({ ...catalogue, layerVersion: 2 ** 53 }).getTileCatalogue("en"),
  ).rejects.toMatchObject({ reason: "badReply" });
});

it("names the licensed countries for the topo layer only", () => {
  const { getTileUrlTemplate } = answering({});
  expect(getTileUrlTemplate(["topo"], ["AT", "CH"])).toBe(
    "https://institute.test/api/app/v1/tiles/topo/{z}/{x}/{y}.png?countries=CH,AT",
  );
  expect(getTileUrlTemplate(["slope"], ["CH"])).toBe(
    "https://institute.test/api/app/v1/tiles/slope/{z}/{x}/{y}.png",
  );
});

it("names the top layer of a combined tile in the path, and the others in the query", () => {
  expect(
    answering({}).getTileUrlTemplate(["base", "topo", "slope"], ["CH"]),
  ).toBe(
    "https://institute.test/api/app/v1/tiles/slope/{z}/{x}/{y}.png?under=base,topo&countries=CH",
  );
});

it("reads the terrain at a point, and nothing outside the model", async () => {
  const { elevationM, slopeDeg } = terrainAt(DAVOS);
  expect(await client.getTerrainAt(DAVOS)).toEqual({
    elevationM: Math.round(elevationM),
    slopeDeg: expect.closeTo(slopeDeg, 0),
  });
  expect(await client.getTerrainAt({ lat: 60, lon: 10 })).toBeNull();
});

it("never turns a missing or impossible slope into a flat one", async () => {
  const read = (slopeDeg) =>
    answering({ elevationM: 2400, slopeDeg }).getTerrainAt(DAVOS);
  expect(await read(null)).toBeNull();
  for (const slopeDeg of [undefined, -9999, 255, "12"])
    await expect(read(slopeDeg)).rejects.toMatchObject({ reason: "badReply" });
});
