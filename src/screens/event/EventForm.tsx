import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "../../components/base/Chip";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { TextField } from "../../components/inputs/TextField";
import { TitleInput } from "../../components/inputs/TitleInput";
import { Card } from "../../components/layout/Card";
import { ChoiceSheet } from "../../components/overlays/ChoiceSheet";
import { createListChoices } from "../../components/pickers/choices";
import { EventKindChips } from "../../components/pickers/EventKindChips";
import { EventScheduleFields } from "../../components/pickers/EventScheduleFields";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { type EventFields, usePersonSuggestions } from "../../hooks/events/useEventEditor";
import { useLists } from "../../hooks/lists/useLists";
import { spacing } from "../../theme";

const NO_LIST_CHOICE = { value: null, label: "None", leading: <Icon name="remove" color="textSecondary" /> };

type TextControl = {
  inputProps: {
    value: string;
    onChangeText: (text: string) => void;
    onBlur?: () => void;
    autoFocus?: boolean;
  };
  error: string | null;
};

export type EventDetails = Pick<EventFields, "kind" | "schedule" | "listId">;

function PersonField({ inputProps, error }: TextControl): ReactElement {
  const suggestions = usePersonSuggestions(inputProps.value);

  function selectName(name: string): void {
    inputProps.onChangeText(name);
    inputProps.onBlur?.();
  }

  return (
    <View style={styles.person}>
      <TextField
        label="Person"
        placeholder="Who is it about?"
        autoCapitalize="words"
        enterKeyHint="done"
        {...inputProps}
        error={error}
      />
      <ChipGroup>
        {suggestions.map((name) => (
          <Chip key={name} text={name} icon="person-outline" onPress={() => selectName(name)} />
        ))}
      </ChipGroup>
    </View>
  );
}

type ListFieldProps = { listId: string | null; onChange: (listId: string | null) => void };

function ListField({ listId, onChange }: ListFieldProps): ReactElement {
  const lists = useLists();
  const [isOpen, setIsOpen] = useState(false);
  const list = lists.find(({ id }) => id === listId);
  return (
    <>
      <Card>
        <PropertyRow
          icon="albums-outline"
          label="List"
          value={list?.name ?? NO_LIST_CHOICE.label}
          valueColor={list ? "primary" : "textSecondary"}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <ChoiceSheet<string | null>
          title="List"
          choices={[NO_LIST_CHOICE, ...createListChoices(lists)]}
          value={listId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type Props = {
  title: TextControl;
  person: TextControl;
  details: EventDetails;
  onChange: (details: Partial<EventDetails>) => void;
};

/** The fields of a new or stored event, for a ScreenScrollView. */
export function EventForm({ title, person, details, onChange }: Props): ReactElement {
  return (
    <>
      <TitleInput label="Event title" {...title.inputProps} error={title.error} />
      <EventKindChips value={details.kind} onChange={(kind) => onChange({ kind })} />
      <PersonField {...person} />
      <EventScheduleFields schedule={details.schedule} onChange={(schedule) => onChange({ schedule })} />
      {details.kind === "birthday" && (
        <Text variant="detail" color="textSecondary" style={styles.footnote}>
          A birthday comes back every year.
        </Text>
      )}
      <ListField listId={details.listId} onChange={(listId) => onChange({ listId })} />
    </>
  );
}

const styles = StyleSheet.create({
  person: { paddingTop: spacing.xs },
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
