import { defineWords } from "./defineWords";

/** After a number, these make it a quantity or a position: "1/2 inch", "the 2nd floor". */
export const UNITS = defineWords(`
  % ° " x percent pct degree degrees deg inch inches foot feet ft yard yards yd mile miles mi mph km kph meter meters
  metre metres m cm mm gauge ga ounce ounces oz pound pounds lb lbs gram grams g mg mcg kg kilo kilos ton tons tonne
  tonnes stone cup cups tsp tbsp teaspoon teaspoons tablespoon tablespoons pint pints quart quarts qt gallon gallons gal
  liter liters litre litres l ml cc units iu volt volts v amp amps watt watts kw hp psi rpm btu gb mb tb k dollar dollars
  buck bucks quid euro euros cent cents pence usd gbp eur grand hundred thousand million dozen pack packs box boxes bag
  bags bottle bottles cans tin tins jar jars roll rolls sheet sheets piece pieces pair pairs copies slice slices tablet
  tablets pill pills dose doses people persons guests adults adult kids children seats tickets pages words steps reps
  sets laps times points stars items minute minutes min mins hour hours hr hrs day days week weeks month months year
  years night nights seconds floor storey grade grader graders edition draft attempt try round coat class place
  prize row aisle gear shelf drawer chapter page line half quarter semester term trimester century anniversary birthday
  street avenue ave st hole inning base opinion hand level scale ratio size sized length zip plywood ply pipe socket
  wrench drill drive bolt bolts screws nails each apiece`);

/** Before a number, these make it a label or an amount: "chapter 9", "turns 5". */
export const NUMBER_LABELS = defineWords(`
  # no number num page pages pp p pg chapter chapters ch chap section sections part parts unit units module modules
  lesson lessons lecture lectures week weeks exercise exercises problem problems question questions q set sets verse
  verses act scene episode episodes ep eps season series volume vol issue version v step steps phase stage level
  levels grade grades year years round room rooms rm bed beds bay ward floor floors gate platform terminal aisle row rows
  seat seats table tables desk lot plot site suite apt apartment flat building block door doors lane line lines route
  bus highway zone field pitch court size sizes age ages aged turns turning turn score scored rated rating ratio scale
  model ticket item items slide slides figure fig task sprint option form track channel batch pod hole x bp pressure sub under`);

export const STREET_SUFFIXES = defineWords(`
  street st road rd avenue ave lane ln drive boulevard blvd court ct crescent terrace close way place square gardens plaza`);

/** Also common nouns, so they end an address only when it has capitals: "8 Park Row". */
export const AMBIGUOUS_STREET_SUFFIXES = defineWords("row mews rise circle trail loop parkway highway");

/** The UNITS that can also start the rest of a sentence: "at 3 drive to the airport". */
export const AMBIGUOUS_UNITS = defineWords("each class drive try place hand round");

/** Before "at", these make the number a setting or a price: "oven at 180". */
export const SETTING_WORDS = defineWords(`
  thermostat temperature temp bake roast volume price priced capped cap stay keep rate look looking`);

/** Have a numbered dial or value: "set the mower at 3". */
export const ADJUSTABLE_DEVICES = defineWords(`
  oven grill hob stove toaster fridge refrigerator freezer boiler furnace heater radiator radiators dial valve fan mower
  grinder treadmill speaker amp pressure speed level brightness resistance incline font limit threshold`);

/** After these, "7/10" is a score. */
export const SCORED_NOUNS = defineWords(`
  pain ache headache migraine backache toothache cramps nausea dizziness fatigue tiredness anxiety stress mood
  sleep severity intensity difficulty effort quality`);

/** After these, "5:30" and "12-24-36" are measurements or codes. */
export const VALUE_LABELS = defineWords(
  "pace pb speed odds ratio score runtime duration combination code passcode pin serial sku locker",
);

/** Have a running time, so "at 4:12" in one of these is a position. */
export const RECORDINGS = defineWords("video clip recording footage podcast episode song audio voicemail");
