const fs = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require("expo/config-plugins");

// Naming the database leaves out all else. Map tiles would break the backup's 25 MB quota.
const DATABASE = '<include domain="database" path="." />';

const RULES = {
  backup_rules: `<full-backup-content>${DATABASE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${DATABASE}</cloud-backup><device-transfer>${DATABASE}</device-transfer></data-extraction-rules>`,
};

async function writeRules(mod) {
  const folder = path.join(
    mod.modRequest.platformProjectRoot,
    "app/src/main/res/xml",
  );
  await fs.mkdir(folder, { recursive: true });
  for (const [name, xml] of Object.entries(RULES)) {
    await fs.writeFile(
      path.join(folder, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return mod;
}

const IOS_LAUNCH_ENDS =
  "return super.application(application, didFinishLaunchingWithOptions";

// expo-file-system cannot mark a folder as left out of the backup.
const IOS_EXCLUDE_TILES = `var tiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("tiles")
    try? FileManager.default.createDirectory(at: tiles, withIntermediateDirectories: true)
    var tileValues = URLResourceValues()
    tileValues.isExcludedFromBackup = true
    try? tiles.setResourceValues(tileValues)

    `;

function excludeTilesOnIos(mod) {
  const source = mod.modResults.contents.replace(IOS_EXCLUDE_TILES, "");
  if (!source.includes(IOS_LAUNCH_ENDS))
    throw new Error("withBackupRules no longer fits Expo's AppDelegate.");
  mod.modResults.contents = source.replace(
    IOS_LAUNCH_ENDS,
    IOS_EXCLUDE_TILES + IOS_LAUNCH_ENDS,
  );
  return mod;
}

/** Keeps the ledger and the tours in the phone's backup, and the tiles out of it. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(withAppDelegate(config, excludeTilesOnIos), [
      "android",
      writeRules,
    ]),
    (mod) => {
      Object.assign(
        AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$,
        {
          "android:fullBackupContent": "@xml/backup_rules",
          "android:dataExtractionRules": "@xml/data_extraction_rules",
        },
      );
      return mod;
    },
  );
};
