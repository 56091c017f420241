import { type ReactElement, useState } from "react";

import { InviteDetails } from "./join/InviteDetails";
import { InviteLinkForm } from "./join/InviteLinkForm";
import { SharingUnavailable } from "./SharingUnavailable";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { QueryContent } from "../../components/states/QueryContent";
import { parseInvite } from "../../domain/sharing/invite";
import { useGetSharingSettingsQuery } from "../../hooks/sharing/useSharing";
import type { ScreenProps } from "../../types/navigation";

function JoinContent({ linkText, displayName }: { linkText: string; displayName: string }): ReactElement {
  const [text, setText] = useState(linkText);
  const invite = parseInvite(text);
  if (invite === null) return <InviteLinkForm text={text} onChangeText={setText} />;
  return <InviteDetails invite={invite} displayName={displayName} onClearInvite={() => setText("")} />;
}

export function JoinScreen({ route }: ScreenProps<"Join">): ReactElement {
  const settingsQuery = useGetSharingSettingsQuery();
  const linkText = route.params?.invite ?? "";
  return (
    <Screen>
      <ScreenHeader title="Join a list" />
      <ScreenScrollView>
        <QueryContent query={settingsQuery}>
          {({ isAvailable, displayName }) =>
            isAvailable ? (
              <JoinContent key={linkText} linkText={linkText} displayName={displayName} />
            ) : (
              <SharingUnavailable />
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
