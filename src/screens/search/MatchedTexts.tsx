import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Highlight, HighlightedText } from "../../components/base/HighlightedText";
import { Icon } from "../../components/base/Icon";
import { spacing } from "../../theme";
import type { MatchedText, Snippet } from "../../types/search";

function toHighlights({ ranges }: MatchedText): Highlight[] {
  return ranges.map((range) => ({ ...range, tone: "accent" }));
}

type TitleProps = { title: MatchedText; isDone?: boolean };

export function MatchedTitle({ title, isDone }: TitleProps): ReactElement {
  return (
    <HighlightedText
      text={title.text}
      highlights={toHighlights(title)}
      color={isDone ? "textSecondary" : "text"}
      numberOfLines={3}
      style={isDone && styles.done}
    />
  );
}

export function MatchedSnippet({ snippet }: { snippet: Snippet }): ReactElement {
  return (
    <View style={styles.snippet}>
      {snippet.isFromAttachment && (
        <View style={styles.icon}>
          <Icon name="attach" size={14} color="textSecondary" />
        </View>
      )}
      <HighlightedText
        text={snippet.text}
        highlights={toHighlights(snippet)}
        variant="detail"
        color="textSecondary"
        numberOfLines={2}
        style={styles.snippetText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: "line-through" },
  snippet: { flexDirection: "row", gap: spacing.xs },
  icon: { paddingTop: 2 },
  snippetText: { flex: 1 },
});
