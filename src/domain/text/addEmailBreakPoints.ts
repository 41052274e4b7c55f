const ZERO_WIDTH_SPACE = '\u200b';

/** For display only. Lets `email` wrap before its "@" and before each dot but the last, instead of inside a word. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`);
}
