import type { ReactElement } from "react";
import { View } from "react-native";

import { NotesInput } from "./NotesInput";
import { Checkbox } from "../../components/base/Checkbox";
import { TitleInput } from "../../components/inputs/TitleInput";
import { notesSchema, titleSchema } from "../../domain/text/textFields";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useTaskEditor } from "../../hooks/tasks/useTaskEditor";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import { createThemedStyles, sizes, spacing } from "../../theme";
import type { TaskSummary } from "../../types/summaries";

const CHECKBOX_SIZE = 26;

/** A task's checkbox, title and notes, saved as they are typed. */
export function TaskTexts({ task }: { task: TaskSummary }): ReactElement {
  const styles = useStyles();
  const { toggleTask } = useTaskActions();
  const { updateFields } = useTaskEditor(task.id);
  const title = useAutosavedText(task.title, titleSchema, (text) => updateFields({ title: text }));
  const notes = useAutosavedText(task.notes, notesSchema, (text) => updateFields({ notes: text }));
  const isDone = task.status === "done";
  return (
    <View style={styles.row}>
      <Checkbox label="Completed" size={CHECKBOX_SIZE} isChecked={isDone} onToggle={() => toggleTask(task)} />
      <View style={styles.texts}>
        <TitleInput
          label="Title"
          {...title.inputProps}
          error={title.error}
          style={[styles.title, isDone && styles.doneTitle]}
        />
        <NotesInput {...notes.inputProps} error={notes.error} scrollEnabled={false} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The box, not its larger touch target, lines up with the screen's margin.
  row: { flexDirection: "row", gap: spacing.xs, marginLeft: (CHECKBOX_SIZE - sizes.touchTarget) / 2 },
  texts: { flex: 1 },
  title: { paddingTop: spacing.sm },
  doneTitle: { color: colors.textSecondary, textDecorationLine: "line-through" },
}));
