import type { IconName } from '@/components/ui';

const DEFAULT_ICON: IconName = 'ellipse-outline';

/** The first row with a matching word wins, so specific activities precede general verbs. */
const ICON_KEYWORDS: readonly [IconName, RegExp][] = [
  ['walk', /\b(walk|stroll|hike)(s|ing)?\b/i],
  ['barbell', /\b(gym|workout|exercise|run|running|yoga|swim|training|stretch)\b/i],
  ['bicycle', /\b(bike|cycle|cycling)\b/i],
  ['medkit', /\b(dentist|doctor|pharmacy|prescription|therapy|physio)\b/i],
  ['restaurant', /\b(breakfast|lunch|dinner|cook|cooking|meal|eat)s?\b/i],
  ['cafe', /\b(coffee|tea|break|rest)\b/i],
  ['call', /\b(call|phone|ring)s?\b/i],
  ['mail', /\b(e-?mail|inbox|reply|send|post)s?\b/i],
  ['people', /\b(meet|meeting|interview|stand-?up|check-in|team)s?\b/i],
  ['cart', /\b(buy|shop|shopping|groceries|order)\b/i],
  ['card', /\b(pay|bill|invoice|budget|tax|taxes|rent|bank|expense)s?\b/i],
  ['easel', /\b(slide|presentation|deck)s?\b/i],
  ['document-text', /\b(write|writing|draft|essay|thesis|report|edit|outline|note)s?\b/i],
  ['book', /\b(read|reading|chapter)s?\b/i],
  ['school', /\b(study|revise|revision|lecture|class|exam|homework|flashcard|seminar)s?\b/i],
  ['code-slash', /\b(code|coding|bug|debug|deploy)s?\b/i],
  ['color-palette', /\b(design|draw|sketch|paint)\b/i],
  ['musical-notes', /\b(music|piano|guitar|practi[cs]e)\b/i],
  ['home', /\b(clean|tidy|laundry|dishes|vacuum|chores)\b/i],
  ['leaf', /\b(garden|plants|meditate|meditation)\b/i],
  ['car', /\b(drive|commute|car)\b/i],
  ['airplane', /\b(flight|trip|travel|pack)s?\b/i],
  ['bed', /\b(nap|sleep)\b/i],
  ['list', /\b(plan|review|admin|organi[sz]e)\b/i],
];

export function getTitleIcon(title: string): IconName {
  return ICON_KEYWORDS.find(([, keywords]) => keywords.test(title))?.[0] ?? DEFAULT_ICON;
}
