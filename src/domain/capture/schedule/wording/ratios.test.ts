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
