// npm run icons: the app's icon and splash, a white peak with a fracture line, on ink.
import { Palettes } from "@lavina/mobile/src/constants";
import { createCanvas, Path2D } from "@napi-rs/canvas";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./expo";

const SIZE = 1024;
const { ink, card, water } = Palettes.light;

function draw(file: string, scale: number, ground?: string): void {
  const canvas = createCanvas(SIZE, SIZE);
  const pen = canvas.getContext("2d");
  function fill(color: string, outline: string): void {
    pen.fillStyle = color;
    pen.fill(new Path2D(outline));
  }
  if (ground) fill(ground, `M0 0H${SIZE}V${SIZE}H0z`);
  pen.setTransform(scale, 0, 0, scale, SIZE / 2, SIZE / 2);
  fill(card, "M-46 30-4-40 17-5l7-8 22 43z");
  fill(water, "M-4-40 17-5l7-8 22 43H14L2-2l2-10z");
  pen.strokeStyle = ink;
  pen.lineWidth = 3.6;
  pen.stroke(new Path2D("M-32 2l12 4 7-11 9 9 8-8 8 13 11-3 14 6"));
  writeFileSync(
    path.join(ROOT, "apps/mobile/assets/images", file),
    canvas.toBuffer("image/png"),
  );
}

draw("icon.png", 8.4, ink);
draw("adaptive-icon.png", 5.4);
draw("splash.png", 7);
