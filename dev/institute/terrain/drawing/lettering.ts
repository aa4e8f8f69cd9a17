import { Fonts } from "@lavina/mobile/src/constants";
import { GlobalFonts } from "@napi-rs/canvas";
import { contains, type Point } from "../plane";
import { HALO, surroundings, toPixel, type Sheet } from "./sheet";

/** The text stands above or below its mark. With no mark, it is centred on the point. */
export type Label = {
  text: string;
  point: Point;
  font: string;
  sizePx: number;
  color: string;
  mark?: "town" | "peak";
  isBelow?: boolean;
  angle?: number;
};

export const WIDEST_LABEL_PX = 180;

for (const font of [Fonts.medium, Fonts.semibold])
  GlobalFonts.registerFromPath(
    require.resolve(`@lavina/mobile/assets/fonts/${font}.ttf`),
    font,
  );

export function drawLabel(sheet: Sheet, label: Label): void {
  const { text, point, font, sizePx, color, mark, isBelow, angle = 0 } = label;
  if (!contains(surroundings(sheet, WIDEST_LABEL_PX / 2), point)) return;
  const { pen } = sheet;
  const { x, y } = toPixel(sheet, point);
  pen.save();
  pen.translate(x, y);
  pen.rotate(angle);
  pen.font = `${sizePx}px "${font}"`;
  pen.textAlign = "center";
  pen.lineJoin = "round";
  pen.lineWidth = 3;
  pen.strokeStyle = HALO;
  pen.fillStyle = color;

  pen.beginPath();
  if (mark === "town") pen.arc(0, 0, 2.4, 0, 2 * Math.PI);
  if (mark === "peak") {
    pen.moveTo(0, -3.6);
    pen.lineTo(3.6, 2.6);
    pen.lineTo(-3.6, 2.6);
    pen.closePath();
  }
  pen.stroke();
  pen.fill();

  const shiftPx = mark ? (isBelow ? 1 : -1) * (0.5 * sizePx + 5) : 0;
  pen.strokeText(text, 0, shiftPx + 0.35 * sizePx);
  pen.fillText(text, 0, shiftPx + 0.35 * sizePx);
  pen.restore();
}
