import { defineTerms, defineWords } from "./defineWords";

/** Hardly ever nouns, so one can start an item with no connector before it. */
export const PLAIN_VERBS = defineWords(`
  accept acknowledge activate add adjust administer adopt advertise advise agree allocate amend analyse analyze annotate
  announce apologise apologize apply appoint approve arrange ask assemble assess assign attach attend bake bathe begin
  bleed borrow braise bring browse build bury buy calculate calibrate cancel carve celebrate choose chop circulate clarify
  collate collect compare compile complain complete compose compress configure confirm congratulate connect consider
  consolidate consult continue convert cook coordinate create deactivate debug decide declutter decorate defrost delegate
  delete deliver deploy descale destroy determine develop deworm dig disable disassemble discard disconnect discuss
  disinfect dismantle dispose distribute donate eat edit enable enquire enrol enroll ensure enter erase establish evaluate
  examine explain explore extend feed fetch fill find finish fix fold follow forgive freeze gather generate get give go
  grab hang hem hide hire implement improve inflate inform inquire insert inspect install insulate insure integrate
  introduce investigate invite join keep knit laminate launder learn leave lend listen locate lodge lubricate make manage
  marinate measure meditate meet memorise memorize mend merge migrate mow negotiate nominate notify obtain organise
  organize pay perform pick postpone pour pray preheat prepare preorder prescribe proofread propose prune publish put
  read rearrange rebook rebuild receive recharge recite reconcile recruit recycle redeem redo reduce refactor refer
  refinance register rehearse reimburse reinstall remember remind remove rename renew reorder replace replenish reply
  repot reschedule resend reserve resolve respond restart restock restore resubmit retrieve revise rewrite rinse rotate
  rsvp sanitise sanitize save scrub see sell send settle sew sharpen shred soak solve speak sterilise sterilize straighten
  submit subscribe suggest summarise summarizeItems sweep take teach tell thank thaw throw tidy tighten transcribe translate
  troubleshoot unblock unclog uninstall unload unlock unpack unplug unsubscribe upload validate verify volunteer warn
  wear weigh winterize wipe withdraw write 
  accompany achieve acquire adapt align allow apologise appraise audition authorise automate avoid blanch brainstorm broil
  certify cleanse commission compute conduct construct contribute cull curate deduct define degrease demolish describe
  detach diagnose dictate digitise dilute dismiss dissolve embroider encourage encrypt engrave enjoy enlarge enlist evict
  excavate expand expedite fasten fertilise finalise flatten formalise fumigate furnish identify illustrate incubate induct
  initiate inject instruct interpret irrigate itemise knead lengthen liaise loosen maintain moisturise nurture observe
  onboard offboard optimise overseed persuade prioritise procure promote propagate protect provide pursue recalibrate
  recommend reinforce relocate renovate retouch revoke sedate select shorten simmer sift soften stabilise steep
  strengthen supervise suspend synthesise terminate titrate transpose triage unwrap upholster utilise wean whisk widen`);

/** Also nouns or adjectives, but verbs at the start of a clause. */
export const COMMON_VERBS = defineWords(`
  address aim air alert alter answer appeal archive audit authorize back backup balance batch beat bid bill blend block
  blow boil book bookmark boost bottle bounce break brew brief bump burn call capture carry cash catch change charge
  chase chat check chip claim clean clear climb clip clock close code come comment commit contact copy correct count
  cover crop cross cut deadhead deal debrief defer deposit design discharge dispatch dispute divide dm do document
  dose double double-check download draft drag drain draw drill drink drive drop dry dump dust edge email e-mail empty end
  escalate estimate exchange exercise expense export facetime fax file finance fit flag flip flush fly focus format
  forward frame fry fuel grade grind grow hand handle harvest haul have head heat help hit hold hook hoover host hunt import
  increase invest invoice issue jog jot kick kill label launch lay let level lift light line link list load lock log look
  lower mail map mark max message mix monitor mop mount move name nip note nudge offer open order outline pack park pass
  patch pause peel phone photocopy photograph pin ping pitch place plan play plug polish pop post practice practise prep
  present press price prime print process program prop pull pump purchase purge push query quit quote raise rake rate reach
  rebalance reboot record refill refresh refund release rent repair repay report request research reset return review ring
  rip roll run scan schedule scoop scrape seal search season secure serve service set shampoo shape share shave ship
  shoot shop shovel show shut sign sit sketch skim slack snap sort source sow spend split spread stack stain stamp start stay
  stick stir stock stop store strain stream stretch strip study supply swap swing switch sync tag tackle talk taste tear
  test text tick tie tip top toss touch tow track trade transfer transplant trap treat trial trim try tune turn tweak type
  update upgrade use vacuum vaccinate venmo view visit vote wake walk warm wash watch weed whatsapp wind wire wish wrap 
  bind bolt broadcast bundle clamp clone comp crate crochet dial dip dock drench gut highlight
  inventory lookup muck mute overhaul paste peg price-match proof
  punch rank recap relay render rig rub sample scope score scout setup shear shortlist signup skip
  smooth solder spot spruce steam-clean step survey tally tap tend thin thread tuck unfollow
  vent weld whip worm deep-clean dry-clean hand-wash jet-wash power-wash pressure-wash follow-up`);

