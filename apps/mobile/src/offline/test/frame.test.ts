import { moveCorner, spanFrame } from "../picker/frame";

const SIZE = { width: 400, height: 400 };
const FRAME = { left: -50, top: -50, right: 50, bottom: 50 };
const SOUTH_EAST = { xEdge: "right", yEdge: "bottom" };

it("draws no rectangle for a flat swipe", () => {
  expect(spanFrame({ x: -150, y: 0 }, { x: 150, y: 9 }, SIZE)).toBeNull();
});

it("draws a rectangle in any direction", () => {
  expect(spanFrame({ x: 50, y: -50 }, { x: -50, y: 50 }, SIZE)).toEqual(FRAME);
});

it("stops a corner short of the opposite edge", () => {
  expect(moveCorner(FRAME, SOUTH_EAST, { x: 0, y: -200 }, SIZE).bottom).toBe(
    -26,
  );
});

it("keeps a corner within reach", () => {
  expect(moveCorner(FRAME, SOUTH_EAST, { x: 500, y: 0 }, SIZE).right).toBe(180);
});
