import type { Task } from "../../types/entities";

export function TaskQuestions(_props: { task: Task }): null {
  return null;
}
