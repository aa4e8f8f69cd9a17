import { createTranslate } from "../translate";

it.each(["{{number}}", "%{number}", "$& $1", "_#$#_"])(
  "keeps the user's text %s as it is",
  (name) => {
    const t = createTranslate("en");
    expect(t("shop.needsMore", { name, number: 5 })).toBe(
      `${name} needs 5 more.`,
    );
  },
);
