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
