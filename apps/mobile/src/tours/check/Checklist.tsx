import {
  CHECK_STEPS,
  type CheckItem,
  type CheckStep,
  type Tour,
} from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  Banner,
  Button,
  ConfirmSheet,
  Flanked,
  Icon,
  RowGroup,
  Segmented,
  Text,
  Touchable,
} from "../../components";
import { useHaptics } from "../../hooks";
import { useLocale } from "../../providers";
import { useChecklist } from "../hooks";
import { useToursStore } from "../store";
import { SharePlanRow } from "./SharePlanRow";

type StepPickerProps = { step: CheckStep; onChange: (step: CheckStep) => void };

export function StepPicker({ step, onChange }: StepPickerProps): ReactNode {
  const { t } = useLocale();
  return (
    <Segmented
      label={t("tours.check.stepLabel")}
      options={CHECK_STEPS.map((value) => ({
        value,
        label: t(`tours.check.step.${value}`),
      }))}
      value={step}
      onChange={onChange}
    />
  );
}

type TourProps = { tour: Tour };

export function ClearedBanner({ tour }: TourProps): ReactNode {
  const { t } = useLocale();
  const { clearReason } = useChecklist(tour);
  return (
    clearReason && (
      <Banner
        icon="refresh"
        title={t(`tours.check.cleared.${clearReason}.title`)}
        body={t(`tours.check.cleared.${clearReason}.body`)}
      />
    )
  );
}

export function ResetChecklistButton({ tour }: TourProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const hasTicks = useChecklist(tour).ticked.length > 0;
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {hasTicks && (
        <Button
          variant="plain"
          label={t("tours.check.reset.action")}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t("tours.check.reset.title")}
          body={t("tours.check.reset.body")}
          confirmLabel={t("tours.check.reset.confirm")}
          onConfirm={() => void store.resetChecklist(tour.id)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

type CheckRowProps = { tour: Tour; item: CheckItem };

export function CheckRow({ tour, item }: CheckRowProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const isTicked = useChecklist(tour).ticked.includes(item);
  const playHaptic = useHaptics();

  function toggleItem(): void {
    playHaptic("toggle");
    void store.toggle(tour.id, item);
  }

  const box = (
    <View
      className={`mx-2 h-7 w-7 items-center justify-center rounded-lg border-2 ${isTicked ? "border-accent bg-accent" : "border-muted"}`}
    >
      {isTicked && <Icon name="checkmark-sharp" size={20} tone="card" />}
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={toggleItem}
      className="px-3.5 py-3"
    >
      <Flanked leading={box}>
        <Text variant="label">{t(`tours.check.item.${item}.title`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`tours.check.item.${item}.hint`)}
        </Text>
      </Flanked>
    </Touchable>
  );
}

type CheckRowsProps = { tour: Tour; items: readonly CheckItem[] };

export function CheckRows({ tour, items }: CheckRowsProps): ReactNode {
  return (
    <RowGroup>
      {items.map((item) => (
        <CheckRow key={item} tour={tour} item={item} />
      ))}
      {items.at(-1) === "contact" && <SharePlanRow tour={tour} />}
    </RowGroup>
  );
}
