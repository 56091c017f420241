import { parseItem } from "../../../../../test/fixtures/capture/parseText";

test.each(["Rate it 8/10", "Score the film 4/5", "Mark the quiz 7/10"])(
  "a score is no date in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Dilute stock 1/10", "Split the bill 1/3", "Dilute bleach to 1:20", "Mix the feed 1:10"])(
  "a ratio is no date or time in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Fill the tank to 3/4", "Cut the recipe to 1/2"])(
  "a fraction after 'to' is no date in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Rate the app by 8/10", "Call Mark 8/10", "Dentist 8/10", "Mix the cement on 8/10"])(
  "a numeric date is kept in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-08-10");
  },
);

test.each(["Headache 7/10", "Knee pain is 4/10"])("a symptom's score is no date in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each(["Headache 7/12", "Migraine clinic 7/12"])(
  "a symptom keeps a date that cannot be a score in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-07-12");
  },
);

test.each(["Pace 5:30 per km", "Shutter speed 1/30", "Combination is 12-24-36"])(
  "a measurement or a code is no date or time in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["It was a 9/10", "Swap the 3/8 for a 1/2", "Leo got 7/12 in maths"])(
  "a pair of numbers used as a noun is no date in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Buy the 3rd in the series", "Pick the 2nd from the left"])(
  "an ordinal is the verb's object in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Pay rent the 20th", "Pay the 20th", "Fly the 20th to Rome", "Call on the 20th about rent"])(
  "an ordinal is a day in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2027-01-20");
  },
);

test.each([
  "Keep fridge at 4",
  "Set the mower at 3",
  "Leave the oven at 4",
  "Cap the guest list at 12",
  "Set the font at 12",
])("a setting is no time in %s", (text) => {
  expect(parseItem(text)).toMatchObject({ title: text, date: null });
});

test.each([
  "Defrost the fridge at 4",
  "Set the table at 4",
  "Turn on the oven at 4",
  "Keep the appointment at 4",
  "Keep Friday free at 4",
  "Keep Gran company at 4",
])("a time is no setting in %s", (text) => {
  expect(parseItem(text).time).toBe("16:00");
});

test.each(["Skip to 12:40 in the podcast", "Tune the radio to 1010 AM"])(
  "a position is no time in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test("a version number is no date", () => {
  expect(parseItem("Test release 2.10.24")).toMatchObject({ title: "Test release 2.10.24", date: null });
});

test("a dotted date that is still ahead is no version number", () => {
  expect(parseItem("Test release 2.10.27").date).toBe("2027-02-10");
});

test("the fraction of a mixed number is no date", () => {
  expect(parseItem("Shoes are a 5 1/2")).toMatchObject({ title: "Shoes are a 5 1/2", date: null });
});

test.each(["Boots are 1/2 off", "Get 1/3 off voucher", "Order 1/2 a lamb"])(
  "a unit fraction is no date in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Take 1/2 off", "Ana has 1/2 off", "Dentist 1/2 a bit early"])(
  "a date that is spelled like a unit fraction is kept in %s",
  (text) => {
    expect(parseItem(text).date).toBe("2028-01-02");
  },
);

test.each(["Order 3/8 and 1/2 sockets", "Find a 3/8 or 1/2 inch bit"])(
  "the first of two sizes is no date in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Fix the typo at 4:12 in the video", "Bleep the word at 4:12 of the podcast"])(
  "a position in a recording is no time in %s",
  (text) => {
    expect(parseItem(text)).toMatchObject({ title: text, date: null });
  },
);

test.each(["Meet at 4:15 in the video room", "Meet at 4:15 in the lobby"])(
  "a time before a location is kept in %s",
  (text) => {
    expect(parseItem(text).time).toBe("16:15");
  },
);
