import { useDeferredValue, useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ToastHost } from "./src/components";
import { useSplashScreen } from "./src/hooks";
import { Navigation } from "./src/navigation";
import { RoomProvider, ServicesProvider, type Services } from "./src/providers";
import { PreferencesProvider } from "./src/settings";
import { startStores, StoresProvider, storesFor } from "./src/stores";

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  const stores = storesFor(services);
  const isReady = useStore(stores.isRestored);
  useSplashScreen(isReady);
  // Refreshing and the other tabs' data wait for the first frame.
  const hasRendered = useDeferredValue(isReady, false);
  useEffect(
    () => (hasRendered ? startStores(stores) : undefined),
    [stores, hasRendered],
  );

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <StoresProvider stores={stores}>
            <PreferencesProvider>
              <RoomProvider>
                <Navigation />
              </RoomProvider>
              <ToastHost />
            </PreferencesProvider>
          </StoresProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
