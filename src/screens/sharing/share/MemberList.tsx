import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "../../../components/base/Avatar";
import { IconButton } from "../../../components/base/IconButton";
import { Text } from "../../../components/base/Text";
import { Card } from "../../../components/layout/Card";
import { ConfirmSheet } from "../../../components/overlays/ConfirmSheet";
import type { Member, Membership } from "../../../domain/sharing/protocol";
import { isShareOwner } from "../../../domain/sharing/shareSummary";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";
import { sizes, spacing } from "../../../theme";

type RowProps = { member: Member; isSelf: boolean; onRemove: (() => void) | null };

function MemberRow({ member: { displayName, isOwner }, isSelf, onRemove }: RowProps): ReactElement {
  const roles = [isSelf && "You", isOwner && "Owner"].filter(Boolean).join(" · ");
  return (
    <View style={styles.row}>
      <Avatar name={displayName} size={34} />
      <View style={styles.texts}>
        <Text>{displayName}</Text>
        {roles !== "" && (
          <Text variant="detail" color="textSecondary">
            {roles}
          </Text>
        )}
      </View>
      {onRemove && (
        <IconButton
          label={`Remove ${displayName}`}
          icon="person-remove-outline"
          variant="plain"
          onPress={onRemove}
        />
      )}
    </View>
  );
}

export function MemberList({ membership }: { membership: Membership }): ReactElement {
  const { sharedId, memberId, members } = membership;
  const runAction = useRunShareAction();
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  function removeMember({ id, displayName }: Member): void {
    void runAction((actions) => actions.removeMember(sharedId, id), `Removed ${displayName}`);
  }

  return (
    <>
      <Card>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isSelf={member.id === memberId}
            onRemove={isShareOwner(membership) && !member.isOwner ? () => setMemberToRemove(member) : null}
          />
        ))}
      </Card>
      {memberToRemove && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${memberToRemove.displayName}?`}
          message="They keep what is on the list now and get no more changes. The invite link is replaced, so they can’t use it again."
          confirmLabel="Remove"
          onConfirm={() => removeMember(memberToRemove)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
