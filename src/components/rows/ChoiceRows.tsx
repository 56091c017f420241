import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCardRowStyles } from "./useCardRowStyles";
import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { Card } from "../layout/Card";

export type Choice<Value> = { value: Value; label: string; leading: ReactElement; detail?: string };

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

/** A card of radio rows, with a check mark on the current value. */
export function ChoiceRows<Value>({ label, choices, value, onSelect }: Props<Value>): ReactElement {
  const rowStyles = useCardRowStyles();
  return (
    <Card role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          aria-checked={choice.value === value}
          onPress={() => onSelect(choice.value)}
          style={rowStyles.row}
          hoverStyle={rowStyles.hovered}
        >
          <View style={styles.leading}>{choice.leading}</View>
          <Text numberOfLines={2} style={styles.label}>
            {choice.label}
          </Text>
          {choice.value === value && <Icon name="checkmark" color="primary" />}
          {choice.detail !== undefined && (
            <Text variant="detail" color="textSecondary">
              {choice.detail}
            </Text>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  leading: { width: 20, alignItems: "center" },
  label: { flex: 1 },
});
