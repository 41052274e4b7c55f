/** "1 task" or "1,000 tasks", for nouns whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
