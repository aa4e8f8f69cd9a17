import { expect, test } from "@playwright/test";
import { startInstitute } from "../../dev/institute";

test("the bulletin does not wait for tiles that are being drawn", async () => {
  const institute = await startInstitute();
  const answered = [];
  const get = async (path) => {
    const reply = await fetch(`${institute.url}/api/${path}`);
    await reply.arrayBuffer();
    answered.push(reply.headers.get("content-type"));
  };

  const tiles = Array.from({ length: 15 }, (_, index) =>
    get(`app/v1/tiles/base/11/${1064 + index}/725.png`),
  );
  await Promise.race(tiles);
  await Promise.all([...tiles, get("bulletin/caaml/en/json")]);
  institute.close();

  expect(answered.filter((type) => type === "image/png")).toHaveLength(15);
  expect(answered.at(-1)).toBe("image/png");
});
