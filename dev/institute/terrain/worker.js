// A worker thread does not inherit the TypeScript loader of tsx or Playwright.
require("tsx/cjs");

exports.drawTile = require("./drawing/layers").drawTile;
exports.elevationGrid = require("./elevationGrid").elevationGrid;
