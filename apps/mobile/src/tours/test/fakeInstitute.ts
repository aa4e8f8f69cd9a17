import { blankSamples, Failure, METRES_PER_DEGREE_LAT } from "@lavina/domain";
import { bulletin, feature, square } from "../../../../../test/support/caaml";
import {
  createGrid,
  createTerrain,
  encodeGrid,
} from "../../../../../test/support/terrain";
import { memoryTileFiles } from "../../../../../test/support/tileFiles";
import { climb, DAVOS } from "../../../../../test/support/tours";

const GRID_FILE = encodeGrid(
  createGrid((_, row) => ({ elevationM: 1500 + row, slopeDeg: 38 })),
);

function createGridFile(url, getTerrain) {
  const [z, x, y] = url.split("/").slice(-3).map(parseFloat);
  return encodeGrid(createTerrain(getTerrain)({ z, x, y }));
}

function createSample({ lon, lat, lengthM }, getTerrain) {
  if (!getTerrain) return [lon, lat, lengthM, 1500, 36, 0];
  const northM = (lat - DAVOS.lat) * METRES_PER_DEGREE_LAT;
  const { elevationM, slopeDeg, aspectDeg } = getTerrain({ northM });
  return [lon, lat, lengthM, elevationM, slopeDeg, aspectDeg];
}

/**
 * A fake server. Without `getTerrain`, its terrain faces north, at 36° under a track and 38° beside
 * it. Mutate its fields to change responses.
 */
export function createFakeInstitute(fields = {}) {
  const server = {
    isOnline: true,
    urls: [],
    bulletin: bulletin(),
    borders: [feature({ id: "CH-1111" }, square(9, 46, 1))],
    async fetch(url, init) {
      server.urls.push(url);
      await server.delay;
      if (!server.isOnline)
        throw new Error("Network request failed: isOnline is false");
      return createResponse(url, init, server);
    },
    createTileFiles: (disk = new Map()) =>
      memoryTileFiles(disk, async (url) => {
        await server.fetch(url, {}).catch((error) => {
          throw new Failure("unreachable", "isOnline is false", error);
        });
        return server.getTerrain
          ? createGridFile(url, server.getTerrain)
          : GRID_FILE;
      }),
    ...fields,
  };
  return server;
}

function createResponse(url, { body }, server) {
  if (url.includes("caaml"))
    return Response.json({
      bulletins: server.bulletin ? [server.bulletin] : [],
    });
  if (url.includes("warningregion"))
    return Response.json({ features: server.borders });
  if (url.endsWith("/tours/SKI1234")) {
    const line = climb().map(({ lon, lat, eleM }) => [
      lon,
      Number(lat.toFixed(6)),
      eleM,
    ]);
    return Response.json({
      name: "Shared",
      activity: "freeride",
      segments: [line],
    });
  }
  if (url.endsWith("/tours/EMPTY"))
    return Response.json({ segments: [[[9, 46]]] });
  if (!url.endsWith("track-terrain")) return new Response("", { status: 404 });
  const track = JSON.parse(body).segments.map((line) =>
    line.map(([lon, lat]) => ({ lat, lon })),
  );
  return Response.json({
    slopeShares: { over30: 1, over35: 1, over40: 0 },
    segments: blankSamples(track).map((samples) =>
      samples.map((sample) => createSample(sample, server.getTerrain)),
    ),
  });
}
