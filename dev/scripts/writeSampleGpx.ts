// npm run sample-gpx: writes the panel's sample GPX file anew, after a change to the terrain.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { sampleTour } from "../institute/tours/samples";

const { name, points } = sampleTour("gpx");
const trackPoints = points.map(
  ({ lat, lon, eleM }) =>
    `      <trkpt lat="${lat}" lon="${lon}"><ele>${eleM}</ele></trkpt>`,
);

writeFileSync(
  path.join(__dirname, "../public/sample-tour.gpx"),
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="npm run sample-gpx" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <name>${name}</name>
    <desc>An invented tour on generated terrain. Never follow it.</desc>
  </metadata>
  <trk>
    <trkseg>
${trackPoints.join("\n")}
    </trkseg>
  </trk>
</gpx>
`,
);
