import { type ReactElement, useState } from "react";

import { Button } from "../../../components/base/Button";
import { TextField } from "../../../components/inputs/TextField";
import { useTextTransfer } from "../../../hooks/sharing/useTextTransfer";
import { SharingIntro } from "../SharingIntro";

const NOT_AN_INVITE = "That isn’t a whole invite link. Copy it again, from start to end.";

type Props = { text: string; onChangeText: (text: string) => void };

/** Shown until `text` contains an invite. */
export function InviteLinkForm({ text, onChangeText }: Props): ReactElement {
  const { pasteText } = useTextTransfer();
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  function handlePaste(pastedText: string): void {
    setIsClipboardEmpty(pastedText.trim() === "");
    onChangeText(pastedText);
  }

  function getError(): string | null {
    if (text.trim() !== "") return NOT_AN_INVITE;
    return isClipboardEmpty ? "Nothing is copied yet. Copy the link you were sent." : null;
  }

  return (
    <>
      <SharingIntro
        title="Got an invite?"
        message="Paste the link you were sent. The whole message works too."
      />
      <TextField
        label="Invite link"
        placeholder="https://…"
        value={text}
        error={getError()}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
      />
      <Button label="Paste link" icon="clipboard-outline" onPress={() => pasteText(handlePaste)} />
    </>
  );
}
