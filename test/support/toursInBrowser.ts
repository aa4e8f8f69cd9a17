import { createTerrain, encodeGrid } from "./terrain";
import { getTwoCruxTerrain, gpx } from "./tours";

/** From the Tours tab. */
export async function importGpx(app, page, text = gpx()) {
  const chooser = page.waitForEvent("filechooser");
  await app.button(/GPX/).click();
  await (
    await chooser
  ).setFiles({
    name: "tour.gpx",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(text),
  });
}

/** From the Tours tab, or with the sheet still open. */
export async function importCode(app, page, code) {
  const field = page.getByRole("textbox");
  if (!(await field.isVisible())) await app.button(/code/i).click();
  await field.fill(code);
  await field.press("Enter");
}

export async function steepenGround(page) {
  await page.route("**/track-terrain", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.segments = json.segments.map((samples) =>
      samples.map((sample, index) => {
        const { elevationM, slopeDeg, aspectDeg } = getTwoCruxTerrain({
          northM: 10 * index,
        });
        return [...sample.slice(0, 3), elevationM, slopeDeg, aspectDeg];
      }),
    );
    await route.fulfill({ response, json });
  });
  await page.route("**/elevation/grid/**", (route) => {
    const [z, x, y] = route
      .request()
      .url()
      .split("/")
      .slice(-3)
      .map(parseFloat);
    return route.fulfill({
      headers: { "Access-Control-Allow-Origin": "*" },
      body: encodeGrid(createTerrain(getTwoCruxTerrain)({ z, x, y })),
    });
  });
}
