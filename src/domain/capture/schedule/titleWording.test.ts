import { parseItem } from "../../../../test/fixtures/capture/parseText";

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
  "Call 555-0134",
  "Pay the bill Feb 30",
  "Pay the bill 31/4",
  "Visit Ana Monday or Tuesday",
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
