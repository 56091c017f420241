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

test.each([
  "Shop at Five Below",
  "Get milk from 7-11",
  "Park at 7-Eleven",
  "Buy stamps at 7 Eleven",
  "Get snacks from 7/11",
])("a number is part of a business name in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each([
  "Watch Friday the 13th",
  "Watch Tomorrow Never Dies",
  "Play Tomorrow Never Knows",
  "Play Tomorrow Belongs to Me",
  "Listen to Friday I'm in Love",
])("a date word opens the name of a work in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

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

test.each(["Ring Mrs Noon", "Email Mr Weekly"])(
  "a capitalized time word after an honorific is a surname in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Email Mon about rent", "Call Sun back", "Give May 20 back", "Pay June 15 for the tickets"])(
  "a given name is the verb's recipient in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Email Sam Mon about rent", "Call Mon", "Call Mon at 3 about rent", "Email Monday about rent"])(
  "a weekday is no recipient in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-18");
  },
);

test.each(["Pay May 20", "Pay rent May 20 for Jo", "Call May 20 for results"])(
  "a month and a day are no recipient and amount in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-05-20");
  },
);

test.each([
  "Study Luke 2:14",
  "Read John 3:15",
  "Look up Mark 10:14",
  "Mark 10:14",
  "Sermon notes on Romans 12:15",
])("a chapter and a verse are no time in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each([
  "Pick up Luke 3:20",
  "Collect Esther 3:20",
  "Read with Daniel 3:20",
  "Study Luke 3:20pm",
  "Luke 3:20",
  "Study with Luke at 3:20",
])("a time after a person's name is kept in %s", (text) => {
  expect(parseItem(text).time).toBe("15:20");
});

test.each(["Finish reading tuesdays with morrie", "Buy Tomorrow Never Dies on DVD"])(
  "a known title keeps its date word in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Away from 7/11", "Get snacks on 7/11"])(
  "a date that is spelled like a business is kept in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-07-11");
  },
);

test.each(["Listen to 3 AM again", "Watch 3:10 to Yuma"])(
  "a time is the object of a media verb in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Listen at 3:10pm", "Watch at 3:10 to see the end", "Watch the game 3:10"])(
  "a time after a media verb is kept in %s",
  (text) => {
    expect(parseItem(text).time).toBe("15:10");
  },
);

test.each([
  "Read Every Day by David Levithan",
  "Read Saturday by Ian McEwan",
  "Listen to Friday by Rebecca Black",
])("a date before an author is the name of a work in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each(["Read Friday by the pool", "Read Friday by Sam's bed", "Renew Friday by Direct Debit"])(
  "'by' introduces no author in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-15");
  },
);

test.each(["Email Noon about the refund"])(
  "a capitalized time word is the verb's recipient in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Call noon about rent", "Call Noon About Rent", "Call Daily to check in"])(
  "a time or repeat word is no recipient in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-13");
  },
);

test.each(["Meet on 5th and Main", "Collect the sofa at 8 Park Row"])(
  "a number is part of an address in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Pay on 5th and keep it", "Visit Ana on 5th and Sam"])(
  "an ordinal before 'and' is a day in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-02-05");
  },
);

test.each(["Dinner at 8 Notting Hill", "Concert at 8 front row"])(
  "a time before a place is kept in %s",
  (text) => {
    expect(parseItem(text).time).toBe("20:00");
  },
);
