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