/** As often a thing or a modifier as a verb: "water the ferns", but "water bottles" and "work party". */
export const NOUN_LIKE_VERBS = defineWords(`
  bag bike bin bleach board box brush camp caulk chart coach coat color colour comb compost cycle dance demo dress dye fence
  film filter fish floss gas glue golf grease grill groom grout hike hose ice interview iron jet land match milk mulch
  nail oil paint pencil photo picture pipe plant plaster pot power pressure race rest roast rock salt sand screen screw
  seed shower skate ski slice smoke soap spray spring stake staple steam string surf swim tape tile toast tour train
  travel varnish vet water wax work zip`);

/** A verb followed by one of these names a product: "paint rollers", "drill bits". */
export const PRODUCT_NOUNS = defineWords(`
  bag bags balloons ball balls bar bars bit bits board boards bottle bottles box boxes brush brushes bulb bulbs can cans
  cap caps cartridge cartridges cleaner clippers cloth cloths cream cube cubes filter filters fluid gear gel glasses gloves
  goggles gun kit liner liners liquid mask masks measure mix pad pads paper pen pens pods polish pot pots powder remover
  roller rollers samples set shoes soap softener spray stick sticks strip strips supplies tablets tape thinner ties towel
  towels tray trays trunks wipes wrap`);

/** Start with a verb and are nouns. */
export const COMPOUND_NOUNS = defineTerms(`
  book club, book fair, book group, book launch, book signing, book report, book bag, check-up,
  dry cleaning, dry run, dress rehearsal, drive thru, pay slip, pay stub, pay day, pay rise, pay review, pay raise,
  play date, play group, open house, open day, open evening, open mic, test drive, test results, test strips,
  design review, code review, launch party, kick off meeting, track meet, track practice,
  study group, study session, report card, report cards, phone bill, phone call, phone charger, phone case, phone number,
  phone interview, post office, light bulb, light bulbs, drill bits, mop head, vacuum bags, dust masks, wash cloths,
  weed killer, sign language, chip shop, call center, call centre, mail box, air filter, air filters, air freshener,
  bounce house, fly spray, pop tarts, back door, back garden, back yard, hand soap, hand wash, hand cream, hand towels,
  price list, order number, order form, text book, text books, cook book, name tags, stock cubes, stir fry, rent check,
  exercise class, exercise bike, practice test, practice exam, plan b, hunt club,
  show tickets, ship date, head office, cash register, change table, service charge, repair kit, repair shop, sync with,
  double cream, park run, run club, cross country, release party, log book`);

/** Their objects are goods, which may be listed with commas and "and". */
export const SHOPPING_VERBS = defineWords(
  "buy get grab order reorder purchase pick restock replenish stock need fetch",
);

export const CARRYING_VERBS = defineWords("bring pack take borrow return find collect sell donate");

/** Reach someone, so that "and ask" or "and tell" says what the contact is for. */
export const CONTACT_VERBS = defineWords(`
  call ring phone email e-mail text message contact ping dm whatsapp facetime slack write visit see meet go stop pop nip
  drop swing catch chase follow check talk speak reach reply find`);

/** After "and", these continue the previous verb. */
export const CONTINUING_VERBS = defineWords("ask tell see let say");

/** May take a whole clause as their object: "tell Sam the car is ready". */
export const REPORTING_VERBS = defineWords(`
  tell ask say says said saying know think warn inform notify explain mention let help suggest ensure sure hope wonder
  remind`);

