import { parseItem } from "../../../../../test/fixtures/capture/parseText";

test.each(["Call Mr Friday", "Email Mrs. Monday", "Thank ms sunday", "Call Dr Sun"])(
  "a weekday after an honorific is a surname in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["See the Dr Friday", "ring dr friday", "Call Mr Okafor Friday", "Dr Friday"])(
  "a word that only looks like an honorific leaves the date in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-15");
  },
);

test.each(["Cancel USA Today", "Book TGI Fridays", "Listen to Blue Monday", "Find Any Given Sunday"])(
  "a known name keeps its date word in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Shop at Five Below", "Get milk from 7-11", "Park at 7-Eleven"])(
  "a number is part of a business name in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Watch Friday the 13th", "Watch Tomorrow Never Dies", "Play Tomorrow Never Knows"])(
  "a date word opens the name of a work in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each([
  "Cancel USA Today Friday",
  "Watch Dune Friday",
  "Call the gas man Friday",
  "Rent Friday",
  "Babysit Friday from 7-11",
])("a date beside a name is kept in %s", (text) => {
  expect(parseItem(text).date).toBe("2027-01-15");
});

test.each(["Fly to the USA today", "Revise physics today"])(
  "a known name needs its capitals in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-13");
  },
);

test("a time after a surname is kept", () => {
  expect(parseItem("Call Mr Friday at 3")).toMatchObject({
    title: "Call Mr Friday",
    date: "2027-01-13",
    time: "15:00",
  });
});
