import type { ReactNode } from "react";
import { CallRow, RowGroup } from "../components";
import { useLocale } from "../providers";

const SERVICES = [
  { number: "1414", name: "rega" },
  { number: "144", name: "ambulance" },
  { number: "112", name: "europe" },
] as const;

export function EmergencyNumbers(): ReactNode {
  const { t } = useLocale();
  return (
    <RowGroup>
      {SERVICES.map(({ number, name }) => (
        <CallRow
          key={number}
          number={number}
          title={t(`emergency.${name}.title`)}
          subtitle={t(`emergency.${name}.note`)}
        />
      ))}
    </RowGroup>
  );
}