/** Take a question as their object: "check when the shop opens". */
export const INQUIRY_VERBS = defineWords(`
  ask check see know out decide confirm learn remember explain discuss research google about on of me him her them`);

/** Take an occasion as their object: "book dentist and haircut". */
export const ARRANGING_VERBS = defineWords(`
  add arrange attend book call cancel confirm create email host move organise organize phone plan postpone prep prepare
  put rearrange rebook reschedule reserve ring schedule set skip`);

/** Put something in the calendar, so a date before their object is the item's: "schedule a 4pm meeting". */
export const SCHEDULING_VERBS = defineWords("add arrange create put schedule set");

/** Their dates say what changes, not when to act: "move the dentist from Tuesday to Thursday". */
export const RESCHEDULING_VERBS = defineWords(
  "move reschedule rearrange change switch push shift postpone swap extend bump",
);

/** Take "by" as a particle: "stop by tomorrow". */
export const MOTION_VERBS = defineWords("go come run pop nip head drop stop swing pass drive walk hurry try");

/** Say what a question's subject does: "do the kids need lunch". */
export const STATIVE_VERBS = defineWords(`
  need have want know like cost allow accept include expire count fit come go get take offer sell deliver open close
  start end run work still require charge cover mind eat be`);

/** Say what has happened to a question's subject: "have the tiles arrived". */
export const INTRANSITIVE_PARTICIPLES = defineWords(`
  been arrived come gone got had left eaten replied responded landed started changed expired confirmed agreed`);

/** The COMMON_VERBS that open so many tasks that they are verbs even before a bare noun: "book dentist". */
export const FREQUENT_VERBS = defineWords(`
  book call charge chase check clean do drop email e-mail empty file fix look message order pack phone ping plan post print
  return review ring schedule set sign sort text update vacuum visit walk wash`);

/** After these, "from", "to" and "by" introduce amounts: "raise the dose from 5 to 10". */
export const AMOUNT_VERBS = defineWords(
  "increase decrease reduce raise lower divide multiply scale resize shrink extend shorten widen",
);

/** After these, "from" introduces amounts and "by" a deadline: "count from 1 to 10", "count the till by 5". */
export const RANGE_VERBS = defineWords(
  "choose count cut trim rank rate rename number renumber upgrade downgrade",
);

/** After these, "8/10" is a score. */
export const SCORING_VERBS = defineWords("rate rated score scored grade graded mark marked gave");

/** After these, "1/2 off" is a day of leave. */
export const LEAVE_VERBS = defineWords("take taking book booked request ask need want has have");

/** After these, "1/3" and "1:10" are ratios. */
export const MIXING_VERBS = defineWords("dilute mix blend thin split divide scale");

/** The MEDIA_VERBS that need an object, so a date of several words directly after one is the name of a work. */
export const VIEWING_VERBS = defineWords("watch rewatch reread");

/** Their object is often the name of a book, a film, a song or a periodical. */
export const MEDIA_VERBS = defineWords(
  "read reread watch rewatch stream rent borrow download listen play learn memorize memorise recite subscribe renew cancel",
);

/** After these and a name, "by" introduces an author: "read Saturday by Ian McEwan". */
export const AUTHORED_WORK_VERBS = defineWords("read reread listen play learn sing recite download borrow");

/** After these and a device, "at 4" is a setting. */
export const ADJUSTING_VERBS = defineWords("set leave put");

/** After these, "at 4" is an amount: "cap the guest list at 12". */
export const LIMITING_VERBS = defineWords("keep maintain cap limit");

/** After these, "to 12:40" is a position. */
export const SEEKING_VERBS = defineWords("skip rewind fast-forward jump seek scrub tune retune");

/** Their object can be a passage of scripture: "study Luke 2:15". */
export const STUDY_VERBS = defineWords(
  "read reread study memorize memorise recite learn quote preach copy translate",
);

/** Need a person as their object, so the "Mon" of "email Mon about rent" is a name. */
export const ADDRESSING_VERBS = defineWords(
  "call ring phone email e-mail text message ping dm whatsapp ask tell thank invite remind congratulate",
);

/** Select one of several objects, so "the 3rd" after one of these is no day. */
export const SELECTING_VERBS = defineWords(
  "buy get order pick choose take use try read watch play borrow skip",
);

/** Take a person and then an amount: "give May 20 back". */
export const TRANSFER_VERBS = defineWords("give lend owe pay repay refund reimburse send venmo");
