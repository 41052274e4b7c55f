/** "1,000". The app is in English, so this needs no Intl call, which is slow on Android. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 task" or "1,000 tasks", for nouns whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
