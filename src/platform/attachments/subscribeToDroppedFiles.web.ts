import type { FileDropListener, SourceFile } from "../../types/adapters/attachments";
import type { Unsubscribe } from "../../types/adapters/device";

function hasType(transfer: DataTransfer | null, type: string): boolean {
  return transfer?.types.includes(type) ?? false;
}

function toSourceFiles(transfer: DataTransfer | null): SourceFile[] {
  return Array.from(transfer?.files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  }));
}

/** Office apps put an image of copied text beside the text, and that paste is meant as text. */
function isFilePaste({ clipboardData }: ClipboardEvent): boolean {
  const isRichText = hasType(clipboardData, "text/plain") && hasType(clipboardData, "text/html");
  return hasType(clipboardData, "Files") && !isRichText;
}

export function subscribeToDroppedFiles({ onDragChange, onFiles }: FileDropListener): Unsubscribe {
  const subscription = new AbortController();
  // The capture phase runs before the note editor's own handlers.
  const options = { capture: true, signal: subscription.signal };
  // dragenter and dragleave fire for each element that the pointer crosses.
  let enteredElementCount = 0;

  function setEnteredElementCount(count: number): void {
    enteredElementCount = Math.max(count, 0);
    onDragChange(enteredElementCount > 0);
  }

  function consumeEvent(event: Event): void {
    event.preventDefault();
    event.stopPropagation();
  }

  function addDragListener(
    type: `drag${"enter" | "over" | "leave"}` | "drop",
    handle: (event: DragEvent) => void,
  ): void {
    const handleFileDrag = (event: DragEvent): void => {
      if (hasType(event.dataTransfer, "Files")) handle(event);
    };
    window.addEventListener(type, handleFileDrag, options);
  }

  function handlePaste(event: ClipboardEvent): void {
    if (!isFilePaste(event)) return;
    consumeEvent(event);
    onFiles(toSourceFiles(event.clipboardData));
  }

  addDragListener("dragenter", () => setEnteredElementCount(enteredElementCount + 1));
  addDragListener("dragleave", () => setEnteredElementCount(enteredElementCount - 1));
  addDragListener("dragover", consumeEvent);
  addDragListener("drop", (event) => {
    consumeEvent(event);
    setEnteredElementCount(0);
    onFiles(toSourceFiles(event.dataTransfer));
  });
  window.addEventListener("paste", handlePaste, options);
  return () => subscription.abort();
}
