import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "../../components/base/Avatar";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { describeSyncStatus } from "../../domain/sharing/shareSummary";
import { joinWords } from "../../domain/text/joinWords";
import { useShareSummary } from "../../hooks/sharing/useSharing";
import { sizes, spacing } from "../../theme";
import type { List } from "../../types/entities";

const MAX_AVATARS = 4;
const AVATAR_SIZE = 26;

/** The members and sync status under a shared list's title. It opens the Share screen. */
export function ShareStatus({ list }: { list: List }): ReactElement | null {
  const navigation = useNavigation();
  const summary = useShareSummary(list.id);
  if (summary === null) return null;

  const isRevoked = summary.status === "revoked";
  const members = isRevoked ? [] : summary.membership.members;
  const names = joinWords(members.map(({ displayName }) => displayName));
  const statusText = describeSyncStatus(summary);
  const color = isRevoked || summary.rejectedTitles.length > 0 ? "accent" : "textSecondary";
  return (
    <Touchable
      label={isRevoked ? statusText : `${statusText}, shared by ${names}`}
      onPress={() => navigation.navigate("Share", { listId: list.id })}
      style={styles.status}
    >
      {isRevoked ? (
        <Icon name="unlink-outline" size={16} color={color} />
      ) : (
        <View style={styles.avatars}>
          {members.slice(0, MAX_AVATARS).map(({ id, displayName }) => (
            <Avatar key={id} name={displayName} size={AVATAR_SIZE} />
          ))}
          {members.length > MAX_AVATARS && (
            <Text variant="detailMedium">+{members.length - MAX_AVATARS}</Text>
          )}
        </View>
      )}
      <Text variant="detail" color={color} style={styles.text}>
        {statusText}
      </Text>
      {color === "accent" && <Icon name="chevron-forward" size={13} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.sm,
  },
  avatars: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
