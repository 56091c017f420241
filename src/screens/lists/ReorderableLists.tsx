import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Icon } from "../../components/base/Icon";
import { IconBadge } from "../../components/base/IconBadge";
import { Text } from "../../components/base/Text";
import { getListIcon } from "../../components/entityIcons";
import { useScreenScrollStyles } from "../../components/layout/Screen";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { useFeedback } from "../../hooks/useFeedback";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import type { List } from "../../types/entities";

/** Returns the steps that `list` can take within `siblings`: the alternative to dragging. */
export function createMoveActions(
  list: List,
  siblings: List[],
  onReorder: (lists: List[]) => void,
): MenuAction[] {
  const index = siblings.indexOf(list);

  function moveTo(targetIndex: number): void {
    const reordered = siblings.filter((sibling) => sibling !== list);
    reordered.splice(targetIndex, 0, list);
    onReorder(reordered);
  }

  const moveUp: MenuAction = { label: "Move up", icon: "arrow-up", onPress: () => moveTo(index - 1) };
  const moveDown: MenuAction = { label: "Move down", icon: "arrow-down", onPress: () => moveTo(index + 1) };
  return [...(index > 0 ? [moveUp] : []), ...(index >= 0 && index < siblings.length - 1 ? [moveDown] : [])];
}

function ReorderableRow({ list, actions }: { list: List; actions: MenuAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconBadge icon={getListIcon(list)} color={list.color} />
      <Text numberOfLines={2} style={styles.name}>
        {list.name}
      </Text>
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={`Reorder ${list.name}`}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          style={styles.handle}
        >
          <Icon name="reorder-two" size={24} color="textSecondary" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

type Props = { lists: List[]; onReorder: (lists: List[]) => void };

/** The body of the Lists and Projects pages while they are reordered. */
export function ReorderableLists({ lists, onReorder }: Props): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { playHaptic } = useFeedback();
  return (
    <Animated.ScrollView ref={scrollViewRef} {...useScreenScrollStyles()}>
      <Text variant="detail" color="textSecondary" style={styles.hint}>
        Drag the handles to change the order.
      </Text>
      <Sortable.Grid
        customHandle
        data={lists}
        keyExtractor={(list) => list.id}
        renderItem={({ item }) => (
          <ReorderableRow list={item} actions={createMoveActions(item, lists, onReorder)} />
        )}
        rowGap={spacing.sm}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        dragActivationFailOffset={sizes.row}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onDragStart={() => playHaptic("hold")}
        onDragEnd={({ data }) => {
          playHaptic("drop");
          onReorder(data);
        }}
      />
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: { paddingHorizontal: 2, paddingBottom: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
  handle: { width: sizes.row, height: sizes.row, alignItems: "center", justifyContent: "center" },
}));
