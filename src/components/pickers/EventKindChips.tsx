import type { ReactElement } from "react";
import { View } from "react-native";

import { EVENT_KIND_LABELS } from "../../domain/events/occurrences";
import { createThemedStyles, radii, spacing, useHasLargeText } from "../../theme";
import type { EventKind } from "../../types/entities";
import { IconBadge } from "../base/IconBadge";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { EVENT_KIND_BADGES } from "../entityIcons";

const EVENT_KINDS = Object.keys(EVENT_KIND_LABELS) as EventKind[];

type Props = { value: EventKind; onChange: (kind: EventKind) => void };

/** One row of tiles, or two with large text. */
export function EventKindChips({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label="Kind of event" style={styles.group}>
      {EVENT_KINDS.map((kind) => {
        const label = kind === "other" ? "Other" : EVENT_KIND_LABELS[kind];
        return (
          <Touchable
            key={kind}
            role="radio"
            label={label}
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[styles.tile, hasLargeText && styles.halfWidth, kind === value && styles.selected]}
          >
            <IconBadge {...EVENT_KIND_BADGES[kind]} />
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              variant="detailMedium"
              color={kind === value ? "primary" : "textSecondary"}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: "22%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: "45%" },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
