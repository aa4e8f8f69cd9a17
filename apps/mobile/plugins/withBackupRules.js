const fs = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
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

/** Keeps the ledger and the tours in Android's backup, and the tiles out of it. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ["android", writeRules]),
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
