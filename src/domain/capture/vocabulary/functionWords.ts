import { defineWords } from "./defineWords";

export const ARTICLES = defineWords("a an the");

/** Without "her", which can be an object. */
export const DEFINITE_DETERMINERS = defineWords("the my our his their");

export const DETERMINERS = defineWords(`
  a an the my our your his her their its this that these those some any all both each every another more no`);

/** Determiners that cannot also be an object, as "her" and "that" can. */
export const NOUN_MARKERS = defineWords("a an the my our your his their");

export const SUBJECT_PRONOUNS = defineWords(
  "i we you he she they it there anyone anybody someone somebody everyone",
);

export const CONTRACTED_SUBJECTS = defineWords(`
  i'm im we're you're he's she's they're it's there's that's i've ive we've i'll we'll he'll she'll they'll i'd we'd`);

export const OBJECT_PRONOUNS = defineWords(`
  me us him her them it myself ourselves everyone everybody everything someone something`);

/** An object that refers back to the previous verb's: "find the receipt and scan it". */
export const ANAPHORIC_PRONOUNS = defineWords("it them him her 'em em");

export const PREPOSITIONS = defineWords(`
  about above across after against along among around as at before behind below beside between by during except for
  from in inside into near of on onto outside over past per re regarding since than through thru till til to toward
  towards under until via vs versus with within without w/o`);

/** Follow a verb in a phrasal verb: "pick up", "drop off". */
export const PARTICLES = defineWords("up off out down back away over in on through round around together");

export const LINKING_VERBS = defineWords("is are am was were be isn't aren't wasn't weren't");

export const AUXILIARIES = defineWords(`
  is are am was were isn't aren't wasn't weren't isnt arent do does did don't doesn't didn't dont doesnt didnt have has
  had haven't hasn't can can't cant cannot could couldn't will won't would wouldn't shall should shouldn't may might
  must`);

export const QUESTION_WORDS = defineWords("what when where who whom whose why how which");

export const CONTRACTED_QUESTION_WORDS = defineWords(`
  what's whats when's whens where's wheres who's whos why's how's hows what're who're where're what'll who'll what'd
  where'd how'd who'd why'd`);

/** Open a dependent clause, whose verbs start no item. */
export const SUBORDINATORS = defineWords(`
  if whether that because cause since unless while although though once when where what who which why how`);

export const CONNECTORS = defineWords("and then also plus oh & + but so");

/** Hesitation sounds, dropped wherever they occur. */
export const HESITATIONS = defineWords("um umm ummm uh uhh uhm er erm err hmm hm hmmm mmm ah ahh eh");

const OTHER_FUNCTION_WORDS = defineWords(`
  or nor not just only still really very too again please now soon here maybe probably definitely already ever never
  instead first otherwise okay ok actually sorry anyway thanks gotta asap urgently due`);

/** Every word that cannot be a noun or a name. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  [
    DETERMINERS,
    SUBJECT_PRONOUNS,
    CONTRACTED_SUBJECTS,
    OBJECT_PRONOUNS,
    PREPOSITIONS,
    PARTICLES,
    LINKING_VERBS,
    AUXILIARIES,
    QUESTION_WORDS,
    CONTRACTED_QUESTION_WORDS,
    SUBORDINATORS,
    CONNECTORS,
    OTHER_FUNCTION_WORDS,
  ].flatMap((words) => [...words]),
);

/** The word after one of these belongs to the same noun phrase. */
export const ADJECTIVES = defineWords(`
  new old big small little large long short quick full spare extra other next last second third final main good best
  bad fresh clean dirty broken early late annual daily weekly monthly yearly quarterly regular free cheap proper deep
  red blue green black white yellow brown grey gray pink front upstairs downstairs same whole own few several different separate`);

/** Their stop never ends a sentence. */
export const PREFIX_ABBREVIATIONS = defineWords(`
  dr mr mrs ms mx prof rev fr sgt capt lt col gen sen hon st mt ft vs pp e.g i.e approx attn ref cf`);

/** Their stop ends a sentence only before a capital letter. */
export const OTHER_ABBREVIATIONS = defineWords(`
  a.m p.m etc appt apt ave rd blvd ln dept inc ltd co corp jr sr no ext tel vol ch chap fig ep pg p oz lb lbs tsp tbsp
  min mins hr hrs mtg acct est misc govt assn univ u.s u.k d.c ph.d`);
