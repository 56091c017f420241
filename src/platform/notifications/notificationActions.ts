/** The buttons of a task's reminder. */
export const TASK_ACTIONS = [
  { action: "complete", title: "Done" },
  { action: "snooze", title: "Remind me in 1 hour" },
] as const;
