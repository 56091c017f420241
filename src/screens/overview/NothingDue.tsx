import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Highlight, HighlightedText } from "../../components/base/HighlightedText";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { Card } from "../../components/layout/Card";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";
import { fontFamilies, spacing } from "../../theme";

const TITLE = "Nothing due today";
const PROMPT = "Tap + to add something, or hold it and say whatever is on your mind.";
const EXAMPLE = "Buy milk tomorrow, Dad away Dec 3 to 5";
/** Its spaces are non-breaking, so that the highlight stays on one line. */
const DATE_RANGE = "Dec\u00A03\u00A0to\u00A05";
const QUOTED_EXAMPLE = `“Buy milk tomorrow, Dad away ${DATE_RANGE}”`;
const EXAMPLE_HIGHLIGHTS: Highlight[] = ["tomorrow", DATE_RANGE].map((phrase) => {
  const startIndex = QUOTED_EXAMPLE.indexOf(phrase);
  return { startIndex, endIndex: startIndex + phrase.length, tone: "primary" };
});

type Props = { /** Leaves room for the sections below. */ isCompact: boolean };

export function NothingDue({ isCompact }: Props): ReactElement {
  const { openCapture } = useCaptureLauncher();
  if (isCompact) {
    return (
      <Card variant="padded" style={styles.compactCard}>
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <Text color="textSecondary">{PROMPT}</Text>
      </Card>
    );
  }
  return (
    <View style={styles.container}>
      <EmptyMessage illustration="capture" title={TITLE} message={PROMPT} />
      <Touchable label={`Try it: ${EXAMPLE}`} onPress={() => openCapture({ text: EXAMPLE })}>
        <Card variant="padded">
          <Text variant="label" color="accent">
            Try it
          </Text>
          <HighlightedText
            variant="heading"
            text={QUOTED_EXAMPLE}
            highlights={EXAMPLE_HIGHLIGHTS}
            style={styles.example}
          />
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.xxxl },
  compactCard: { gap: spacing.xs, marginTop: spacing.xs },
  example: { fontFamily: fontFamilies.serif, lineHeight: 29 },
});
