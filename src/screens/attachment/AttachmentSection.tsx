export function AttachmentSection(_props: { ownerType: "task" | "note"; ownerId: string }): null {
  return null;
}
