import { defineTerms, defineWords } from "./defineWords";

/** The head of a dated noun phrase that names an event. */
export const OCCASIONS = defineTerms(`
  meeting, meetings, mtg, meet, meetup, meet-up, standup, stand-up, sync, 1:1, 1-1, 1-on-1, one-on-one, one on one,
  catch-up, catchup, catch up, check-in, kickoff, kick-off, retro, retrospective, all-hands, all hands, town hall, agm,
  offsite, briefing, debrief, huddle, demo, presentation, webinar, seminar, workshop, conference, conf, convention, summit,
  symposium, expo, forum, panel, keynote, lecture, tutorial, class, lesson, lessons, course, session, training,
  orientation, induction, onboarding, supervision, appraisal, performance review, design review, code review,
  annual review, sprint review, sprint planning, phone call, video call, conference call, zoom call, client call,
  team call, sales call, zoom, interview, audition, hearing, trial, deposition, mediation, arraignment, court, court date,
  jury duty, closing, viewing, showing, walkthrough, walk-through, inspection, site visit, visit, tour, open house,
  open day, open evening, open mic, parents evening, parents' evening, parent's evening, assembly, sports day, picture day,
  appointment, appointments, appt, consult, consultation, checkup, check-up, check up, physical, eye test, blood test,
  hearing test, driving test, theory test, scan, ultrasound, mri, x-ray, xray, mammogram, colonoscopy, biopsy, surgery,
  operation, procedure, screening, root canal, vaccination, flu shot, flu jab, therapy, counseling, counselling, physio,
  physiotherapy, dentist, doctor, doctors, doctor's, gp, vet, vets, optician, opticians, optometrist, orthodontist,
  hygienist, dermatologist, pediatrician, paediatrician, cardiologist, chiropractor, chiro, osteopath, podiatrist,
  midwife, therapist, haircut, hair cut, hairdresser, hairdressers, barber, manicure, pedicure, massage, facial, fitting,
  party, housewarming, baby shower, bridal shower, wedding shower, wedding, engagement, reception, ceremony, anniversary,
  graduation, commencement, christening, baptism, communion, mitzvah, quinceanera, funeral, memorial, memorial service,
  church service, carol service, wake, vigil, mass, reunion, celebration, gathering, get-together, get together, social,
  mixer, gala, banquet, prom, ball, fundraiser, auction, bake sale, yard sale, garage sale, fair, fete, festival, carnival,
  parade, rally, hen do, stag do, leaving do, work do, sleepover, playdate, play date, date night, movie night, game night,
  games night, quiz night, trivia night, poker night, night out, happy hour, drinks, cocktails, barbecue, barbeque, bbq,
  cookout, picnic, potluck, brunch, luncheon, lunch, dinner, supper, breakfast, tasting, reservation, book club,
  book group, study group, book launch, book signing, launch, opening, premiere, exhibition, concert, gig, show, recital,
  performance, play, musical, opera, ballet, pantomime, panto, nativity, matinee, rehearsal, practice, tryouts, match,
  game, fixture, scrimmage, tournament, championship, championships, competition, playoff, playoffs, final, finals,
  semifinal, semi-final, race, marathon, triathlon, regatta, 5k, 10k, parkrun, exam, exams, midterm, midterms, test,
  quiz, viva, defense, defence, flight, flights, ferry, retreat, camp, hackathon, photoshoot, photo shoot, shoot, event`);

/** Occasions only before "with": "coffee with Ana". */
export const SHARED_ACTIVITIES = defineWords(`
  coffee tea call drink beer beers pint pints date golf tennis squash movie movies cinema`);

/** Make the verb before them a modifier: "review meeting", "swim lesson". */
export const MODIFIED_OCCASIONS = defineWords(
  "meeting session class lesson lessons practice rehearsal appointment appt meet",
);

/** Occasions that can open an item directly after another item's object. */
export const STANDALONE_OCCASIONS = defineWords(`
  dentist doctor doctor's doctors haircut lunch dinner brunch coffee drinks flight interview`);

export const MEALS = defineWords("breakfast brunch lunch dinner supper coffee drinks");

export const BIRTHDAY_WORDS = defineWords("birthday bday b-day b'day birthdays");

/** Say that their subject is away: "Dad out of town". */
export const TRAVEL_STATES = defineTerms(`
  away, traveling, travelling, out of town, out of state, out of the country, abroad, overseas, on tour, on the road`);

export const TRAVEL_NOUNS = defineWords("trip roadtrip getaway");

/** Say that their subject is not at work: "Ana on leave". */
export const LEAVE_STATES = defineTerms(`
  off, on leave, annual leave, maternity leave, paternity leave, parental leave, sick leave, study leave, pto, ooo,
  out of office, out of the office, on sabbatical, vacationing, holidaying`);

export const LEAVE_NOUNS = defineWords("vacation vacay holiday holidays hols staycation honeymoon");

/** Stand between a subject and its absence: "Dad will be away", "Ana is going on holiday". */
export const ABSENCE_LINKS = defineWords(`
  is are am will be going goes go gonna to on a an the has have taking takes take leaving leaves heading flying also
  still all both away off out working staying her his their my our`);
