import { readFileSync } from "node:fs";
import app from "../../../apps/mobile/package.json";
import domain from "../../../packages/domain/package.json";
import institute from "../../../packages/institute/package.json";
import { collectLicences, LICENCES_FILE } from "../collect";

const shown = JSON.parse(readFileSync(LICENCES_FILE, "utf8"));

it("About lists the installed libraries (if not, run `npm run licences`)", () => {
  expect(shown).toEqual(collectLicences());
});

it("leaves out no runtime dependency but our own and the development client", () => {
  const listed = shown.flatMap(({ notices }) => Object.keys(notices));
  const unlisted = [app, domain, institute]
    .flatMap(({ dependencies }) => Object.keys(dependencies))
    .filter((name) => !listed.includes(name) && !name.startsWith("@lavina/"));
  expect(unlisted).toEqual(["expo-dev-client"]);
});

it("has the terms of every licence", () => {
  for (const { terms } of shown) expect(terms).toMatch(/warrant/i);
});
