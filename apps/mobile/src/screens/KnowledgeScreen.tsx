import type { ReactNode } from "react";
import { Deferred, ScreenBody, TabScreen } from "../components";
import {
  Categories,
  LibraryGate,
  LibraryStatus,
  ProblemsInBulletin,
} from "../knowledge";
import type { TabProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { useActiveTourRegionIds } from "../tours";

export function KnowledgeScreen({
  navigation,
}: TabProps<"Knowledge">): ReactNode {
  const { t } = useLocale();
  const tourRegionIds = useActiveTourRegionIds();
  return (
    <TabScreen title={t("common.tabs.knowledge")}>
      <ScreenBody>
        <LibraryStatus />
        <LibraryGate skeleton={[16, 176, 128, 128]}>
          <Categories
            onOpenCategory={(category) =>
              navigation.navigate("Category", { category })
            }
          />
          <Deferred>
            <ProblemsInBulletin
              alsoIds={tourRegionIds}
              onOpenArticle={(articleId) =>
                navigation.navigate("Article", { articleId })
              }
              onFindRegion={() => navigation.navigate("RegionSearch")}
            />
          </Deferred>
        </LibraryGate>
      </ScreenBody>
    </TabScreen>
  );
}
