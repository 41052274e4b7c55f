import type { TaskIcon } from './taskIcons';

/** Compounds whose words mean something else alone. They are masked, so the rest of the title decides. */
export const MISLEADING_COMPOUNDS = new RegExp(
  `\\b(${[
    'hot ?dog|corn dog|cat scan|cat \\d',
    'ring (binder|doorbell|light)|call (sheet|for papers)|text analysis|read receipt|post-it( note)?|sticky note',
    'pay attention|iron (level|man)|clean eating|(data|teeth) cleaning|trash talk|garage sale',
    '(food|power|question|bottle) bank|gift aid|book (bag|fair)|report card|floor plan',
    '(cling|stretch) film|tea towel|coffee table|travel (card|mug)|trip hazard|flight of stair',
    'doctor who|tennis elbow|reading (glasses|festival)|ear drum|drawing pin|boiler suit|car boot|toy car',
    '(political|labour|third)[ -]party|stand-?up comedy|(hair|water) slide|pub quiz|pass the parcel',
    '(main|crash) course|first class|(power|nuclear) plant|plant[ -](based|cell)',
    'walk[ -](in|through)|cycle tracking|(spring|term|winter|summer) break',
  ].join('|')})s?\\b`,
  'g',
);

/**
 * Tested against the folded title, and the first match wins. A word with several meanings, such as
 * "run", "book" or "post", matches only as the first word or in a phrase.
 */
