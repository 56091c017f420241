import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SharedFiles } from "./SharedFiles";
import { StarButton } from "../../components/base/StarButton";
import { Text } from "../../components/base/Text";
import { TitleInput } from "../../components/inputs/TitleInput";
import { ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { ShareDraft } from "../../domain/system/shareDraft";
import { editTaskSchedule } from "../../domain/tasks/taskSchedule";
import { findTextError, notesSchema, titleSchema } from "../../domain/text/textFields";
import { useLists } from "../../hooks/lists/useLists";
import { spacing } from "../../theme";
import { SaveButton } from "../common/SaveButton";
import { NotesInput } from "../task/NotesInput";
import { TaskProperties } from "../task/TaskProperties";

/** Longer notes scroll inside their field, so that the task's properties stay in sight. */
const MAX_NOTES_HEIGHT = 184;

type Props = {
  draft: ShareDraft;
  isSaving: boolean;
  onChange: (fields: Partial<ShareDraft>) => void;
  onSave: () => void;
};

export function ShareDraftForm({ draft, isSaving, onChange, onSave }: Props): ReactElement {
  const lists = useLists();
  const { today } = useDateFormatter();
  const titleError = findTextError(titleSchema, draft.title);
  const notesError = findTextError(notesSchema, draft.notes);
  const actions = (
    <>
      <StarButton
        name="this task"
        isStarred={draft.isFavorite}
        onPress={() => onChange({ isFavorite: !draft.isFavorite })}
      />
      <SaveButton isBusy={isSaving} disabled={titleError !== null || notesError !== null} onPress={onSave} />
    </>
  );
  return (
    <>
      <ScreenHeader actions={actions} />
      <ScreenScrollView>
        <View>
          <Text role="heading" variant="label" color="accent">
            New task
          </Text>
          <TitleInput
            label="Title"
            editable={!isSaving}
            value={draft.title}
            error={titleError}
            onChangeText={(title) => onChange({ title })}
            style={styles.title}
          />
          <NotesInput
            editable={!isSaving}
            value={draft.notes}
            error={notesError}
            onChangeText={(notes) => onChange({ notes })}
            style={styles.notes}
          />
        </View>
        <TaskProperties
          values={draft}
          lists={lists}
          onScheduleChange={(edit) => onChange(editTaskSchedule(draft, edit, today))}
          onPriorityChange={(priority) => onChange({ priority })}
          onListChange={(listId) => onChange({ listId })}
        />
        {draft.files.length > 0 && (
          <SharedFiles files={draft.files} onChange={(files) => onChange({ files })} />
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm },
  notes: { maxHeight: MAX_NOTES_HEIGHT },
});
