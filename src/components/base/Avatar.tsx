import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { getTint, radii, useTheme } from "../../theme";
import type { ListColor } from "../../types/entities";

const AVATAR_COLORS: ListColor[] = ["teal", "gold", "rose", "blue", "violet", "green"];

/** The same name always gets the same color. */
export function getNameColor(name: string): ListColor {
  const checksum = [...name].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? "slate";
}

type Props = { name: string; size?: number };

export function Avatar({ name, size = 38 }: Props): ReactElement {
  const { listColors } = useTheme();
  const backgroundColor = getTint(listColors[getNameColor(name)]);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="button"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
