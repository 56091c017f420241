import type { ReactElement } from "react";

import { RowDetails } from "../../components/rows/RowDetails";
import { describeSharing } from "../../domain/sharing/shareSummary";
import { useShareSummary } from "../../hooks/sharing/useSharing";
import type { List } from "../../types/entities";

export function SharedWithLabel({ list }: { list: List }): ReactElement | null {
  const summary = useShareSummary(list.id);
  if (summary === null) return null;
  const icon = summary.status === "revoked" ? "unlink-outline" : "people-outline";
  return <RowDetails details={[{ icon, text: describeSharing(summary) }]} />;
}
