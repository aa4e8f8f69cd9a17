import { feature } from "../../../test/support/caaml";
import { article } from "../../../test/support/knowledge";
import { phoneServices } from "../../../test/support/nativeApp";
import { memoryStore } from "../../../test/support/phone";
import { storesFor } from "../src/stores";

const ANDROID_MAX_ROW_BYTES = 2_000_000;

/** Android writes a row of any size, but fails to read a large one. */
function createAndroidStore() {
  const store = memoryStore();
  return {
    ...store,
    async getItem(key) {
      const text = await store.getItem(key);
      if (Buffer.byteLength(text ?? "") > ANDROID_MAX_ROW_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return text;
    },
  };
}

/** Refreshes a query online, and returns its value after a restart without a network. */
async function readAfterRestart(selectQuery, respond) {
  const keyValueStore = createAndroidStore();
  const fetch = async (url) => Response.json(respond(new URL(url).pathname));
  await selectQuery(
    storesFor(phoneServices({ keyValueStore, fetch })),
  ).refresh();
  const restarted = selectQuery(storesFor(phoneServices({ keyValueStore })));
  await restarted.restore();
  return restarted.getState().cached.value;
}

it("keeps 200 articles of the maximum size offline", async () => {
  const entries = Array.from({ length: 200 }, (_, index) => ({
    id: `a${index}`,
    version: 1,
  }));
  const blocks = Array(12).fill({ type: "paragraph", text: "x".repeat(4000) });
  const library = await readAfterRestart(
    (stores) => stores.knowledge.library,
    (path) =>
      path.endsWith("/en")
        ? { articles: entries }
        : article({ id: path.split("/").at(-1), blocks }),
  );
  expect(library.articles.map(({ id }) => id)).toEqual(
    entries.map(({ id }) => id),
  );
});

it("keeps region shapes of over 2 MB offline", async () => {
  const ring = Array.from({ length: 120_000 }, (_, index) => [
    8.00001 + index / 1e5,
    46.12345,
  ]);
  const { shapes } = await readAfterRestart(
    (stores) => stores.bulletin.shapes,
    () => ({ features: [feature({ id: "CH-1111" }, ring)] }),
  );
  expect(shapes.map(({ id }) => id)).toEqual(["CH-1111"]);
});
