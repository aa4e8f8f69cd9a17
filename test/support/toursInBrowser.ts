import { gpx } from "./tours";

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

/** Makes any track flat at 2800 m, but for 200 m facing north at 36° and then 300 m facing south at 41°. */
export function steepenGround(page) {
  function groundAt(index) {
    if (index >= 20 && index < 40) return [2800, 36, 0];
    return index >= 100 && index < 130 ? [2800, 41, 180] : [2800, 10, 0];
  }
  return page.route("**/track-terrain", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.segments = json.segments.map((samples) =>
      samples.map((sample, index) => [
        ...sample.slice(0, 3),
        ...groundAt(index),
      ]),
    );
    await route.fulfill({ response, json });
  });
}
