import type { List } from "../../types/entities";

export function ShareStatus(_props: { list: List }): null {
  return null;
}
