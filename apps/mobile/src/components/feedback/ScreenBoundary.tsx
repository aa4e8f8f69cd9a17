import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useLocale, useServices } from "../../providers";
import { Button } from "../forms";
import { ScreenBody } from "../layout";
import { EmptyState } from "./EmptyState";

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon="construct-outline"
        title={t("common.crash.title")}
        body={t("common.crash.body")}
      >
        <Button label={t("common.retry")} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button
            variant="secondary"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}

type ScreenBoundaryProps = { children: ReactNode };

/** Keeps one screen's crash from taking the others. */
export function ScreenBoundary({ children }: ScreenBoundaryProps): ReactNode {
  const { logger } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashedScreen}
      onError={(error) => logger.error("Screen crashed", error)}
    >
      {children}
    </ErrorBoundary>
  );
}
