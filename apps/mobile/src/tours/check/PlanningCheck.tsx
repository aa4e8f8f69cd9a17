import {
  ALL_CHECK_ITEMS,
  CHECK_ITEMS,
  CHECK_STEPS,
  type CheckStep,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Banner, Button, ScreenBody, Skeleton, Text } from "../../components";
import { useLocale } from "../../providers";
import { useChecklist, useLoadedTour } from "../hooks";
import { LostTrack } from "../LostTrack";
import { ResetChecklistButton, StepPicker } from "./Checklist";
import { STEP_CONTENTS, type StepProps } from "./steps";

type PlanningCheckProps = StepProps & { onFinish: () => void };

export function PlanningCheck({
  onFinish,
  ...stepProps
}: PlanningCheckProps): ReactNode {
  const { t } = useLocale();
  const [step, setStep] = useState<CheckStep>("conditions");
  const loaded = useLoadedTour(stepProps.tour);
  const { ticked } = useChecklist(stepProps.tour);

  const number = CHECK_STEPS.indexOf(step) + 1;
  const next = CHECK_STEPS[number];
  const items = CHECK_ITEMS[step];
  const progress = [
    t("tours.check.stepOf", { number, total: CHECK_STEPS.length }),
    t("tours.check.progress", {
      done: items.filter((item) => ticked.includes(item)).length,
      total: items.length,
    }),
  ];
  const StepContent = STEP_CONTENTS[step];

  return (
    // A new key starts each step at the top.
    <ScreenBody key={step}>
      <StepPicker step={step} onChange={setStep} />
      <View className="px-0.5 pt-1">
        <Text role="heading" variant="title">
          {t(`tours.check.question.${step}`)}
        </Text>
        <Text variant="caption" tone="muted">
          {progress.join(" · ")}
        </Text>
      </View>
      {loaded === "lost" && <LostTrack />}
      {loaded === "loading" ? (
        <Skeleton heights={[150, 140, 70]} />
      ) : (
        <StepContent
          {...stepProps}
          tour={loaded === "lost" ? stepProps.tour : loaded.tour}
        />
      )}
      {next ? (
        <Button
          label={t("tours.check.next", { step: t(`tours.check.step.${next}`) })}
          onPress={() => setStep(next)}
        />
      ) : (
        <>
          <Banner
            icon="information-circle"
            title={t("tours.check.progress", {
              done: ticked.length,
              total: ALL_CHECK_ITEMS.length,
            })}
            body={t("tours.check.noVerdict")}
          />
          <Button label={t("tours.check.finish")} onPress={onFinish} />
          <ResetChecklistButton tour={stepProps.tour} />
        </>
      )}
    </ScreenBody>
  );
}
