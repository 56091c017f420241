import type { ReactElement } from "react";
import { View } from "react-native";

import { COMMANDS, type MenuName } from "./commands";
import { IS_APPLE_DEVICE } from "./elements.web";
import { formatShortcut } from "./shortcuts";
import { Text } from "../../components/base/Text";
import { Card } from "../../components/layout/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { SwitchRow } from "../../components/rows/PropertyRow";
import { useCharacterShortcuts } from "../../hooks/settings/useCharacterShortcuts";
import { createThemedStyles, radii, spacing } from "../../theme";

/** The two columns are about equally long. */
const COLUMNS: MenuName[][] = [
  ["File", "Go", "Help"],
  ["Edit", "View"],
];

function ShortcutGroup({ menu }: { menu: MenuName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="accent">
        {menu}
      </Text>
      {COMMANDS.map(
        (command) =>
          command.menu === menu &&
          command.shortcut && (
            <View key={command.label} style={styles.row}>
              <Text style={styles.label}>{command.label}</Text>
              <Text variant="detailMedium" style={styles.key}>
                {formatShortcut(command.shortcut, IS_APPLE_DEVICE)}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { isOn, setIsOn } = useCharacterShortcuts();
  const footer = (
    <Card>
      <SwitchRow
        icon="keypad-outline"
        label="Single-key shortcuts"
        detail="Letters, digits and symbols on their own"
        isOn={isOn}
        onChange={setIsOn}
      />
    </Card>
  );
  return (
    <Sheet title="Keyboard shortcuts" footer={footer} onClose={onClose}>
      {/* Focusable, so that the arrow keys can scroll it. */}
      <View tabIndex={0} style={styles.columns}>
        {COLUMNS.map((menus) => (
          <View key={menus[0]} style={styles.column}>
            {menus.map((menu) => (
              <ShortcutGroup key={menu} menu={menu} />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxxl, rowGap: spacing.lg },
  column: { flexGrow: 1, flexBasis: 200, gap: spacing.lg },
  group: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1, fontSize: 14 },
  key: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    textAlign: "center",
    borderRadius: radii.checkbox,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
