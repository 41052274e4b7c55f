import type { TaskIcon } from './taskIcons';

/**
 * Tested against the folded title, and the first match wins. A word with several meanings, such as
 * "run", "book" or "post", matches only as the first word or in a phrase.
 */
export const TITLE_KEYWORDS: readonly (readonly [TaskIcon, RegExp])[] = [
  // A habit about the phone is no call.
  [
    'phone-portrait',
    /\b(no (phones?|screens?|scrolling)|phone (away|off|down|free)|screen time|social media)\b/,
  ],

  // A leading verb outranks its object: "Call the dentist" is a call.
  ['call', /^(call|ring|facetime|phone(?! (bill|case|charger|contract)))\b/],
  ['mail', /^(e-?mail|reply|respond|text(?! ?book)|message|write (to|back))\b/],
  ['cart', /^(buy|order|shop)\b/],
  ['card', /^(pay|transfer|invoice)\b/],
  ['book', /^(re-?)?read\b/],
  ['home', /^(clean|tidy|wash|declutter|descale|vacuum|hoover|iron|mop|dust)\b(?! .*\b(inbox|code|data)\b)/],

  // Phrases whose words have another meaning alone.
  ['car', /\b(school run|driving (lesson|test)|(pick up|drop off) (the )?(kids|children))\b/],
  ['cart', /\b(errands?|(grocery|food|supermarket) (run|shop))\b/],
  ['walk', /\b\d[\d,]{3,} steps\b|\b\d+k steps\b/],
  ['paw', /\b(dog|cat|puppy|kitten|vet|litter)s?\b/],
  ['medkit', /\b((blood|eye) tests?|eye exam|check-?up|flu (jab|shot))\b/],
  ['home', /\b(spring clean(ing)?|(make|change) (the )?(bed|sheets))\b/],
  ['code-slash', /\b(pull request|unit tests?|run (the )?tests|code review)\b/],
  ['walk', /\b(walk(?![ -]through)|walking|stroll|hike|hiking)s?\b/],
  ['barbell', /^run$|^run \d|\b(a|morning|evening|long|easy|tempo|park|km|mile|\dk|\d\dk) ?run\b/],

  ['medkit', /\b(dentist|doctor|dr|gp|pharmacy|prescription|therapy|therapist|physio|optician)s?\b/],
  ['medkit', /\b(hospital|meds|medication|medicine|vitamins?|vaccine)\b/],
  ['barbell', /\b(gym|workout|yoga|pilates|swim|swimming|jog|jogging|stretch|stretching|weights|cardio)\b/],
  ['barbell', /^(exercise|running|work out|training)$|\b(go running|leg day|strength training|climbing)\b/],
  ['football', /\b(football|soccer|tennis|basketball|netball|rugby|badminton|padel|volleyball)\b/],
  ['gift', /\b(birthday|gifts?|anniversary|wedding|party|wrap presents?)\b/],
  ['restaurant', /\b(breakfast|brunch|lunch|dinner|supper|cook|cooking|bake|baking|meal|eat)s?\b/],
  ['school', /\b(lecture|seminar|tutorial|exam|homework|coursework|flashcard|quiz|lab(?! report))s?\b/],
  ['people', /\b(meet|meeting|interview|stand-?up|one-on-one|1:1|catch up with|drinks with)s?\b/],
  ['call', /\b(phone|video|team|client|sales|zoom) calls?\b|\bcall with\b/],
  ['easel', /\b(slide|presentation|pitch deck)s?\b/],
  ['document-text', /\b(essay|thesis|dissertation|report|assignment|proposal|cv|application)s?\b/],
  ['card', /\b(bills|(gas|water|phone|energy|electricity) bill|invoices?|budget|tax|taxes|rent)\b/],
  ['card', /\b(bank(?! holiday)|expenses?|insurance|mortgage|subscriptions?|refund)\b/],
  ['mail', /\b(e-?mails?|inbox|letters?|parcels?|post office)\b/],
  ['cart', /\b(shopping|groceries|supermarket|milk|bread|eggs|batteries)\b/],
  ['airplane', /\b(flight|trip|travel|passport|airport|hotel|suitcase|vacation)s?\b/],
  ['code-slash', /\b(coding|bugs?|debug|deploy|refactor)\b/],
  ['hammer', /\b(fix|repair|assemble|plumber|electrician|boiler|diy)\b/],
  ['bicycle', /\b(bike|bicycle|cycling)\b|^cycle\b/],
  ['car', /\b(car|commute|petrol|mot)\b|^drive\b/],
  ['train', /\b(the train|train (to|tickets?|home))\b/],
  ['musical-notes', /\b(music|piano|guitar|violin|drums|choir|singing|concert|band practice)\b/],
  ['school', /\b(study|studying|revise|revision|class|classes|lesson|course|problem set)s?\b/],
  ['document-text', /\b(write|writing|draft|edit|outline|proofread|journal|notes|paperwork|forms?)\b/],
  ['book', /\b(reading|chapters?|library|textbook|book club)\b/],
  ['color-palette', /\b(design|drawing|sketch|paint|painting)\b|^draw\b(?! up)/],
  ['home', /\b(cleaning|laundry|dishes|dishwasher|washing|ironing|chores|bins?|recycling|trash|rubbish)\b/],
  ['leaf', /\b(garden|gardening|plants?|repot|lawn|weeding|meditate|meditation)\b/],
  ['water', /^water$|\b(drink( more)? water|of water|hydrate|shower|bath|floss|teeth)\b/],
  ['cut', /\b(haircut|hairdresser|barber)s?\b/],
  ['film', /\b(cinema|movie|film)s?\b/],
  ['cafe', /\b(coffee|tea)\b|\b(break|rest)$/],
  ['bed', /\b(nap|sleep|bedtime)\b/],

  // General verbs apply only when nothing more specific does.
  ['mail', /^(send|post)\b/],
  ['briefcase', /\b(deep work|client|office|shift)s?\b|^work$/],
  ['calendar', /^(book|schedule|reschedule)\b|\bappointments?\b/],
  ['list', /\b(plan|planning|review|admin|organi[sz]e)\b/],
];
