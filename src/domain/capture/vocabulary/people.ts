import { defineWords } from "./defineWords";

/** Relatives and roles that name a person without a capital letter. */
export const PERSON_NOUNS = defineWords(`
  mom mum mam mommy mummy mama mother dad daddy papa father parents folks grandma grandpa granny gran grandad granddad
  grandmother grandfather grandparents nan nana nanna abuela abuelo oma opa nonna aunt auntie aunty uncle cousin sister sis
  brother bro son daughter kid kids children twins baby boys girls niece nephew grandson granddaughter grandkids wife
  husband hubby partner girlfriend boyfriend fiance fiancee in-laws mother-in-law father-in-law sister-in-law
  brother-in-law stepmom stepdad godson goddaughter friend neighbor neighbour neighbors neighbours roommate flatmate
  housemate boss manager supervisor colleague coworker assistant intern apprentice client landlord landlady tenant teacher
  tutor coach professor prof nanny sitter babysitter childminder cleaner gardener plumber electrician builder mechanic
  contractor accountant lawyer solicitor doctor dr dentist vet nurse therapist pastor vicar chef receptionist mr mrs ms miss`);

/** Common given names, which dictation and fast typing leave in lower case. */
export const GIVEN_NAMES = defineWords(`
  aaron abby adam ahmed aisha alan alex ali alice alison amanda amara amir amy ana andrea andrew andy angela anna anne
  anthony arjun ashley ava barbara becky ben beth betty bob brad brandon brenda brian bruce callum carl carla carlos carmen
  carol caroline catherine charles charlie charlotte chen chloe chris christine claire clara colin connor craig dan dana
  daniel danny darren dave david debbie deborah dennis derek diana diane diego donna doug dylan ed eddie elena eli elizabeth
  ella ellen ellie emily emma eric erin ethan eva evan fatima felix finn fiona fran fred freya frida gareth gary gemma
  george gina grace graham greg hana hannah harry hassan heather helen henry holly hugo ian imran isaac isabel isla ivan
  jack jackie jacob jake james jamie jane janet jasmine jason javier jay jeff jen jennifer jenny jeremy jess jessica jill
  jim jo joan joe joel john jon jonathan jordan jorge jose joseph josh juan judy julia julie justin karen kate katie kathy
  keith kelly ken kevin kim kyle lara laura lauren layla leah lee lena leo lewis liam lily linda lisa liz logan louise
  lucas lucy luis luke maggie marc marco marcus margaret maria marie mario marta martin mary mason matt matthew maya meg
  megan mei melissa mia michael michelle miguel mike mohammed molly monica nadia nancy naomi natalie nathan neil niamh
  nick nicole nina noah nora oliver olivia ollie omar oscar owen pablo pam patrick paul paula pedro pete peter phil priya
  rachel raj ravi ray rebecca richard rick rita robert roger ron rosa rosie ross ruth ryan sally sam samantha sandra sara
  sarah scott sean sharon simon sofia sophie stephanie stephen steve steven stuart susan tara ted tess theo thomas tim
  tina toby todd tom tommy tony tracy tyler vicky victor vikram wei wendy william yuki yusuf zach zara zoe`);

/** Given names that are also verbs or auxiliaries. */
export const VERB_LIKE_NAMES = defineWords(
  "mark bill chase will may pat rob sue max chip grant nick don skip wade",
);

/** Stand before an absence word without being its subject: "family vacation", "power off". */
export const IMPERSONAL_NOUNS = defineWords(`
  family summer winter spring autumn fall easter christmas xmas thanksgiving school bank public national federal company
  office team beach ski skiing camping road work business field day days week weekend half term annual long short big
  time morning afternoon night water power heating heat gas electric electricity internet wifi lights oven alarm
  sprinklers car van truck boiler game match meeting class everyone nobody`);

export const HONORIFICS = defineWords("dr mr mrs ms miss mx prof professor");

/** The HONORIFICS that are also a noun or a verb: "ring dr friday", "don't miss Friday". */
export const AMBIGUOUS_HONORIFICS = defineWords("dr miss prof professor");
