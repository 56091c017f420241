import type { ReactElement } from "react";

import { ItemRow, type ItemRowProps } from "./ItemRow";
import type { RowDetail } from "./RowDetails";
import { RowPreview } from "./RowPreview";
import { getLocalDate } from "../../domain/calendarDates";
import { formatCount } from "../../domain/text/formatCount";
import type { NotePreview } from "../../types/notes";
import { IconBadge } from "../base/IconBadge";
import { useDateFormatter } from "../useDateFormatter";

type Props = Pick<ItemRowProps, "onPress" | "actions" | "titleContent" | "children"> & { note: NotePreview };

/** `children` replace the preview. */
export function NoteRow({ note, children, ...rowProps }: Props): ReactElement {
  const { formatRelativeDay } = useDateFormatter();
  const { title, text, updatedAt, checkCount, checkedCount, attachmentCount } = note;
  const details: (RowDetail | false)[] = [
    { text: formatRelativeDay(getLocalDate(new Date(updatedAt))), color: "accent" },
    checkCount > 0 && {
      text: `${checkedCount} of ${checkCount}`,
      label: `${checkedCount} of ${checkCount} ticked`,
      icon: "checkbox-outline",
    },
    attachmentCount > 0 && {
      text: String(attachmentCount),
      label: formatCount(attachmentCount, "attachment"),
      icon: "attach",
    },
  ];
  return (
    <ItemRow
      {...rowProps}
      entity={{ entityType: "note", entityId: note.id }}
      title={title}
      details={details.filter((detail) => detail !== false)}
      leading={<IconBadge icon="document-text-outline" color="gold" />}
    >
      {children ?? <RowPreview text={text} />}
    </ItemRow>
  );
}
