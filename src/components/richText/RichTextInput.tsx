import { memo, type ReactElement, type RefObject } from "react";
import { Platform } from "react-native";
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
  type TextShortcut,
} from "react-native-enriched-html";

import { RichTextFrame } from "./RichTextFrame";
import { fontFamilies, spacing, typography, useTheme } from "../../theme";

export type RichTextHandle = EnrichedTextInputInstance;
export type ActiveFormats = Pick<OnChangeStateEvent, "h2" | "bold" | "unorderedList" | "checkboxList">;

const TEXT_SHORTCUTS: TextShortcut[] = [
  { trigger: "- ", style: "unordered_list" },
  { trigger: "* ", style: "unordered_list" },
  { trigger: "[] ", style: "checkbox_list" },
  { trigger: "# ", style: "h2" },
];
const NO_MENTION_INDICATORS: string[] = [];

/** iOS makes text bold only with a bold face of the same family, and the app bundles none for Inter. */
const BODY_FONT_FAMILY = Platform.OS === "ios" ? undefined : fontFamilies.regular;

export type RichTextInputProps = {
  label: string;
  editorRef: RefObject<RichTextHandle | null>;
  initialHtml: string;
  onChangeText: () => void;
  onChangeHtml: (() => void) | undefined;
  onChangeFormats: (formats: ActiveFormats) => void;
};

/** An editor for headings, bold text, bullets and checklists. It fills its parent and scrolls itself. */
export const RichTextInput = memo(function RichTextInput(props: RichTextInputProps): ReactElement {
  const { label, editorRef, initialHtml, onChangeText, onChangeHtml, onChangeFormats } = props;
  const { colors } = useTheme();
  return (
    <RichTextFrame label={label} onUndoToEmpty={() => editorRef.current?.setValue(initialHtml)}>
      <EnrichedTextInput
        ref={editorRef}
        accessibilityLabel={label}
        defaultValue={initialHtml}
        placeholder="Start writing"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        linkRegex={null}
        mentionIndicators={NO_MENTION_INDICATORS}
        textShortcuts={TEXT_SHORTCUTS}
        onChangeText={onChangeText}
        onChangeHtml={onChangeHtml}
        onChangeState={({ nativeEvent }) => onChangeFormats(nativeEvent)}
        htmlStyle={{
          h2: { fontSize: typography.heading.fontSize, bold: true },
          ul: { bulletColor: colors.favorite, bulletSize: 6, marginLeft: 8, gapWidth: 20 },
          ulCheckbox: { boxColor: colors.primary, boxSize: 22, marginLeft: 0, gapWidth: 12 },
        }}
        style={{
          flex: 1,
          paddingHorizontal: spacing.screen,
          paddingBottom: spacing.md,
          color: colors.text,
          fontFamily: BODY_FONT_FAMILY,
          fontSize: typography.body.fontSize,
          lineHeight: 26,
        }}
      />
    </RichTextFrame>
  );
});
