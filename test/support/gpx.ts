import { parse } from "txml";

const time = (index) =>
  new Date(Date.UTC(2026, 1, 14, 6, 0, index)).toISOString();

/** One point, laid out as each kind of writer does it. */
export const GPX_STYLES = {
  watch: ({ lat, lon, eleM }, index) => `
   <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
    <ele>${eleM.toFixed(1)}</ele>
    <time>${time(index)}</time>
    <extensions>
     <gpxtpx:TrackPointExtension>
      <gpxtpx:hr>${110 + (index % 50)}</gpxtpx:hr>
     </gpxtpx:TrackPointExtension>
    </extensions>
   </trkpt>`,
  handheld: ({ lat, lon, eleM }, index) => `
      <trkpt lat="${lat.toFixed(10)}" lon="${lon.toFixed(10)}">
        <ele>${eleM.toFixed(2)}</ele>
        <time>${time(index)}</time>
      </trkpt>`,
  planner: ({ lat, lon, eleM }) =>
    `<trkpt lat="${lat}" lon="${lon}"><ele>${eleM.toFixed(1)}</ele></trkpt>`,
  drawing: ({ lat, lon }) => `
   <trkpt lat="${lat.toFixed(8)}" lon="${lon.toFixed(8)}"/>`,
};

/** A zigzag that climbs and descends above Davos, a metre or two a step. */
export function tourPoint(index) {
  return {
    lat: 46.78 + 0.02 * Math.sin(index / 2100) + 0.0003 * Math.sin(index / 37),
    lon: 9.85 + 0.03 * Math.cos(index / 3300) + 0.0004 * Math.cos(index / 23),
    eleM: 2200 - 600 * Math.cos(index / 1500) + Math.sin(index * 1.7),
  };
}

/** A file that comes as close to `sizeBytes` as whole points allow. */
export function gpxFile(style, sizeBytes, name = "Büelenhorn") {
  const head = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lavina tests" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
 <metadata><name>${name}</name></metadata>
 <trk><trkseg>`;
  const tail = "\n </trkseg></trk>\n</gpx>\n";
  const room = sizeBytes - Buffer.byteLength(head + tail);
  let points = "";
  for (let index = 0; ; index++) {
    const point = GPX_STYLES[style](tourPoint(index), index);
    if (points.length + point.length > room) break;
    points += point;
  }
  return Buffer.from(head + points + tail);
}

/** The same points by way of a general XML parser. */
export function segmentsByTxml(text) {
  const root = parse(text, { selfClosingTags: [] }).find((node) =>
    node.tagName?.endsWith("gpx"),
  );
  const prefix = root.tagName.slice(0, -"gpx".length);
  const eleName = `${prefix}ele`;
  const childrenOf = (node, name) => {
    const tagName = prefix + name;
    return node.children.filter((child) => child.tagName === tagName);
  };
  const toPoint = ({ attributes, children }) => {
    const ele = children.find((child) => child.tagName === eleName);
    return {
      lat: parseFloat(attributes.lat),
      lon: parseFloat(attributes.lon),
      eleM: ele ? parseFloat(ele.children[0]) : null,
    };
  };
  const segmentsOf = (lines, pointName) =>
    lines
      .map((line) => childrenOf(line, pointName).map(toPoint))
      .filter((points) => points.length > 0);
  const tracks = segmentsOf(
    childrenOf(root, "trk").flatMap((track) => childrenOf(track, "trkseg")),
    "trkpt",
  );
  return tracks.length > 0
    ? tracks
    : segmentsOf(childrenOf(root, "rte"), "rtept");
}
