import { ARTICLE_FIGURES, layOutArticle } from "@lavina/domain";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createNotices, NoticesProvider } from "../../lib";
import { LocaleProvider, RoomProvider, ThemeProvider } from "../../providers";
import { ArticleLanguageProvider } from "../reader/ArticleText";
import { Part } from "../reader/Part";

async function show(type, text, units = "metric") {
  render(
    <NoticesProvider value={createNotices()}>
      <LocaleProvider lang="en" units={units}>
        <ThemeProvider appearance="light">
          <RoomProvider>
            <ArticleLanguageProvider value="de">
              <Part part={layOutArticle([{ type, text }])[0]} />
            </ArticleLanguageProvider>
          </RoomProvider>
        </ThemeProvider>
      </LocaleProvider>
    </NoticesProvider>,
  );
  return screen.findByText(text.split(" · ").at(-1));
}

it("hands a tapped emergency number to the dialler", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await show("call", "1414 · Rega");
  fireEvent.press(screen.getByRole("button", { name: "Call 1414, Rega" }));
  expect(openURL).toHaveBeenCalledWith("tel:1414");
});

it.each(ARTICLE_FIGURES)(
  "draws the figure %s from native views, with its caption in the article's language",
  async (name) => {
    const caption = await show(`figure:${name}`, "Ein Beispiel");
    expect(caption.props.accessibilityLanguage).toBe("de");
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|\[missing/);
  },
);

it("labels a figure in its article's metric units, whatever the setting", async () => {
  await show("figure:search", "Ein Beispiel", "imperial");
  expect(screen.getByText(/slowing from 10\sm/)).toBeOnTheScreen();
});
