import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-line bg-card ${className}`}
      {...props}
    />
  );
}

type RowGroupProps = { children: ReactNode };

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          className={index > 0 ? "border-t border-line" : ""}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
