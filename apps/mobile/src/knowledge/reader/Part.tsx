import type { ArticlePart } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CallRow, Card, Flanked, Icon, RowGroup, Text } from "../../components";
import { useIsCramped } from "../../providers";
import { FIGURES } from "../figures";
import { Marker } from "../Marker";
import { ArticleText } from "./ArticleText";

const CALLOUTS = {
  note: { ground: "bg-tint", icon: "bulb", iconTone: "accent", tone: "ink" },
  warning: {
    ground: "bg-ink",
    icon: "warning",
    iconTone: "card",
    tone: "card",
  },
} as const;

type CalloutProps = { kind: keyof typeof CALLOUTS; text: string };

function Callout({ kind, text }: CalloutProps): ReactNode {
  const { ground, icon, iconTone, tone } = CALLOUTS[kind];
  return (
    <View role="note" className={`rounded-2xl p-4 ${ground}`}>
      <Flanked leading={<Icon name={icon} tone={iconTone} />}>
        <ArticleText variant="reading" tone={tone} text={text} />
      </Flanked>
    </View>
  );
}

type ItemsProps = {
  items: string[];
  markerAt: (index: number) => ReactNode;
  isStacked?: boolean;
};

function Items({ items, markerAt, isStacked = false }: ItemsProps): ReactNode {
  return (
    <View role="list" className="gap-2.5">
      {items.map((text, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          className={`items-start ${isStacked ? "gap-1" : "flex-row gap-3"}`}
        >
          {markerAt(index)}
          <ArticleText
            variant="reading"
            text={text}
            className={isStacked ? "w-full" : "flex-1"}
          />
        </View>
      ))}
    </View>
  );
}

function bullet(): ReactNode {
  return (
    <Text aria-hidden variant="title" tone="accent" className="-mt-0.5 pl-1">
      •
    </Text>
  );
}

type PartProps = { part: ArticlePart };

export function Part({ part }: PartProps): ReactNode {
  const isCramped = useIsCramped();
  switch (part.kind) {
    case "lead":
      return <ArticleText variant="lead" text={part.text} />;
    case "paragraph":
      return <ArticleText variant="reading" text={part.text} />;
    case "heading":
      return (
        <ArticleText
          role="heading"
          variant="title"
          text={part.text}
          className="-mb-1.5 pt-2"
        />
      );
    case "note":
    case "warning":
      return <Callout kind={part.kind} text={part.text} />;
    case "list":
      return <Items items={part.items} markerAt={bullet} />;
    case "steps":
      return (
        <Items
          items={part.items}
          isStacked={isCramped}
          markerAt={(index) => <Marker label={`${part.firstNumber + index}`} />}
        />
      );
    case "calls":
      return (
        <RowGroup>
          {part.items.map((call, index) => (
            <CallRow key={index} {...call} />
          ))}
        </RowGroup>
      );
    case "figure": {
      const Figure = FIGURES[part.figure];
      return (
        <View role="figure" className="gap-2">
          <Card className="gap-3 p-3.5">
            <Figure />
          </Card>
          <ArticleText
            variant="caption"
            tone="muted"
            text={part.text}
            className="px-0.5"
          />
        </View>
      );
    }
  }
}
