import type { ReactElement } from "react";
import { View } from "react-native";

import { SharedFiles } from "./SharedFiles";
import { Button } from "../../components/base/Button";
import { StarButton } from "../../components/base/StarButton";
import { Text } from "../../components/base/Text";
import { FieldError } from "../../components/inputs/FieldError";
import { TextInput } from "../../components/inputs/TextInput";
import { ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { ShareDraft } from "../../domain/system/shareDraft";
import { editTaskSchedule } from "../../domain/tasks/taskSchedule";
import { findTextError, notesSchema, titleSchema } from "../../domain/textFields";
import { useLists } from "../../hooks/useLists";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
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
  const styles = useStyles();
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
      <Button
        label="Save"
        isBusy={isSaving}
        disabled={titleError !== null || notesError !== null}
        onPress={onSave}
        style={styles.saveButton}
      />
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
          <TextInput
            label="Title"
            placeholder="Title"
            variant="title"
            multiline
            scrollEnabled={false}
            maxFontSizeMultiplier={1.5}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            editable={!isSaving}
            value={draft.title}
            onChangeText={(title) => onChange({ title })}
            style={styles.title}
          />
          <FieldError message={titleError} />
          <TextInput
            label="Notes"
            placeholder="Add notes"
            multiline
            editable={!isSaving}
            value={draft.notes}
            onChangeText={(notes) => onChange({ notes })}
            style={styles.notes}
          />
          <FieldError message={notesError} />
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

const useStyles = createThemedStyles((colors) => ({
  saveButton: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  title: { paddingTop: spacing.sm },
  notes: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_NOTES_HEIGHT,
    paddingTop: spacing.sm,
    color: colors.textSecondary,
  },
}));
