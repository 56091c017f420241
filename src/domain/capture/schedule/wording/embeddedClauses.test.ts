import { parseItem, parseText } from "../../../../../test/fixtures/capture/parseText";

test.each(["Ask if they bill monthly", "Find out whether rent is paid weekly"])(
  "a frequency belongs to the indirect question in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each([
  "Check if the door is locked daily",
  "Ask Jo if she's ok daily",
  "Ask if it's open and stretch daily",
])("a frequency after an indirect question is the task's repeat in %s", (text) => {
  expect(parseText(text).at(-1).repeat).toBe("daily");
});

test.each(["Stop snacking at night", "Avoid driving at night"])(
  "'at night' describes a habit in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Put out recycling at night", "Take the pill for itching at night"])(
  "'at night' is the task's time in %s",
  (text) => {
    expect(parseItem(text).time).toBe("20:00");
  },
);
