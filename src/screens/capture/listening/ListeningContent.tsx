import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "../../../components/base/Chip";
import { HighlightedSegments } from "../../../components/base/HighlightedText";
import { Icon } from "../../../components/base/Icon";
import { Text } from "../../../components/base/Text";
import { formatCount } from "../../../domain/text/formatCount";
import type { Capture } from "../../../hooks/capture/useCapture";
import { spacing, useHasLargeText } from "../../../theme";
import { listHighlights } from "../highlights";
import { ROW_TYPE_STYLES, ROW_TYPES } from "../rowTypes";

/** A long dictation shows its end, so that the latest words stay in view. */
const MAX_VISIBLE_LENGTHS = { regularText: 140, largeText: 50 };

export function ListeningHeader({ isListening }: { isListening: boolean }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="accent" style={styles.status}>
        {isListening ? "Listening" : "Microphone ready"}
      </Text>
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={14} color="textSecondary" />
        <Text variant="detail" color="textSecondary">
          Stays on this device
        </Text>
      </View>
    </View>
  );
}

type Props = { capture: Capture; interimLength: number };

function Transcript({ capture, interimLength }: Props): ReactElement {
  const { text } = capture.draft;
  const maxLength = MAX_VISIBLE_LENGTHS[useHasLargeText() ? "largeText" : "regularText"];
  const startIndex = text.length > maxLength ? text.indexOf(" ", text.length - maxLength) + 1 : 0;
  const highlights = listHighlights(text, capture.preview.rows)
    .filter((highlight) => highlight.startIndex >= startIndex)
    .map((highlight) => ({
      ...highlight,
      startIndex: highlight.startIndex - startIndex,
      endIndex: highlight.endIndex - startIndex,
    }));
  const visibleText = text.slice(startIndex);
  // The word that the recognizer is still on is drawn fainter.
  const lastWordIndex = interimLength > 0 ? visibleText.lastIndexOf(" ") + 1 : visibleText.length;
  const settledLength = Math.max(lastWordIndex, highlights.at(-1)?.endIndex ?? 0);
  return (
    <Text variant="title" style={styles.transcript}>
      {startIndex > 0 && "… "}
      <HighlightedSegments text={visibleText.slice(0, settledLength)} highlights={highlights} />
      <Text variant="title" color="textSecondary" style={styles.transcript}>
        {text === "" ? "Say what’s on your mind…" : visibleText.slice(settledLength)}
      </Text>
    </Text>
  );
}

export function ListeningContent(props: Props): ReactElement {
  const { rows } = props.capture.preview;
  return (
    <View style={styles.content}>
      <Transcript {...props} />
      <ChipGroup>
        {ROW_TYPES.map((type) => {
          const rowCount = rows.filter((row) => row.type === type).length;
          const { icon, tone } = ROW_TYPE_STYLES[type];
          return (
            rowCount > 0 && <Chip key={type} icon={icon} tone={tone} text={formatCount(rowCount, type)} />
          );
        })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  privacy: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  status: { flexGrow: 1 },
  content: { minHeight: 240, gap: spacing.sm },
  transcript: { lineHeight: 38, userSelect: "none" },
});
