import type { PropsWithChildren, ReactElement, RefObject } from "react";
import { View } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

import { Icon } from "../../components/base/Icon";
import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import type { ActiveFormats, RichTextHandle } from "../../components/richText/RichTextInput";
import { type ColorName, createThemedStyles, radii, sizes, spacing } from "../../theme";

type Format = {
  name: keyof ActiveFormats;
  label: string;
  renderSymbol: (color: ColorName) => ReactElement;
  toggle: (editor: RichTextHandle) => void;
};

const FORMATS: Format[] = [
  {
    name: "h2",
    label: "Heading",
    renderSymbol: (color) => (
      <Text variant="heading" color={color} allowFontScaling={false} style={{ paddingTop: spacing.xs }}>
        H
      </Text>
    ),
    toggle: (editor) => editor.toggleH2(),
  },
  {
    name: "bold",
    label: "Bold",
    renderSymbol: (color) => (
      <Text variant="button" color={color} allowFontScaling={false}>
        B
      </Text>
    ),
    toggle: (editor) => editor.toggleBold(),
  },
  {
    name: "unorderedList",
    label: "Bullet list",
    renderSymbol: (color) => <Icon name="list" size={22} color={color} />,
    toggle: (editor) => editor.toggleUnorderedList(),
  },
  {
    name: "checkboxList",
    label: "Checklist",
    renderSymbol: (color) => <Icon name="checkbox-outline" size={22} color={color} />,
    toggle: (editor) => editor.toggleCheckboxList(false),
  },
];

type Props = PropsWithChildren<{
  editorRef: RefObject<RichTextHandle | null>;
  activeFormats: ActiveFormats | null;
}>;

/** `children` are further buttons. */
export function FormatToolbar({ editorRef, activeFormats, children }: Props): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function applyFormat({ toggle }: Format): void {
    if (editorRef.current === null) return;
    editorRef.current.focus();
    toggle(editorRef.current);
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {FORMATS.map((format) => {
        const isActive = activeFormats?.[format.name].isActive ?? false;
        return (
          <Touchable
            key={format.name}
            role="switch"
            label={format.label}
            aria-checked={isActive}
            onPress={() => applyFormat(format)}
            style={[styles.button, isActive && styles.activeButton]}
          >
            {format.renderSymbol(isActive ? "primary" : "text")}
          </Touchable>
        );
      })}
      {children}
      <View style={styles.spacer} />
      {isKeyboardVisible && (
        <IconButton
          label="Hide keyboard"
          icon="chevron-down"
          variant="plain"
          onPress={() => void KeyboardController.dismiss()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  activeButton: { backgroundColor: colors.primaryContainer },
  spacer: { flex: 1 },
}));
