import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../apps/mobile/App";
import { createBilling } from "../../dev/services/billing";
import { storeContext } from "./phone";
import { memoryTileFiles } from "./tileFiles";

/** Takes what `storeContext` takes. */
export function phoneServices(options = {}) {
  const context = storeContext(options);
  return {
    mapView: { Map: () => null },
    tileFiles: memoryTileFiles(new Map()),
    billing: createBilling(context.switches),
    gpxPicker: { pick: async () => null },
    ...context,
  };
}

/** The whole app, on the code path that a phone takes. */
export async function mountApp(services) {
  render(<App services={services} />);
  await act(async () => undefined);
}

/** Jest lays nothing out, and maps and charts wait for their size. */
export function layOut() {
  const event = {
    persist: () => undefined,
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 270 } },
  };
  const views = screen.root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  );
  return act(async () => views.forEach(({ props }) => props.onLayout(event)));
}

/** A browser shows text that stands outside a <Text>; a phone does not. */
export function strayTexts(nodes = [screen.toJSON()].flat()) {
  return nodes.flatMap((node) => {
    if (typeof node === "string") return [node];
    return node.type === "Text" ? [] : strayTexts(node.children ?? []);
  });
}

export function press(name, role = "button") {
  const [first] = screen.getAllByRole(role, { name });
  return act(async () => fireEvent.press(first));
}

/** Drags the open sheet away, which has the same effect as Android's back button. */
export function dismissSheet() {
  return act(async () => fireEvent(screen.getByTestId("sheet"), "dragAway"));
}
