import type { ReactElement } from "react";

import type { QuestionSummary } from "../../types/summaries";
import { IconBadge } from "../base/IconBadge";
import { useDateFormatter } from "../useDateFormatter";
import { ItemRow, type ItemRowProps } from "./ItemRow";
import type { RowDetail } from "./RowDetails";
import { RowPreview } from "./RowPreview";

type Props = Pick<ItemRowProps, "onPress" | "actions" | "titleContent" | "children"> & {
  question: QuestionSummary;
  showsList?: boolean;
};

export function QuestionRow({ question, showsList = true, children, ...rowProps }: Props): ReactElement {
  const formatter = useDateFormatter();
  const { text, status, dueDate, taskTitle, listName, listColor } = question;
  const details: (RowDetail | false)[] = [
    status === "open" &&
      dueDate !== null && {
        text: formatter.formatRelativeDay(dueDate),
        icon: "calendar-outline",
        color: "primary",
      },
    taskTitle !== null && { text: taskTitle, icon: "checkbox-outline" },
    showsList && { text: listName, dotColor: listColor },
  ];
  return (
    <ItemRow
      {...rowProps}
      entity={{ entityType: "question", entityId: question.id }}
      title={text}
      details={details.filter((detail) => detail !== false)}
      leading={<IconBadge icon="help-circle-outline" color="violet" />}
    >
      {children ?? (status === "answered" && <RowPreview text={question.answer ?? ""} />)}
    </ItemRow>
  );
}
