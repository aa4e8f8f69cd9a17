const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** Android caps AsyncStorage at 6 MB, which a few long tours would fill. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: "256" },
    ];
    return mod;
  });
};
