// npm run dev: the stand-in institute and the app.
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { startInstitute } from "../institute";
import { warmUpTiles } from "../institute/terrain/workshop";
import { runExpo } from "./expo";

function readRecording(file: string | undefined): string | undefined {
  return (
    file && readFileSync(path.resolve(process.env.INIT_CWD ?? "", file), "utf8")
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      bulletin: { type: "string" },
      regions: { type: "string" },
      live: { type: "string" },
      port: { type: "string", default: "8081" },
    },
  });
  if (values.live !== undefined && !/^https?:\/\/./.test(values.live))
    throw new Error(
      `--live needs an http or https URL, but got "${values.live}".`,
    );
  const recordings = {
    bulletin: readRecording(values.bulletin),
    regions: readRecording(values.regions),
  };
  const institute = await startInstitute(Number(values.port) + 1, values.live);
  Object.assign(institute.recordings, recordings);
  warmUpTiles();
  console.log(
    `Lavina:             http://localhost:${values.port}\nStand-in institute: ${institute.url}`,
  );

  const expo = runExpo("dev", ["start", "--localhost", "--port", values.port], {
    EXPO_PUBLIC_INSTITUTE_URL: institute.url,
    EXPO_PUBLIC_BULLETIN_SOURCE: [
      values.live,
      values.bulletin,
      values.regions,
    ].join(""),
  });
  expo.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => expo.kill(signal));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
