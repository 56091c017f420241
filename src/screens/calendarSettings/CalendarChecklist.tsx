import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { Card } from "../../components/layout/Card";
import { useCardRowStyles } from "../../components/rows/useCardRowStyles";
import { createThemedStyles, radii, spacing } from "../../theme";
import type { DeviceCalendar } from "../../types/adapters/calendar";

type Props<Calendar> = {
  calendars: Calendar[];
  selectedIds: string[];
  getDetail: (calendar: Calendar) => string;
  disabled?: boolean;
  onChange: (selectedIds: string[]) => void;
};

/** Chooses among the device's calendars or reminder lists. */
export function CalendarChecklist<Calendar extends DeviceCalendar>(props: Props<Calendar>): ReactElement {
  const { calendars, selectedIds, getDetail, disabled, onChange } = props;
  const styles = useStyles();
  const rowStyles = useCardRowStyles();
  return (
    <Card>
      {calendars.map((calendar) => {
        const isSelected = selectedIds.includes(calendar.id);
        const otherIds = selectedIds.filter((id) => id !== calendar.id);
        return (
          <Touchable
            key={calendar.id}
            role="checkbox"
            label={`${calendar.name}, ${getDetail(calendar)}`}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, calendar.id])}
            style={rowStyles.row}
            hoverStyle={rowStyles.hovered}
          >
            <View style={[styles.dot, calendar.color !== null && { backgroundColor: calendar.color }]} />
            <View style={styles.texts}>
              <Text numberOfLines={2}>{calendar.name}</Text>
              <Text variant="detail" color="textSecondary" numberOfLines={1}>
                {getDetail(calendar)}
              </Text>
            </View>
            <View style={[styles.box, isSelected && styles.checkedBox]}>
              {isSelected && <Icon name="checkmark" size={16} color="surface" />}
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 12,
    height: 12,
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  texts: { flex: 1, gap: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.checkbox,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
