import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/base/Banner";
import { Button } from "../../../components/base/Button";
import { Icon } from "../../../components/base/Icon";
import { Text } from "../../../components/base/Text";
import { Card } from "../../../components/layout/Card";
import { ConfirmSheet } from "../../../components/overlays/ConfirmSheet";
import { useDateFormatter } from "../../../components/useDateFormatter";
import { getLocalDate } from "../../../domain/calendarDates";
import { INVITE_LIFETIME_DAYS } from "../../../domain/sharing/limits";
import type { ShareSummary } from "../../../domain/sharing/shareSummary";
import { useRunShareAction } from "../../../hooks/sharing/useRunShareAction";
import { useTextTransfer } from "../../../hooks/sharing/useTextTransfer";
import { createThemedStyles, radii, spacing } from "../../../theme";

type Props = { summary: ShareSummary; listName: string };

/** Draws nothing for a member, who has no invite. */
export function InviteCard({ summary: { membership, inviteLink }, listName }: Props): ReactElement | null {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const { copyText, sendText } = useTextTransfer();
  const runAction = useRunShareAction();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { invite, sharedId } = membership;
  if (!invite || !inviteLink) return null;

  const resetInvite = (): void =>
    void runAction((actions) => actions.resetInvite(sharedId), "New link ready");

  if (invite.isExpired) {
    return (
      <Banner
        icon="time-outline"
        title="The invite has expired"
        message={`A link works for ${INVITE_LIFETIME_DAYS} days. Everyone who joined is still here.`}
        action={{ label: "Make a new link", onPress: resetInvite }}
      />
    );
  }

  return (
    <Card variant="padded" style={styles.card}>
      <Text variant="label" color="accent">
        Invite link
      </Text>
      <View style={styles.link}>
        <Icon name="link-outline" size={18} color="primary" />
        <Text selectable color="primary" numberOfLines={1} style={styles.linkText}>
          {inviteLink}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary">
        Anyone with it can join until {formatDate(getLocalDate(new Date(invite.expiresAt)))}.
      </Text>
      {sendText && (
        <Button
          label="Send invite"
          icon="share-outline"
          onPress={() => sendText(`Join “${listName}” on Offhand: ${inviteLink}`)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Copy link"
          variant={sendText ? "secondary" : "primary"}
          style={styles.button}
          onPress={() => copyText(inviteLink, "Link copied")}
        />
        <Button
          label="New link"
          variant="secondary"
          style={styles.button}
          onPress={() => setIsConfirmingReset(true)}
        />
      </View>
      {isConfirmingReset && (
        <ConfirmSheet
          title="Make a new link?"
          message="The current link will stop working. Everyone who has joined stays."
          confirmLabel="Make a new link"
          onConfirm={resetInvite}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  linkText: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
}));
