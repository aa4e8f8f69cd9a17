export function article(changes = {}) {
  return {
    id: "wind-slab",
    category: "problems",
    lang: "en",
    title: "Wind slab",
    blocks: [{ type: "paragraph", text: "Wind packs snow into a slab." }],
    version: 1,
    topics: [],
    ...changes,
  };
}
