import { textRuns, type Language } from "@lavina/domain";
import type { ReactNode } from "react";
import { Text as Run } from "react-native";
import { Text, type TextProps } from "../../components";
import { requiredContext } from "../../providers";

const [ArticleLanguageProvider, useArticleLanguage] =
  requiredContext<Language>("Article language");
export { ArticleLanguageProvider };

type ArticleTextProps = Omit<TextProps, "children"> & { text: string };

/** The article's own words, spoken in the language that they are written in. */
export function ArticleText({ text, ...props }: ArticleTextProps): ReactNode {
  return (
    <Text accessibilityLanguage={useArticleLanguage()} {...props}>
      {textRuns(text).map((run, index) =>
        run.isStrong ? (
          <Run key={index} className="font-semibold">
            {run.text}
          </Run>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
