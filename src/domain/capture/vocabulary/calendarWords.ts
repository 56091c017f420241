import { defineValues, defineWords } from "./defineWords";

function numberRows(source: string, firstValue: number, step = 1): [string, number][] {
  return source.split(/,\s*/).map((words, index) => [words, firstValue + index * step]);
}

/** January is 1. */
export const MONTHS = defineValues(
  numberRows(
    `january jan, february feb febuary, march mar, april apr, may, june jun, july jul, august aug,
    september sep sept, october oct, november nov, december dec`,
    1,
  ),
);

/** Monday is 1 and Sunday is 7, as in ISO 8601. */
export const WEEKDAYS = defineValues(
  numberRows(
    `monday mon, tuesday tue tues, wednesday wed weds wensday, thursday thu thur thurs, friday fri, saturday sat,
    sunday sun`,
    1,
  ),
);

export const PLURAL_WEEKDAYS = defineValues(
  numberRows("mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays", 1),
);

/** Weekday abbreviations that are also ordinary words. */
export const AMBIGUOUS_WEEKDAYS = defineWords("sat sun wed mon");

export const CARDINALS = defineValues([
  ...numberRows(
    `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen,
    seventeen, eighteen, nineteen`,
    1,
  ),
  ...numberRows("twenty, thirty, forty fourty, fifty, sixty, seventy, eighty, ninety", 20, 10),
]);

export const ORDINALS = defineValues([
  ...numberRows(
    `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth,
    fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth`,
    1,
  ),
  ["thirtieth", 30],
]);

export type DayPart = "morning" | "afternoon" | "evening" | "night";

export const DAY_PARTS = defineValues<DayPart>([
  ["morning morning's mornings morn mid-morning midmorning", "morning"],
  ["afternoon afternoon's afternoons arvo mid-afternoon midafternoon", "afternoon"],
  ["evening evening's evenings eve", "evening"],
  ["night night's nights nite", "night"],
]);

type TimeUnit = "seconds" | "minutes" | "hours" | "days" | "weeks" | "fortnights" | "months" | "years";

export const TIME_UNITS = defineValues<TimeUnit>([
  ["seconds sec secs", "seconds"],
  ["minute minutes min mins m", "minutes"],
  ["hour hours hr hrs h", "hours"],
  ["day days d nights day's", "days"],
  ["week weeks wk wks w week's weeks'", "weeks"],
  ["fortnight fortnights fortnight's", "fortnights"],
  ["month months mo mos mth mths month's", "months"],
  ["year years yr yrs year's", "years"],
]);

/** Written directly after a number, as in "3pm", "11ish" and "45min". */
export const NUMBER_SUFFIXES = defineWords(`
  am pm a p a.m p.m ish amish pmish noon oclock o'clock h hr hrs hour hours m min mins minutes d days w wk wks weeks`);

/** In a title, these make an hour without am or pm an evening hour. */
export const EVENING_WORDS = defineWords(`
  dinner dinners supper drinks party cocktails pub bar concert gig movie movies film cinema theater theatre show night
  evening bed bedtime karaoke quiz gala banquet prom disco fireworks opera nightcap takeaway`);

/** In a title, these make an hour without am or pm a morning hour. */
export const MORNING_WORDS = defineWords("breakfast brunch wake morning sunrise");

/** After a day's name, these make it part of a noun phrase: "Sunday roast". */
export const DAY_COMPOUND_HEADS = defineWords(`
  roast school best paper papers newspaper times league market crossword service mass shift shifts rota roster schedule
  report reports newsletter deals sale special specials menu edition hours slot slots club crew group timetable lights
  live fever football outfit clothes shoes suit dress plans bulletin sermon readings delivery route numbers figures job jobs
  prayers driver drivers island harbor harbour`);

/** A noun phrase that ends in one of these is about a day, and is not due on it: "Sunday lunch ideas". */
export const PLANNING_NOUNS = defineWords(
  "ideas agenda questions list checklist playlist template timetable rota menu recipe recipes options",
);

/** A phrase that starts with one of these never describes a noun. */
export const ADVERBIAL_STARTS = defineWords("today tomorrow tmrw tmr tonight this next in every each");

/** Before a weekday, these make it a name: "Black Friday". */
export const WEEKDAY_EPITHETS = defineWords(
  "black cyber good easter palm maundy shrove super taco casual meatless freaky ruby ash pancake throwback giving newly",
);

/** Before a date, these make it a topic or put it in the past: "ask about Friday", "last Tuesday". */
export const DATE_QUALIFIERS = defineWords(
  "last past previous since about re regarding of except than not dated named called titled",
);

/** Things that come from a past day: "the notes from Tuesday" has no date. */
export const RECORD_NOUNS = defineWords(`
  notes minutes photos photo pictures pics video videos footage recording receipt receipts email emails message messages
  voicemail letter leftovers invoice invoices bill bills results report reports data numbers figures slides feedback
  items actions expenses homework order charge takings sales calls logs paperwork dishes samples`);

/** Things that go off at a time: "a 5pm reminder", "a timer for 10 minutes". */
export const ALERT_NOUNS = defineWords("reminder alarm alert timer notification");