export const TITLE_KEYWORDS: readonly { icon: TaskIcon; pattern: RegExp }[] = [
  // A habit about the phone is no call.
  {
    icon: 'phone-portrait',
    pattern: /\b(no (phones?|screens?|scrolling)|phone (away|off|down|free)|screen time|social media)\b/,
  },

  // Phrases in which a leading verb has another meaning.
  { icon: 'water', pattern: /^wash (my )?(hair|face)\b/ },
  { icon: 'medkit', pattern: /\b(supplements?|pills?|eye drops|blood donation|give blood)\b/ },
  { icon: 'home', pattern: /\b(meter readings?|read the( \w+)? meter)\b/ },

  // A leading verb outranks its object: "Call the dentist" is a call.
  {
    icon: 'call',
    pattern:
      /^(call(?! of\b)|ring|facetime|zoom with|phone(?! (bill|case|charger|contract|plan|repair|upgrade)))\b/,
  },
  { icon: 'mail', pattern: /^(e-?mail|reply|respond|text(?! ?book)|message|write (to|back))\b/ },
  { icon: 'cart', pattern: /^(buy|order(?! of\b)|shop)\b/ },
  { icon: 'card', pattern: /^(pay|invoice)\b|^transfer (money|savings|funds|\W?\d)/ },
  { icon: 'book', pattern: /^(re-?)?read\b/ },
  {
    icon: 'home',
    pattern: /^(clean|tidy|wash|declutter|descale|vacuum|hoover|iron|mop|dust)\b(?! .*\b(inbox|code|data)\b)/,
  },

  // The last noun outranks those before it: "Pharmacy exam" is study.
  { icon: 'document-text', pattern: /\b(essay|assignment|form|permission slip|cover letter)s?$/ },
  { icon: 'school', pattern: /\b(lecture|(?<!eye |dental |medical )exam|homework|worksheet|midterm)s?$/ },
  { icon: 'card', pattern: /\b(money|payment|fee|loan)s?$/ },

  // Phrases whose words have another meaning alone.
  {
    icon: 'car',
    pattern: /\b(school run|driving (lesson|test)|(pick up|drop off) (the )?(kids|children))\b/,
  },
  { icon: 'school', pattern: /\b(office hours|parents'? evening|parent[ -]teacher)\b/ },
  { icon: 'cart', pattern: /\b(errands?|(grocery|food|supermarket) (run|shop))\b/ },
  { icon: 'walk', pattern: /\b\d[\d,]{3,} steps\b|\b\d+k steps\b/ },
  { icon: 'paw', pattern: /\b(dog|cat|puppy|kitten|kitty|vet(?! the\b)|litter(?! pick))s?\b/ },
  { icon: 'medkit', pattern: /\b((blood|eye) tests?|eye exam|check-?up|flu (jab|shot))\b/ },
  { icon: 'home', pattern: /\b(spring clean(ing)?|(make|change) (the )?(beds?|sheets))\b/ },
  {
    icon: 'code-slash',
    pattern: /\b(pull request|unit tests?|(run|write) (the )?tests|code review|review (the )?prs?)\b/,
  },
  { icon: 'hammer', pattern: /^paint the (\w*room|fence|walls?|ceiling|door|shed|kitchen|hall(way)?)\b/ },
  { icon: 'hammer', pattern: /^(change|replace) .*\b(batter(y|ies)|(light ?)?bulbs?|filter|fuse)$/ },
  { icon: 'card', pattern: /\b(cancel .*membership|standing order|direct debit)\b/ },
  { icon: 'barbell', pattern: /\b((spin|dance|fitness|boxing) class|(push|pull|sit)[ -]ups)\b/ },
  { icon: 'film', pattern: /\b(netflix|tv|(edit|record) (a |the )?videos?)\b/ },
  {
    icon: 'game-controller',
    pattern: /\b((board|video) games?|games? night|gaming|chess|xbox|playstation)\b/,
  },
  { icon: 'heart', pattern: /\b(date night|visit (mum|mom|dad|gran|grandma|grandpa|grandad|parents))\b/ },

  // Food is a meal when it is prepared, and shopping when it is fetched or stands alone.
  {
    icon: 'restaurant',
    pattern: /\b(make|making|bake|boil|fry) .*\b(bread|eggs|pancakes|cakes?|soup|pasta|pizza|salad|curry)\b/,
  },
  {
    icon: 'cart',
    pattern:
      /^((get|grab|pick up) (some |more )?)?((?!express|pump|paint)\w+ )?(milk|bread|eggs)\b|^(get )?(a+ )?batteries\b/,
  },

  { icon: 'walk', pattern: /\b(walk|walking|stroll|hike|hiking)s?\b/ },
  {
    icon: 'barbell',
    pattern: /^run$|^run \d|\b(a|morning|evening|long|easy|tempo|park|km|mile|\dk|\d\dk) ?run\b/,
  },

  // "Dr" alone is as often a lecturer.
  {
    icon: 'medkit',
    pattern: /\b(dentist|doctor|dr app\w+|gp|pharmacy|prescription|therapy|therapist|physio|optician)s?\b/,
  },
  {
    icon: 'medkit',
    pattern: /\b(hospital|clinic|meds|medication|medicine|vitamins?|vaccine|orthodontist|pa?ediatrician)\b/,
  },
  {
    icon: 'barbell',
    pattern:
      /\b(gym|workout|yoga|pilates|swim|swimming|jog|jogging|stretch(?! goal)|stretching|(?<!paper )weights|cardio)\b/,
  },
  {
    icon: 'barbell',
    pattern: /^(exercise|running|work out|training)$|\b(go running|leg day|strength training|climbing)\b/,
  },
  {
    icon: 'football',
    pattern:
      /\b(football|soccer|tennis|basketball|netball|rugby|badminton|padel|volleyball|golf|cricket|hockey)\b/,
  },
  {
    icon: 'gift',
    pattern: /\b(birthday|gifts?|anniversary|wedding|party|presents|wrap present|(baby|bridal) shower)\b/,
  },
  {
    icon: 'restaurant',
    pattern:
      /\b(breakfast|brunch|lunch(es)?|dinner|supper|cook|cooking|bake|baking|meal|recipe|defrost|eat)s?\b/,
  },
  {
    icon: 'school',
    pattern: /\b(lecture|seminar|tutorial|exam|homework|coursework|flashcard|quiz|lab(?! report))s?\b/,
  },
  {
    icon: 'people',
    pattern:
      /\b((?<!track )meet|meeting|interview|stand-?up|one-on-one|1:1|retro$|(catch up|drinks|sync) with)s?\b/,
  },
  { icon: 'call', pattern: /\b(phone|video|team|client|sales|zoom) calls?\b|\bcall with\b/ },
  { icon: 'easel', pattern: /\b(slides|slide (\d+|deck)|presentation|pitch deck)s?\b/ },
  {
    icon: 'document-text',
    pattern: /\b(essay|thesis|dissertation|(?<=.)report|assignment|proposal|cv|application)s?\b/,
  },
  {
    icon: 'card',
    pattern: /\b(bills|(gas|water|phone|energy|electricity) bill|invoices?|budget|tax|taxes|rent)\b/,
  },
  {
    icon: 'card',
    pattern: /\b(bank(?! holiday)|expenses?|insurance|mortgage|tuition|subscriptions?|refund)\b/,
  },
  { icon: 'mail', pattern: /\b(e-?mails?|inbox|(a|the) letter|letter to|parcels?|package|post office)\b/ },
  { icon: 'cart', pattern: /\b(shopping|groceries|supermarket|nappies|diapers)\b/ },
  {
    icon: 'airplane',
    pattern: /\b(flight|trip|travel|passport|airport|hotel|suitcase|vacation)s?\b|^pack for\b/,
  },
  { icon: 'code-slash', pattern: /\b(coding|fix .*bugs?|bug ?fix|debug|deploy|refactor)\b/ },
  {
    icon: 'hammer',
    pattern: /\b(fix(?! (a |the )?typo)|repair|assemble|plumber|electrician|boiler|diy|shelves|gutters)\b/,
  },
  { icon: 'bicycle', pattern: /\b(bike|bicycle|cycling)\b|^cycle\b/ },
  {
    icon: 'car',
    pattern: /\b(car|commute|petrol|mot|t[iy]res?|oil change|driving licen[cs]e)\b|^drive (?!backup)/,
  },
  { icon: 'train', pattern: /\b(the (train|bus)|train (to|tickets?|home))\b/ },
  {
    icon: 'musical-notes',
    pattern: /\b(music|piano|guitar|violin|drums|choir|singing|concert|band practice)\b/,
  },
  {
    icon: 'school',
    pattern: /\b(study|studying|revise|revision|class|classes|lesson|(?<!of )course|problem set)s?\b/,
  },
  { icon: 'school', pattern: /\b(duolingo|(maths?|physics|chemistry|biology|history|spelling) test)\b/ },
  {
    icon: 'school',
    pattern: /^(learn|practi[cs]e) (spanish|french|german|italian|japanese|chinese|english)\b/,
  },
  {
    icon: 'document-text',
    pattern: /\b(write|writing|draft|edit|outline|proofread|typos?|journal|notes|paperwork|forms?)\b/,
  },
  { icon: 'book', pattern: /\b(reading|chapters?|library|textbook|book club)\b/ },
  { icon: 'color-palette', pattern: /\b(design|drawing|sketch|paint|painting)\b|^draw\b(?! up)/ },
  {
    icon: 'home',
    pattern:
      /\b(cleaning|laundry|dishes|dishwasher|washing|ironing|chores|bins?|recycling|trash|rubbish|garage)\b/,
  },
  { icon: 'leaf', pattern: /\b(garden|gardening|plants?|repot|lawn|weeding|meditate|meditation)\b/ },
  {
    icon: 'water',
    pattern: /^water$|\b(drink( more)? water|of water|hydrate|shower|bath|floss|teeth|skincare)\b/,
  },
  { icon: 'heart', pattern: /\bgratitude\b/ },
  { icon: 'restaurant', pattern: /^no (sugar|sweets|snacks|snacking|takeaways?)\b/ },
  { icon: 'cut', pattern: /\b(haircut|hairdresser|barber)s?\b/ },
  { icon: 'film', pattern: /\b(cinema|movie|film)s?\b/ },
  { icon: 'cafe', pattern: /\b(coffee|tea)\b|\bbreak$|(^|\ba )rest$/ },
  { icon: 'bed', pattern: /\b(nap|sleep|bedtime|go to bed|bed by|lights out)\b/ },

  // General verbs apply only when nothing more specific does.
  { icon: 'mail', pattern: /^(send|post)\b/ },
  { icon: 'briefcase', pattern: /\b(deep work|client|office|timesheet|job|linkedin|(?<=.)shift)s?\b|^work$/ },
  { icon: 'school', pattern: /^learn\b/ },
  { icon: 'calendar', pattern: /^(book|schedule|reschedule)\b|\bappointments?\b/ },
  { icon: 'list', pattern: /\b(plan|planning|review|admin|organi[sz]e)\b/ },
];
