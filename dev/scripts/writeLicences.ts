import { writeFileSync } from "node:fs";
import { collectLicences, LICENCES_FILE } from "../licences/collect";

writeFileSync(LICENCES_FILE, `${JSON.stringify(collectLicences(), null, 2)}\n`);
