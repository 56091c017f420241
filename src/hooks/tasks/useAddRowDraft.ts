import { useRef, useState } from "react";

import { findTextError, type TextSchema } from "../../domain/text/textFields";

type AddRowDraft = {
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/**
 * Holds the text of an AddRow outside the row, which a virtualized list can unmount.
 * `save` resolves to whether it saved. Text that is invalid or was not saved stays in the input.
 */
export function useAddRowDraft(schema: TextSchema, save: (text: string) => Promise<boolean>): AddRowDraft {
  const [text, setText] = useState("");
  const [hasSubmitError, setHasSubmitError] = useState(false);
  // A second Return can arrive before the render that clears the input.
  const unsubmittedTextRef = useRef("");

  function changeText(nextText: string): void {
    unsubmittedTextRef.current = nextText;
    setText(nextText);
    setHasSubmitError(false);
  }

  async function submit(): Promise<void> {
    const submittedText = unsubmittedTextRef.current;
    if (findTextError(schema, submittedText) !== null) return setHasSubmitError(true);
    changeText("");
    if (!(await save(submittedText))) changeText(`${submittedText} ${unsubmittedTextRef.current}`.trim());
  }

  return {
    text,
    error: hasSubmitError ? findTextError(schema, text) : null,
    onChangeText: changeText,
    onSubmit: () => void submit(),
  };
}
