import { ACTIVITIES, type Tour } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import {
  ConfirmSheet,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  RenameSheet,
  RowGroup,
  Section,
  Segmented,
} from "../../components";
import { useNotices } from "../../lib";
import { useLocale } from "../../providers";
import { useToursStore } from "../store";

type RenameTourButtonProps = { tour: Tour };

export function RenameTourButton({ tour }: RenameTourButtonProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil"
        label={t("tours.rename")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <RenameSheet
          title={t("tours.rename")}
          name={tour.name}
          onSave={(name) => store.edit(tour.id, { name })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type TourSettingsProps = { tour: Tour; onDeleted: () => void };

export function TourSettings({
  tour,
  onDeleted,
}: TourSettingsProps): ReactNode {
  const { t } = useLocale();
  const store = useToursStore();
  const notices = useNotices();
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    if (!(await store.remove(tour.id))) return;
    notices.show("tours.delete.done");
    onDeleted();
  }

  return (
    <>
      <Section title={t("tours.thisTour")}>
        <Segmented
          label={t("tours.activity.label")}
          options={ACTIVITIES.map((value) => ({
            value,
            label: t(`tours.activity.${value}`),
          }))}
          value={tour.activity}
          onChange={(activity) => void store.edit(tour.id, { activity })}
        />
      </Section>
      <RowGroup>
        <ListRow
          leading={
            <IconTile>
              <Icon name="trash-outline" />
            </IconTile>
          }
          trailing={false}
          title={t("tours.delete.action")}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {isAsking && (
        <ConfirmSheet
          title={t("tours.delete.title")}
          body={t("tours.delete.body", { name: tour.name })}
          confirmLabel={t("common.delete")}
          onConfirm={() => void remove()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
