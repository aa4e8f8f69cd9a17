import { act, fireEvent, screen } from "@testing-library/react-native";
import { block } from "../../../../../test/support/offline";
import { setUpOneRegionApp } from "../../../../../test/support/oneRegionApp";
import { walletWith } from "../../../../../test/support/wallet";
import { storesFor } from "../../stores";

const app = setUpOneRegionApp();

beforeEach(async () => {
  const { wallet } = storesFor(await app.launch()).shop;
  await act(() =>
    wallet.update(() => walletWith({ plans: [block(0, 0, 2, 2)] })),
  );
  await app.press("More");
  await app.press(/^Offline areas/);
});

it("shows an area's new name as typed, markup included", async () => {
  const name = "<b>Piz $& ../Grialetsch";
  await app.press(/^Rename /);
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await app.press("Save");
  expect(screen.getByRole("button", { name: `Delete ${name}` })).toBeVisible();
});

it("says before deleting an area that nothing is refunded", async () => {
  await app.press(/^Delete /);
  expect(screen.getByText(/Downloaded tiles are not refunded/)).toBeVisible();
});

it("shows the empty list after the only area is deleted", async () => {
  await app.press(/^Delete /);
  await app.press("Delete");
  expect(screen.getByText(/^No offline areas yet/)).toBeVisible();
});
