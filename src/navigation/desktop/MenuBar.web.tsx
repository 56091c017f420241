import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { type CommandContext, COMMANDS, MENU_NAMES, type MenuName } from "./commands";
import { IS_APPLE_DEVICE } from "./elements.web";
import { formatShortcut } from "./shortcuts";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { MenuItem } from "../../components/menus/MenuItem";
import { Popover } from "../../components/menus/Popover";
import { createThemedStyles, spacing } from "../../theme";

const MENU_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

type OpenMenu = { name: MenuName; anchor: DOMRect; context: CommandContext };

export function MenuBar({ getContext }: { getContext: () => CommandContext }): ReactElement {
  const styles = useStyles();
  const titlesRef = useRef<Partial<Record<MenuName, View | null>>>({});
  const [openMenu, setOpenMenu] = useState<OpenMenu | null>(null);

  function showMenu(name: MenuName, context: CommandContext): void {
    const anchor = titlesRef.current[name]?.getBoundingClientRect();
    if (anchor) setOpenMenu({ name, anchor, context });
  }

  // An open menu covers the bar, so the pointer and the arrow keys are followed on the window.
  useEffect(() => {
    if (openMenu === null) return;
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    const switchMenu = (name: MenuName | undefined): void => {
      if (name !== undefined && name !== openMenu.name) showMenu(name, openMenu.context);
    };
    const handleKeyDown = ({ key }: KeyboardEvent): void =>
      switchMenu(
        MENU_NAMES.at((MENU_NAMES.indexOf(openMenu.name) + (MENU_STEPS[key] ?? 0)) % MENU_NAMES.length),
      );
    const handlePointerMove = ({ x, y }: PointerEvent): void =>
      switchMenu(
        MENU_NAMES.find((name) => {
          const frame = titlesRef.current[name]?.getBoundingClientRect();
          return frame && x >= frame.left && x < frame.right && y < frame.bottom;
        }),
      );
    window.addEventListener("keydown", handleKeyDown, options);
    window.addEventListener("pointermove", handlePointerMove, options);
    return () => controller.abort();
  }, [openMenu]);

  function renderItems({ name, context }: OpenMenu): ReactElement[] {
    return COMMANDS.filter((command) => command.menu === name).map(({ label, icon, shortcut, getAction }) => {
      const action = getAction(context);
      return (
        <MenuItem
          key={label}
          label={label}
          icon={icon}
          shortcutText={shortcut && formatShortcut(shortcut, IS_APPLE_DEVICE)}
          disabled={action === null}
          onPress={() => {
            setOpenMenu(null);
            // Closing the menu returns focus to the bar, and the action may then move it.
            if (action) setTimeout(action);
          }}
        />
      );
    });
  }

  return (
    <View style={styles.bar}>
      <Text variant="heading" style={styles.appName}>
        Offhand
      </Text>
      <View role="menubar" style={styles.titles}>
        {MENU_NAMES.map((name) => (
          <Touchable
            key={name}
            ref={(title) => void (titlesRef.current[name] = title)}
            role="menuitem"
            label={name}
            aria-haspopup="menu"
            aria-expanded={name === openMenu?.name}
            onPress={() => showMenu(name, getContext())}
            style={[styles.title, name === openMenu?.name && styles.highlighted]}
            hoverStyle={styles.highlighted}
          >
            <Text variant="detail">{name}</Text>
          </Touchable>
        ))}
      </View>
      {openMenu && (
        <Popover
          key={openMenu.name}
          label={openMenu.name}
          anchor={openMenu.anchor}
          onClose={() => setOpenMenu(null)}
        >
          {renderItems(openMenu)}
        </Popover>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    userSelect: "none",
  },
  appName: { paddingTop: spacing.xs, fontSize: 18 },
  titles: { flexDirection: "row" },
  title: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: spacing.sm },
  highlighted: { backgroundColor: colors.surfaceVariant },
}));
