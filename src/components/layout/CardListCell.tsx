import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

import { RowDivider } from "./Card";
import type { CardListItem } from "./cardListItems";
import { TRANSITION_DURATION_MS } from "./useItemTransitions";
import { createThemedStyles, radii, spacing } from "../../theme";

type Props = Pick<CardListItem, "element" | "phase" | "isRow"> & {
  startsSection: boolean;
  startsCard: boolean;
  endsCard: boolean;
};

/** A screen creates every row's element again when one row changes, so elements are compared by their props. */
function arePropsEqual(
  { element, ...layout }: Props,
  { element: nextElement, ...nextLayout }: Props,
): boolean {
  return (
    element.type === nextElement.type &&
    element.key === nextElement.key &&
    shallowEqual(element.props, nextElement.props) &&
    shallowEqual(layout, nextLayout)
  );
}

/** A header, or a row with its part of the card's border. */
export const CardListCell = memo(function CardListCell(props: Props): ReactElement {
  const { element, phase, isRow, startsSection, startsCard, endsCard } = props;
  const styles = useStyles();
  return (
    <View
      style={[
        startsSection && styles.sectionStart,
        isRow && styles.row,
        startsCard && styles.cardStart,
        endsCard && styles.cardEnd,
      ]}
    >
      {isRow && !startsCard && <RowDivider />}
      <Animated.View aria-hidden={phase === "leaving"} style={motionStyles[phase]}>
        {element}
      </Animated.View>
    </View>
  );
}, arePropsEqual);

const motionStyles = css.create({
  entering: { animationName: { from: { opacity: 0 } }, animationDuration: TRANSITION_DURATION_MS },
  present: {},
  leaving: {
    pointerEvents: "none",
    animationName: { to: { opacity: 0 } },
    animationDuration: TRANSITION_DURATION_MS,
    // Starts slowly, so that the check mark is visible before the row fades out.
    animationTimingFunction: "ease-in",
    animationFillMode: "forwards",
  },
});

const useStyles = createThemedStyles((colors) => ({
  sectionStart: { marginTop: spacing.md },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  cardStart: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // FlashList ignores a height change of one point, so the border must not add to the row's height.
  cardEnd: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
