import type { ReactNode } from "react";
import { BulletinProvider } from "../bulletin";
import { NoticesProvider, PositionProvider } from "../lib";
import { SettingsProvider } from "../settings";
import type { Stores } from "./createStores";

type StoresProviderProps = { stores: Stores; children: ReactNode };

export function StoresProvider({
  stores,
  children,
}: StoresProviderProps): ReactNode {
  return (
    <NoticesProvider value={stores.notices}>
      <PositionProvider value={stores.position}>
        <SettingsProvider value={stores.settings}>
          <BulletinProvider store={stores.bulletin}>
            {children}
          </BulletinProvider>
        </SettingsProvider>
      </PositionProvider>
    </NoticesProvider>
  );
}
