import { addDays, getLocalDate } from "../../src/domain/calendarDates";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createEntityChange, type NewEntityFields } from "../../src/domain/newEntities";
import type { Change } from "../../src/types/changes";
import type { EntityType, NoteBlock } from "../../src/types/entities";

const DAY_MS = 86_400_000;

function createBlock(type: NoteBlock["type"], text: string, overrides: Partial<NoteBlock> = {}): NoteBlock {
  return { type, text, boldRanges: [], checked: false, ...overrides };
}

/** A household in the middle of a move, dated relative to `now`. */
export function createSampleHousehold(now: Date, createId: () => string): Change[] {
  const changes: Change[] = [];
  const getDay = (offset: number): string => addDays(getLocalDate(now), offset);
  const getInstant = (offset: number): string => new Date(now.getTime() + offset * DAY_MS).toISOString();

  function add<Type extends EntityType>(entityType: Type, fields: NewEntityFields<Type>): string {
    const id = createId();
    changes.push(createEntityChange(entityType, id, fields, now));
    return id;
  }

  function addTasks(
    listId: string,
    openTitles: string[],
    doneTitles: string[] = [],
    parentTaskId: string | null = null,
  ): void {
    doneTitles.forEach((title) =>
      add("task", { listId, parentTaskId, title, status: "done", completedAt: getInstant(-9) }),
    );
    openTitles.forEach((title) => add("task", { listId, parentTaskId, title }));
  }

  const groceries = add("list", { name: "Groceries", color: "green", isFavorite: true, sortIndex: 0 });
  const family = add("list", { name: "Family", color: "rose", sortIndex: 1 });
  const home = add("list", { name: "Home", color: "teal", sortIndex: 2 });
  const move = add("list", { name: "Move", kind: "project", color: "blue", isFavorite: true, sortIndex: 3 });
  const lisbon = add("list", { name: "Summer in Lisbon", kind: "project", color: "gold", sortIndex: 4 });

  add("task", { title: "Return library books", dueDate: getDay(1) });
  add("task", { title: "Find a piano tuner", isFavorite: true });

  addTasks(groceries, [
    "Eggs",
    "Sourdough",
    "Lemons",
    "Coffee beans",
    "Parmesan",
    "Dishwasher tablets",
    "Basil",
  ]);
  add("task", {
    listId: groceries,
    title: "Buy oat milk",
    dueDate: getDay(0),
    status: "done",
    completedAt: getInstant(0),
  });

  add("task", { listId: family, title: "Call the dentist", dueDate: getDay(0), dueTime: "15:00" });
  add("task", {
    listId: family,
    title: "Pick up the cake",
    dueDate: getDay(3),
    dueTime: "10:00",
    isFavorite: true,
  });
  addTasks(family, ["Sign the school trip form", "Order Mia’s present"]);

  add("task", {
    listId: home,
    title: "Put the bins out",
    dueDate: getDay(0),
    repeatRule: { frequency: "weekly", anchorDate: getDay(0) },
  });
  add("task", {
    listId: home,
    title: "Pay rent",
    dueDate: getDay(19),
    repeatRule: { frequency: "monthly", anchorDate: getDay(19) },
  });
  addTasks(home, ["Bleed the radiators", "Replace the hallway bulb", "Descale the kettle"]);

  const lease = add("task", {
    listId: move,
    title: "Send back the signed lease",
    notes: "Both of us need to initial page 4.",
    dueDate: getDay(-1),
    priority: "high",
  });
  addTasks(move, ["Get Alex’s signature"], ["Print two copies"], lease);
  add("task", {
    listId: move,
    title: "Book the van",
    dueDate: getDay(2),
    dueTime: "09:00",
    priority: "medium",
  });
  const kitchen = add("task", { listId: move, title: "Pack the kitchen", isFavorite: true });
  addTasks(move, ["Wrap the glasses", "Empty the freezer"], ["Sort the spices"], kitchen);
  addTasks(
    move,
    ["Ask about parking permits", "Redirect the mail", "Pay the deposit"],
    ["Read the draft lease", "Give notice"],
  );

  addTasks(
    lisbon,
    ["Book the Sintra train", "Buy travel insurance"],
    ["Book flights", "Choose a flat", "Ask for time off"],
  );

  add("event", {
    title: "Dad away",
    kind: "trip",
    person: "Dad",
    schedule: createAllDaySchedule(getDay(-2), getDay(2)),
  });
  add("event", {
    title: "Parents’ evening",
    listId: family,
    schedule: { ...createAllDaySchedule(getDay(1)), startTime: "18:30" },
  });
  add("event", {
    title: "Mia’s birthday",
    kind: "birthday",
    person: "Mia",
    schedule: createAllDaySchedule(getDay(3)),
  });
  add("event", {
    title: "Moving weekend",
    listId: move,
    schedule: createAllDaySchedule(getDay(17), getDay(18)),
  });
  add("event", {
    title: "Ski week",
    kind: "vacation",
    schedule: createAllDaySchedule(getDay(33), getDay(37)),
  });
  add("event", {
    title: "Alex in Berlin",
    kind: "trip",
    person: "Alex",
    schedule: createAllDaySchedule(getDay(42), getDay(44)),
  });

  add("question", { listId: move, taskId: lease, text: "Does the lease allow pets?" });
  add("question", { listId: family, text: "When does swimming start again?" });
  add("question", {
    listId: move,
    text: "How much notice do we give?",
    status: "answered",
    answer: "Two months, in writing. It’s clause 9 of the lease.",
    answeredAt: getInstant(-6),
  });

  add("note", {
    title: "Flat viewing",
    blocks: [
      createBlock("paragraph", "12-month lease, bikes in the basement."),
      createBlock("bullet", "Quiet street, south-facing kitchen"),
    ],
  });
  add("note", {
    title: "Lisbon ideas",
    blocks: [
      createBlock("paragraph", "Stay near Graça and keep one day completely free.", {
        boldRanges: [{ startIndex: 25, endIndex: 48 }],
      }),
      createBlock("heading", "To see"),
      createBlock("bullet", "Tile museum"),
      createBlock("bullet", "Day trip to Sintra"),
      createBlock("heading", "Before we go"),
      createBlock("check", "Renew Mia’s passport", { checked: true }),
      createBlock("check", "Book the cat sitter"),
    ],
  });
  return changes;
}
