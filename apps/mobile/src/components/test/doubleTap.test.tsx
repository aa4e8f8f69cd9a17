import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "../forms/Touchable";
import { SheetPhaseContext } from "../sheet/sheetPhase";

const CONTROLS = {
  next: {},
  call: {},
  stepper: { isRepeatable: true },
  probe: { role: "checkbox" },
  shovel: { role: "checkbox" },
  confirm: { sheetPhase: "presented" },
  closing: { sheetPhase: "dismissing" },
};

let startMs = 0;
let pressedNames;

beforeEach(() => {
  startMs += 60_000;
  pressedNames = [];
  render(
    <>
      {Object.entries(CONTROLS).map(
        ([name, { sheetPhase = null, ...props }]) => (
          <SheetPhaseContext key={name} value={sheetPhase}>
            <Touchable
              {...props}
              aria-label={name}
              onPress={() => pressedNames.push(name)}
            />
          </SheetPhaseContext>
        ),
      )}
    </>,
  );
});

function tap(name, atMs, nativeEvent = { pageX: 100, pageY: 400 }) {
  fireEvent.press(screen.getByLabelText(name), {
    timeStamp: startMs + atMs,
    nativeEvent,
  });
}

it.each([
  ["the same button", "next", "next"],
  ["a button that has replaced the first", "next", "call"],
  ["the same checkbox", "probe", "probe"],
  ["a checkbox that has replaced a button", "next", "probe"],
  ["a button that has replaced a checkbox", "probe", "next"],
  ["a stepper that has replaced a button", "next", "stepper"],
])("drops a second tap on %s", (_, first, second) => {
  tap(first, 0);
  tap(second, 300, { pageX: 115, pageY: 420 });
  expect(pressedNames).toEqual([first]);
});

it.each([
  ["a stepper", "stepper", "stepper"],
  ["the next checkbox", "probe", "shovel"],
])("accepts a quick second tap on %s", (_, first, second) => {
  tap(first, 0);
  tap(second, 150);
  expect(pressedNames).toEqual([first, second]);
});

it("accepts a quick tap elsewhere", () => {
  tap("next", 0);
  tap("call", 200, { pageX: 100, pageY: 500 });
  expect(pressedNames).toEqual(["next", "call"]);
});

it("accepts a tap 500 ms after the last accepted one", () => {
  tap("next", 0);
  tap("next", 499);
  tap("call", 500);
  expect(pressedNames).toEqual(["next", "call"]);
});

it("drops a second tap in a sheet, whatever its coordinates", () => {
  tap("next", 0);
  tap("confirm", 300, { pageX: 100, pageY: 80 });
  expect(pressedNames).toEqual(["next"]);
});

it("drops a tap in a closing sheet", () => {
  tap("closing", 0);
  expect(pressedNames).toEqual([]);
});

it("accepts a screen reader's activations, which have no coordinates", () => {
  tap("next", 0, {});
  tap("call", 100, {});
  expect(pressedNames).toEqual(["next", "call"]);
});
