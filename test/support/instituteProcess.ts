// The stand-in institute as a child process, for tests whose environment is React Native's.
import { startInstitute } from "../../dev/institute";

void startInstitute().then((institute) => {
  process.on("message", ({ switches, recordings }) => {
    Object.assign(institute.switches, switches);
    Object.assign(institute.recordings, recordings);
    process.send("applied");
  });
  process.on("disconnect", () => process.exit());
  process.send(institute.url);
});
