import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { Button, RenameSheet, Sheet, SheetHost, Text } from "..";
import { dismissSheet, press } from "../../../../../test/support/nativeApp";
import { storeContext } from "../../../../../test/support/phone";
import { NoticesProvider } from "../../lib";
import {
  LocaleProvider,
  ServicesProvider,
  ThemeProvider,
} from "../../providers";

function Opener({ label, renderSheet }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={label} onPress={() => setOpen(true)} />
      {isOpen && renderSheet(() => setOpen(false))}
    </>
  );
}

async function openSheet(renderSheet) {
  const context = storeContext();
  render(
    <ServicesProvider value={context}>
      <NoticesProvider value={context.notices}>
        <LocaleProvider lang="en" units="metric">
          <ThemeProvider appearance="light">
            <NavigationContainer>
              <Opener label="Open" renderSheet={renderSheet} />
              <SheetHost />
            </NavigationContainer>
          </ThemeProvider>
        </LocaleProvider>
      </NoticesProvider>
    </ServicesProvider>,
  );
  await press("Open");
}

const renderNote = (onClose) => (
  <Sheet title="Note" onClose={onClose}>
    <Text>Wind slab</Text>
  </Sheet>
);
const renderRename = (onClose) => (
  <RenameSheet
    title="Rename"
    name="Pischa"
    onSave={jest.fn()}
    onClose={onClose}
  />
);

it("closes with its button", async () => {
  await openSheet(renderNote);
  await press("Close");
  expect(screen.queryByText("Wind slab")).toBeNull();
});

it("closes when dragged away", async () => {
  await openSheet(renderNote);
  await dismissSheet();
  expect(screen.queryByText("Wind slab")).toBeNull();
});

it("opens again after it was dragged away", async () => {
  await openSheet(renderNote);
  await dismissSheet();
  await press("Open");
  expect(screen.getByText("Wind slab")).toBeVisible();
});

it("returns to the outer sheet when a nested one is dragged away", async () => {
  await openSheet((onClose) => (
    <Sheet title="Outer" onClose={onClose}>
      <Opener label="Explain" renderSheet={renderNote} />
    </Sheet>
  ));
  await press("Explain");
  expect(screen.getByRole("heading")).toHaveTextContent("Note");
  await dismissSheet();
  expect(screen.getByRole("heading")).toHaveTextContent("Outer");
});

it("focuses its field after presenting, and not with autoFocus", async () => {
  TextInput.prototype.focus.mockClear();
  await openSheet(renderRename);
  expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", false);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

describe("dragged away with typed text", () => {
  beforeEach(async () => {
    await openSheet(renderRename);
    fireEvent.changeText(screen.getByLabelText("Name"), "Pischahorn");
    await dismissSheet();
  });

  it("keeps the text on Keep editing", async () => {
    await press("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pischahorn");
  });

  it("closes on Discard", async () => {
    await press("Discard");
    expect(screen.queryByRole("heading")).toBeNull();
  });
});
