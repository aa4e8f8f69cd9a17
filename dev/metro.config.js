module.exports = require("../apps/mobile/createMetroConfig")(__dirname);
