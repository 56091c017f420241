import { type ReactElement, useState } from "react";

import { Button } from "../../components/base/Button";
import { Section } from "../../components/layout/Section";
import { ProgressCard } from "../../components/states/ProgressCard";
import { formatCount } from "../../domain/text/formatCount";
import type { ImportProgress } from "../../hooks/calendar/useReminderImport";
import type { ReminderListSummary } from "../../types/calendar";
import { CalendarChecklist } from "../calendarSettings/CalendarChecklist";

type Props = {
  lists: ReminderListSummary[];
  progress: ImportProgress | null;
  onImport: (lists: ReminderListSummary[]) => void;
};

export function ReminderListPicker({ lists, progress, onImport }: Props): ReactElement {
  const allIds = lists.map(({ id }) => id);
  const [selectedIds, setSelectedIds] = useState(allIds);
  const selectedLists = lists.filter(({ id }) => selectedIds.includes(id));
  const areAllSelected = selectedLists.length === lists.length;
  return (
    <>
      <Section
        title="Choose lists"
        trailing={
          <Button
            variant="link"
            label={areAllSelected ? "Select none" : "Select all"}
            disabled={progress !== null}
            onPress={() => setSelectedIds(areAllSelected ? [] : allIds)}
          />
        }
        footnote="Notes, due dates and repeats come along. Completed reminders and ones that are already here are skipped."
      >
        <CalendarChecklist
          calendars={lists}
          selectedIds={selectedIds}
          getDetail={({ openCount }) => formatCount(openCount, "open reminder")}
          disabled={progress !== null}
          onChange={setSelectedIds}
        />
      </Section>
      {progress === null ? (
        <Button
          label={selectedLists.length > 0 ? `Import ${formatCount(selectedLists.length, "list")}` : "Import"}
          disabled={selectedLists.length === 0}
          onPress={() => onImport(selectedLists)}
        />
      ) : (
        <ProgressCard
          label="Importing…"
          percent={Math.round((100 * progress.finishedCount) / progress.listCount)}
        />
      )}
    </>
  );
}
