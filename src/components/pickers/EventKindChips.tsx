import type { ReactElement } from "react";

import { EVENT_KIND_LABELS } from "../../domain/events/occurrences";
import type { EventKind } from "../../types/entities";
import { Chip, ChipGroup } from "../base/Chip";
import { EVENT_KIND_BADGES } from "../entityIcons";

const EVENT_KINDS = Object.keys(EVENT_KIND_LABELS) as EventKind[];

type Props = { value: EventKind; onChange: (kind: EventKind) => void };

export function EventKindChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipGroup role="radiogroup" aria-label="Kind of event">
      {EVENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          text={kind === "other" ? "Other" : EVENT_KIND_LABELS[kind]}
          icon={EVENT_KIND_BADGES[kind].icon}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}
