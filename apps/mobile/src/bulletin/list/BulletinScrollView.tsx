import { useState, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { ScreenBody } from "../../components";
import { useTheme } from "../../providers";
import { useBulletinStore } from "../BulletinProvider";
import { useViewport, ViewportContext } from "./viewport";

const SCROLL_THROTTLE_MS = 100;

type BulletinScrollViewProps = { children: ReactNode };

/** The Bulletin tab's page. It refreshes on a pull, and is the viewport of `useIsInViewport`. */
export function BulletinScrollView({
  children,
}: BulletinScrollViewProps): ReactNode {
  const { colors } = useTheme();
  const store = useBulletinStore();
  const [isPulled, setPulled] = useState(false);
  const viewport = useViewport();

  function refreshBulletin(): void {
    setPulled(true);
    void store.retry().finally(() => setPulled(false));
  }

  return (
    <View
      ref={viewport.ref}
      collapsable={false}
      onLayout={viewport.notifyListeners}
      className="flex-1"
    >
      <ScreenBody
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={viewport.notifyListeners}
        onContentSizeChange={viewport.notifyListeners}
        contentContainerClassName="grow gap-[8px] px-4 pb-6"
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refreshBulletin}
            tintColor={colors.muted}
          />
        }
      >
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </ScreenBody>
    </View>
  );
}
