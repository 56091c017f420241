import { parseItem } from "../../../../../test/fixtures/capture/parseText";

test.each([
  "Pack the sun cream",
  "Call May",
  "Ask if we may park there",
  "Paint the 2nd floor",
  "Order 3/8 inch bolts",
  "Order 2-3 boxes",
  "Read pages 10-12",
  "Ask for a second opinion",
  "Fix the sat nav",
  "Study for the SAT",
  "Write the weekly report",
  "Review March invoices",
  "Wrap the Christmas presents",
  "Carve the Sunday roast",
  "Look for Black Friday deals",
  "Type up the notes from Tuesday",
  "Ask Ana about Friday",
  "Prepare slides for Monday's meeting",
  "Buy tickets for the 7pm show",
  "Meet Ana at 5 Elm Street",
  "Bake the bread at 350",
  "Pay Jo 20p",
  "Work 40 hours in a week",
  "Raise the dose from 5 to 10",
  "Buy an 8 by 10 frame",
  "Plan from 3 to 5 years",
  "Rent from 4 to 6 bikes",
  "Ask at 3 different shops",
  "The 3rd may be better",
  "Watch 28 Days Later",
  "Read Romans 8:28",
  "Buy daily contact lenses",
  "Monthly report template",
  "SAT prep book",
  "Create a list named Monday",
  "Book a meeting room for 6",
  "Call 555-0134",
  "Pay the bill Feb 30",
  "Pay the bill 31/4",
  "Visit Ana Monday or Tuesday",
  "Get quotes from 2 or 3",
  "Fix the cushion the dog sat on",
  "Ask who sat in my chair",
  "Keep the fern out of direct sun",
  "Card for the newly weds",
  "Check every month's statement",
  "Add Jo to Friday's list of speakers",
  "Write a note about Friday's meeting",
  "Move the dentist to Friday",
  "Tell Ana the party is on Friday",
  'Watch "Friday the 13th"',
  "Open https://example.com/2027/03/04?at=3pm",
  "Write to monday@example.com",
])("%s has no date and keeps its words", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null, time: null, repeat: null });
});

test("a time before the occasion being scheduled is the item's time", () => {
  expect(parseItem("Schedule a 4pm meeting with Ana")).toMatchObject({
    title: "Schedule a meeting with Ana",
    time: "16:00",
  });
});

test.each([
  "Remind me about Friday's dentist appointment",
  "Give me a reminder of this Friday's class",
  "Don't let me miss the Friday meeting",
  "Set an alert for the match of January 15",
  "Make an entry for Friday called school play",
  "Note that the party is on Friday",
  "Keep Friday free",
  "Make a note of Friday's meeting",
  "Create an event for Friday night bowling",
])("%s is dated by the occasion that it records", (text) => {
  expect(parseItem(text).date).toBe("2027-01-15");
});

test.each([
  ["Remind me about tonight's game", "20:00"],
  ["I need a 5pm reminder to feed the cat", "17:00"],
  ["Make a 5pm reminder to feed the cat", "17:00"],
  ["Remind me about the 3pm delivery", "15:00"],
  ["Set a meeting with Ana for three", "15:00"],
  ["Set a timer for twenty minutes", "10:20"],
])("%s is at %s", (text, time) => {
  expect(parseItem(text)).toMatchObject({ date: "2027-01-13", time });
});

test.each(["Renew Passport Next Week", "Renew Passport In 5 Days"])("capitals hide no date in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: "Renew Passport", date: "2027-01-18" });
});

test.each([
  "Saturday job application",
  "Sunday lunch ideas",
  "Monday meeting agenda",
  "Visit Thursday Island",
])("a weekday modifies the noun after it in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each([
  "Friday dentist",
  "Friday call Sam",
  "Friday job interview",
  "Friday print agenda",
  "Friday tax return",
])("a weekday that opens an item dates it in %s", (text) => {
  expect(parseItem(text).date).toBe("2027-01-15");
});

test.each(["Switch to monthly", "Change the plan to yearly", "Compare monthly vs yearly"])(
  "a frequency is an option in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each([
  "Count from 1 to 10",
  "Cut the list from 12 to 8",
  "Upgrade from 10 to 11",
  "Number the boxes from 1 to 12",
  "Turn the boiler down from 6 to 4",
])("a range holds amounts in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each(["Set a reminder for the second interview", "Add an entry for the third lesson"])(
  "an ordinal counts the occasion in %s",
  (text) => {
    expect(parseItem(text).date).toBeNull();
  },
);

test.each([
  ["Count the till by 5", "17:00"],
  ["Count by 5", null],
  ["Raise the price by 5", null],
  ["Turn the heating up by 5", null],
  ["Turn up by 5", "17:00"],
])("the verb decides whether 'by' is a deadline in %s", (text, time) => {
  expect(parseItem(text).time).toBe(time);
});

test.each(["at 5", "Friday"])("the noun 'till' stays in the title before '%s'", (phrase) => {
  expect(parseItem(`Count the till ${phrase}`).title).toBe("Count the till");
});

test.each(["Passport issued 12/03/2019", "Order the certificate for 3 June 1985"])(
  "a task keeps a date from before last year as text in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test("a task keeps a date from last year, which may be overdue", () => {
  expect(parseItem("Pay the invoice 12/20/2026").date).toBe("2026-12-20");
});

test("a birthday keeps its year of birth", () => {
  expect(parseItem("Mom's birthday May 5 1960")).toMatchObject({ eventKind: "birthday", date: "1960-05-05" });
});

test("a plural with an apostrophe is still a date", () => {
  expect(parseItem("Call Sam in two week's").date).toBe("2027-01-27");
});

test.each(["Put laundry on Friday's list", "Add laundry to this Friday's calendar"])(
  "the day of the destination dates the item in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: "Laundry", date: "2027-01-15" });
  },
);

test("entries for a day's list stay one item, so that its date covers them all", () => {
  expect(parseItem("Add milk and eggs to tomorrow's list")).toMatchObject({
    title: "Milk and eggs",
    date: "2027-01-14",
  });
});
