import { screen } from "@testing-library/react-native";
import { setUpOneRegionApp } from "../../../../../test/support/oneRegionApp";
import { after } from "../../map/test/fixtures";

const REPLY_DELAY_MS = 2500;

const app = setUpOneRegionApp();

it.each([
  ["Articles", "/articles/en"],
  ["Weather", "/weather"],
])(
  "measures %s again when a slow reply restores what was cleared",
  async (kind, path) => {
    const getLabel = () =>
      screen.getByLabelText(new RegExp(`^${kind}: `)).props["aria-label"];
    await app.launch();
    await app.press("More");
    await app.press(/^Storage/);
    const expected = getLabel();

    app.replies[path] = after(REPLY_DELAY_MS, app.replies[path]);
    await app.press("Clear weather and articles");
    await app.press("Clear");
    expect(getLabel()).toBe(`${kind}: 0\u00A0KB`);
    await app.advanceTime(2 * REPLY_DELAY_MS);
    expect(getLabel()).toBe(expected);
  },
);
