import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "../../components/base/Button";
import { Card } from "../../components/layout/Card";
import { InfoRow } from "../../components/rows/InfoRow";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { formatCount } from "../../domain/text/formatCount";
import type { ImportResult } from "../../types/calendar";

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const navigation = useNavigation();
  const { importedCount, completedCount, duplicateCount } = result;
  const rows = [
    { icon: "list-outline", label: "New lists", count: result.newListCount },
    { icon: "checkmark-circle-outline", label: "Skipped: completed", count: completedCount },
    { icon: "copy-outline", label: "Skipped: already here", count: duplicateCount },
    {
      icon: "repeat",
      label: "Imported without their repeat",
      detail: "Offhand has no repeat that matches.",
      count: result.droppedRepeatCount,
    },
    {
      icon: "cut-outline",
      label: "Imported with shorter notes",
      detail: "The full text is still in Reminders.",
      count: result.shortenedCount,
    },
  ] as const;
  const shownRows = rows.filter(({ count }) => count > 0);
  return (
    <>
      <EmptyMessage
        illustration="capture"
        title={
          importedCount > 0 ? `${formatCount(importedCount, "reminder")} imported` : "Nothing new to import"
        }
        message={`${formatCount(completedCount + duplicateCount, "reminder")} skipped.\nNothing changed in Reminders.`}
      />
      {shownRows.length > 0 && (
        <Card>
          {shownRows.map(({ count, ...row }) => (
            <InfoRow key={row.label} {...row} value={count.toLocaleString()} />
          ))}
        </Card>
      )}
      <Button
        label="See my lists"
        onPress={() => navigation.navigate("Tabs", { screen: "Lists" }, { pop: true })}
      />
    </>
  );
}
