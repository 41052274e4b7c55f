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

  // Phrases in which a leading verb has another meaning.
  ['water', /^wash (my )?(hair|face)\b/],
  ['medkit', /\b(supplements?|pills?|eye drops|blood donation|give blood)\b/],
  ['home', /\b(meter readings?|read the( \w+)? meter)\b/],

  // A leading verb outranks its object: "Call the dentist" is a call.
  ['call', /^(call(?! of\b)|ring|facetime|zoom with|phone(?! (bill|case|charger|contract)))\b/],
  ['mail', /^(e-?mail|reply|respond|text(?! ?book)|message|write (to|back))\b/],
  ['cart', /^(buy|order(?! of\b)|shop)\b/],
  ['card', /^(pay|invoice)\b|^transfer (money|savings|funds|\W?\d)/],
  ['book', /^(re-?)?read\b/],
  ['home', /^(clean|tidy|wash|declutter|descale|vacuum|hoover|iron|mop|dust)\b(?! .*\b(inbox|code|data)\b)/],

  // Phrases whose words have another meaning alone.
  ['car', /\b(school run|driving (lesson|test)|(pick up|drop off) (the )?(kids|children))\b/],
  ['cart', /\b(errands?|(grocery|food|supermarket) (run|shop))\b/],
  ['walk', /\b\d[\d,]{3,} steps\b|\b\d+k steps\b/],
  ['paw', /\b(dog|cat|puppy|kitten|vet|litter)s?\b/],
  ['medkit', /\b((blood|eye) tests?|eye exam|check-?up|flu (jab|shot))\b/],
  ['home', /\b(spring clean(ing)?|(make|change) (the )?(bed|sheets))\b/],
  ['code-slash', /\b(pull request|unit tests?|(run|write) (the )?tests|code review|review (the )?prs?)\b/],
  ['hammer', /^paint the (\w*room|fence|walls?|ceiling|door|shed|kitchen|hall)\b/],
  ['hammer', /^(change|replace) .*\b(batter(y|ies)|(light ?)?bulbs?|filter|fuse)\b/],
  ['card', /\b(cancel .*membership|standing order|direct debit)\b/],
  ['barbell', /\b((spin|dance|fitness|boxing) class|(push|pull|sit)[ -]ups)\b/],
  ['film', /\b(netflix|tv|(edit|record) (a |the )?videos?)\b/],
  ['game-controller', /\b((board|video) games?|games? night|gaming|chess|xbox|playstation)\b/],
  ['heart', /\b(date night|visit (mum|mom|dad|gran|grandma|grandpa|grandad|parents))\b/],

  // Food is a meal when it is prepared, and shopping when it is fetched or stands alone.
  ['restaurant', /\b(make|making|boil|fry) .*\b(bread|eggs|pancakes|cakes?|soup|pasta|pizza|salad|curry)\b/],
  ['cart', /^((get|grab|pick up) (some |more )?)?(\w+ )?(milk|bread|eggs)\b|^(get )?(a+ )?batteries\b/],

  ['walk', /\b(walk(?![ -]through)|walking|stroll|hike|hiking)s?\b/],
  ['barbell', /^run$|^run \d|\b(a|morning|evening|long|easy|tempo|park|km|mile|\dk|\d\dk) ?run\b/],

  ['medkit', /\b(dentist|doctor|dr|gp|pharmacy|prescription|therapy|therapist|physio|optician)s?\b/],
  ['medkit', /\b(hospital|meds|medication|medicine|vitamins?|vaccine)\b/],
  [
    'barbell',
    /\b(gym|workout|yoga|pilates|swim|swimming|jog|jogging|stretch(?! goal)|stretching|weights|cardio)\b/,
  ],
  ['barbell', /^(exercise|running|work out|training)$|\b(go running|leg day|strength training|climbing)\b/],
  [
    'football',
    /\b(football|soccer|tennis|basketball|netball|rugby|badminton|padel|volleyball|golf|cricket|hockey)\b/,
  ],
  ['gift', /\b(birthday|gifts?|anniversary|wedding|(?<!third[ -])party|presents|wrap present)\b/],
  [
    'restaurant',
    /\b(breakfast|brunch|lunch|dinner|supper|cook|cooking|bake|baking|meal|recipe|defrost|eat)s?\b/,
  ],
  ['school', /\b(lecture|seminar|tutorial|exam|homework|coursework|flashcard|quiz|lab(?! report))s?\b/],
  ['people', /\b(meet|meeting|interview|stand-?up|one-on-one|1:1|retro|(catch up|drinks|sync) with)s?\b/],
  ['call', /\b(phone|video|team|client|sales|zoom) calls?\b|\bcall with\b/],
  ['easel', /\b(slide|presentation|pitch deck)s?\b/],
  ['document-text', /\b(essay|thesis|dissertation|report|assignment|proposal|cv|application)s?\b/],
  ['card', /\b(bills|(gas|water|phone|energy|electricity) bill|invoices?|budget|tax|taxes|rent)\b/],
  ['card', /\b(bank(?! holiday)|expenses?|insurance|mortgage|subscriptions?|refund)\b/],
  ['mail', /\b(e-?mails?|inbox|letters?|parcels?|packages?|post office)\b/],
  ['cart', /\b(shopping|groceries|supermarket)\b/],
  ['airplane', /\b(flight|trip|travel|passport|airport|hotel|suitcase|vacation)s?\b|^pack for\b/],
  ['code-slash', /\b(coding|bugs?(?! spray)|debug|deploy|refactor)\b/],
  ['hammer', /\b(fix(?! (a |the )?typo)|repair|assemble|plumber|electrician|boiler|diy|shelves|gutters)\b/],
  ['bicycle', /\b(bike|bicycle|cycling)\b|^cycle\b/],
  ['car', /\b(car|commute|petrol|mot|t[iy]res?|oil change|driving licen[cs]e)\b|^drive\b/],
  ['train', /\b(the (train|bus)|train (to|tickets?|home))\b/],
  ['musical-notes', /\b(music|piano|guitar|violin|drums|choir|singing|concert|band practice)\b/],
  ['school', /\b(study|studying|revise|revision|class|classes|lesson|(?<!of )course|problem set)s?\b/],
  ['school', /\b(duolingo|(maths?|physics|chemistry|biology|history|spelling) test)\b/],
  ['school', /^(learn|practi[cs]e) (spanish|french|german|italian|japanese|chinese|english)\b/],
  ['document-text', /\b(write|writing|draft|edit|outline|proofread|typos?|journal|notes|paperwork|forms?)\b/],
  ['book', /\b(reading|chapters?|library|textbook|book club)\b/],
  ['color-palette', /\b(design|drawing|sketch|paint|painting)\b|^draw\b(?! up)/],
  [
    'home',
    /\b(cleaning|laundry|dishes|dishwasher|washing|ironing|chores|bins?|recycling|trash|rubbish|garage)\b/,
  ],
  ['leaf', /\b(garden|gardening|plants?|repot|lawn|weeding|meditate|meditation)\b/],
  ['water', /^water$|\b(drink( more)? water|of water|hydrate|shower|bath|floss|teeth|skincare)\b/],
  ['heart', /\bgratitude\b/],
  ['restaurant', /^no (sugar|sweets|snacks|snacking|takeaways?)\b/],
  ['cut', /\b(haircut|hairdresser|barber)s?\b/],
  ['film', /\b(cinema|movie|film)s?\b/],
  ['cafe', /\b(coffee|tea)\b|\b(break|rest)$/],
  ['bed', /\b(nap|sleep|bedtime|go to bed|bed by|lights out)\b/],

  // General verbs apply only when nothing more specific does.
  ['mail', /^(send|post)\b/],
  ['briefcase', /\b(deep work|client|office|timesheet|job|linkedin|(?<=.)shift)s?\b|^work$/],
  ['school', /^learn\b/],
  ['calendar', /^(book|schedule|reschedule)\b|\bappointments?\b/],
  ['list', /\b(plan|planning|review|admin|organi[sz]e)\b/],
];
