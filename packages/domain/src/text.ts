export const TEXT_BLOCK_TYPES = [
  "heading",
  "subheading",
  "paragraph",
  "listItem",
] as const;

export type TextBlock = {
  type: (typeof TEXT_BLOCK_TYPES)[number];
  text: string;
};

export function plainText(blocks: TextBlock[]): string {
  return blocks.map((block) => block.text).join("\n");
}

/** Folds a name so that case, accents, punctuation and "ue" for "ü" don't matter. */
function searchKey(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/\b(sankt|saint)\b/g, "st")
    .replace(/ß/g, "ss")
    .replace(/[^a-z0-9]/g, "");
}

/** The items whose name contains the query; those that start with it come first. */
export function findByName<Item extends { name: string }>(
  items: Item[],
  query: string,
): Item[] {
  const typed = searchKey(query);
  if (typed === "" && query.trim() !== "") return [];
  const keys = [typed, typed.replace(/([aou])e/g, "$1")];
  const starting: Item[] = [];
  const containing: Item[] = [];
  for (const item of items) {
    // The second spelling keeps "Saint" whole, for someone who has typed only "sai".
    const names = [item.name, item.name.replace(/[\s-]/g, "")].map(searchKey);
    const places = names.flatMap((name) =>
      keys.map((key) => name.indexOf(key)),
    );
    if (places.includes(0)) starting.push(item);
    else if (places.some((place) => place > 0)) containing.push(item);
  }
  return [...starting, ...containing];
}
