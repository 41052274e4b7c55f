function toSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** A phrase after one of these describes a noun, as in "the Friday demo". */
export const DETERMINERS = toSet(
  'a an the my our your their his some any no last past previous following other',
);

/** Words that need what follows them. Particles that can end a task, such as "up" and "out", are absent. */
export const DANGLING_WORDS =
  toSet(`these those each every next about after approx approximately around at before
  between by circa during except for from in into of on per since than through thru til till to towards under until
  upon via vs with within without but nor or plus minus & + × = < > ~ if unless not was were re due starting starts
  ends ending expires closes opens deadline least most only just`);

/** Words that start a new part of the sentence, so the phrase before them does not describe them. */
export const CONNECTIVES =
  toSet(`at on in to for with w/ about re and then so but as by from until till before after
  via near over that if because when where regarding called named titled please pls thanks i i'm i’m we you there it
  is my the a an remind starting due - – — | · @`);

/** After a day at the start of a line, these begin the task, as in "Friday call the bank". */
export const TASK_VERBS =
  toSet(`add ask book bring buy call cancel check clean collect do drop email finish fix get go
  have make meet order pay phone pick put renew return ring see send set start submit take text visit wash write`);

/** With a weekday they form a name. */
export const DAY_NAME_PREFIXES =
  toSet(`black good casual cyber easter palm ash shrove maundy holy first second third
  fourth taco meatless giving super bowl ruby freaky fat throwback tgi mothering remembrance pancake business blue manic bloody`);

/** The day after one of these is the task's subject, as in "Plan next week". */
export const PLANNING_VERBS = toSet('plan review organise organize prepare prep schedule');

/** The word after one of these is its object, as in "Pay quarterly". */
export const OBJECT_VERBS = toSet('do finish pay schedule send submit');

/** These take "on" or "by" themselves, as in "work on Monday slides" and "drop by tomorrow". */
export const ON_VERBS = toSet('work focus comment report notes feedback check up based');
export const BY_VERBS = toSet('stop drop swing come pop go pass');

/** The number after one of these is not a time or a date. */
export const NUMBERED_NOUNS =
  toSet(`chapter chapters ch page pages pp p section sections unit units lesson lessons
  question questions problem problems exercise exercises step steps part parts episode episodes season level size age
  ages grade grades week weeks room version verse verses score ratio scale odds pace psalm psalms proverbs genesis
  exodus isaiah matthew luke acts romans corinthians look looking sell buy priced valued`);

/** A time before one of these names it, as in "Book 6am flight". */
export const TIMED_NOUNS = toSet(
  'flight train bus ferry slot meeting appointment class show showing alarm dose news',
);

/** A length next to one of these is not the task's, as in "over 2 hours" and "10 min early". */
export const LENGTH_PREFIXES = toSet('over takes took lasts another extra first final x log');
export const LENGTH_SUFFIXES = toSet('before after ago early earlier late later prior away ahead a per');

export const TIME_ZONES = toSet(
  'utc gmt bst cet cest est edt et cst cdt ct mst mdt pst pdt pt ist jst aest eastern pacific',
);

/** In such a request "for Friday" says when. In "Prepare slides for Friday" it does not. */
export const SCHEDULING_REQUEST =
  /\b(?:remind|alarm|alert|notif|repeats? (?:daily|weekly|monthly|every)|(?:to|on|in|into) (?:my |the )?(?:calend[ae]r|diary|schedule|agenda)|(?:appointment|meeting|event)(?: with(?: \S+){1,3})? for)|^(?:\S+ ){0,4}(?:add|set(?! up)|mark|put|create|schedule|scheduled) /i;

/** In such a request "to Friday" says when. In "Move the dentist to Friday" the move is the task. */
export const ADD_REQUEST = /^(?:please )?(?:add|set) (?!.* from )/i;

/** Such a task is done before the time that follows "for", as in "Book a table for Friday at 8". */
export const PREPARATION =
  /^(?:prep|prepare|pack|buy|print|order|revise|study|finish|(?:book|reserve) (?:a )?(?:table|taxi|cab|room|tickets?))\b/i;

/** The capitalised words of such a task are a work's name, as in "Watch Edge of Tomorrow". */
export const MEDIA_TASK = /^(?:(?:re)?watch|(?:re)?read|listen to|stream|rent|subscribe to) /i;
/** Before "Today" they name a publication. */
export const PUBLICATION_PREFIXES = toSet('usa psychology india history physics christianity');

/** In such a task "at 12" is a price. */
export const SALE_TASK = /^(?:sell|price|bid) /i;

/** In such a task "at 4" is a level, or the number that a count begins with. */
export const LEVEL_TASK =
  /\b(?:(?:start|begin|stop) at \d+,? (?:and |then )*(?:count|number)|(?:dial|volume|thermostat|temperature|limit|counter|numbering) at \d)/i;

/** Such a length is a programme's name, as in "watch 60 minutes". */
export const PROGRAMME_TASK = /\b(?:(?:re)?watch|stream|listen to) \d+ (?:minutes|hours)\b/i;

/** The number after "for" and one of these is an hour, as in "alarm for 7 tomorrow morning". */
export const SCHEDULED_NOUNS = toSet('alarm reminder alert meeting appointment');

export const MORNING_TASK = /\b(?:breakfast|brunch|lunch|wake|sunrise|morning|stand-?up)\b/i;
export const EVENING_TASK =
  /\b(?:dinner|supper|drinks|pub|party|film|movie|cinema|concert|bed|bedtime|eve|evening|night)\b/i;
