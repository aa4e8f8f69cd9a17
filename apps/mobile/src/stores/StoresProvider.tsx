import type { ReactNode } from "react";
import { BulletinProvider, OverviewProvider } from "../bulletin";
import { NoticesProvider, PositionProvider } from "../lib";
import { SettingsProvider } from "../settings";
import { WeatherProvider } from "../weather";
import { KnowledgeProvider } from "../knowledge";
import { MapProvider } from "../map";
import { ShopProvider } from "../shop";
import { OfflineProvider } from "../offline";
import { ToursProvider } from "../tours";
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
            <WeatherProvider value={stores.weather}>
              <KnowledgeProvider value={stores.knowledge}>
                <MapProvider value={stores.map}>
                  <ShopProvider value={stores.shop}>
                    <OfflineProvider value={stores.offline}>
                      <ToursProvider value={stores.tours}>
                        <OverviewProvider value={stores.overview}>
                          {children}
                        </OverviewProvider>
                      </ToursProvider>
                    </OfflineProvider>
                  </ShopProvider>
                </MapProvider>
              </KnowledgeProvider>
            </WeatherProvider>
          </BulletinProvider>
        </SettingsProvider>
      </PositionProvider>
    </NoticesProvider>
  );
}
