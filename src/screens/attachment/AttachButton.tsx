export function AttachButton(_props: {
  ownerType: "task" | "note";
  ownerId: string;
  variant?: "outlined" | "plain";
}): null {
  return null;
}
