import type { List } from "../../types/entities";

export function SharedWithLabel(_props: { list: List }): null {
  return null;
}
