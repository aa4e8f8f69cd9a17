import { existsSync, readdirSync, readFileSync, realpathSync } from "node:fs";
import path from "node:path";

type Library = { name: string; licence: string; notice: string; terms: string };
type Licence = {
  name: string;
  /** Each library's copyright notice, by its name. */
  notices: Record<string, string>;
  terms: string;
};

const APP = path.join(__dirname, "../../apps/mobile");
export const LICENCES_FILE = path.join(APP, "assets/licences.json");

/** What Expo, React Native and NativeWind depend on only to build or debug an app. */
const BUILD_TOOLS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$|dom-webview$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|expo-dev-|metro-source-map|expo-modules-autolinking)/,
  /^(commander|comment-json|convert-source-map|hermes-compiler|lightningcss|react-devtools-core|tinyglobby|type-fest|ws|xml2js|yargs)$/,
];

const COPYRIGHT_LINE = /^(Copyright (?!and )|©)/;
const RULE = /^[=-]+$/;

function folderOf(name: string, from: string): string {
  const folder = path.join(from, "node_modules", name);
  if (existsSync(folder)) return realpathSync(folder);
  if (path.dirname(from) === from) throw new Error(`${name} is not installed.`);
  return folderOf(name, path.dirname(from));
}

/** Parts a licence file into its copyright lines and its terms, unwrapped for a narrow screen. */
function readLicence(folder: string): Pick<Library, "notice" | "terms"> {
  const file = readdirSync(folder).find((name) =>
    /^(licen[cs]e|OFL)/i.test(name),
  );
  const text = file ? readFileSync(path.join(folder, file), "utf8") : "";
  const lines = text
    .split(/\r?\n/)
    .map((line) => line.trim().replace(RULE, ""));
  return {
    notice: lines.filter((line) => COPYRIGHT_LINE.test(line)).join("\n"),
    terms: lines
      .map((line) => (COPYRIGHT_LINE.test(line) ? "" : line))
      .join("\n")
      .trim()
      .split(/\n{2,}/)
      .map((paragraph) => paragraph.replace(/\s+/g, " "))
      .join("\n\n"),
  };
}

function shippedLibraries(): Library[] {
  const libraries: Library[] = [
    {
      name: "Barlow",
      licence: "OFL-1.1",
      ...readLicence(path.join(APP, "assets/fonts")),
    },
  ];
  const folders = new Set([APP]);
  for (const folder of folders) {
    const manifest = JSON.parse(
      readFileSync(path.join(folder, "package.json"), "utf8"),
    ) as { name: string; license?: string; dependencies?: object };
    const { name, license, dependencies = {} } = manifest;
    for (const dependency of Object.keys(dependencies)) {
      if (!BUILD_TOOLS.some((tool) => tool.test(dependency)))
        folders.add(folderOf(dependency, folder));
    }
    if (name.startsWith("@lavina/")) continue;
    if (!license) throw new Error(`${name} names no licence.`);
    libraries.push({ name, licence: license, ...readLicence(folder) });
  }
  return libraries.sort((a, b) => (a.name < b.name ? -1 : 1));
}

function commonest(texts: string[]): string {
  const count = (text: string): number =>
    text ? texts.filter((other) => other === text).length : 0;
  return texts.reduce((best, next) =>
    count(next) > count(best) ? next : best,
  );
}

/** The typeface and the installed runtime dependencies, direct or not, by licence. */
export function collectLicences(): Licence[] {
  const libraries = shippedLibraries();
  return [...new Set(libraries.map(({ licence }) => licence))]
    .map((name) => ({
      name,
      members: libraries.filter(({ licence }) => licence === name),
    }))
    .sort((a, b) => b.members.length - a.members.length)
    .map(({ name, members }) => ({
      name,
      notices: Object.fromEntries(
        members.map((library) => [library.name, library.notice]),
      ),
      terms: commonest(members.map(({ terms }) => terms)),
    }));
}
