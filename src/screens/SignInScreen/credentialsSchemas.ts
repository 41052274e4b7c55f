import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an email address.';

// Keyboards add a trailing space after autofill, and pasted addresses carry invisible characters.
const emailSchema = z
  .string()
  .overwrite((email) =>
    email
      .normalize('NFKC')
      .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '')
      .toLowerCase(),
  )
  .min(1, 'Enter your email.')
  .regex(z.regexes.unicodeEmail, INVALID_EMAIL_MESSAGE);

export const credentialsSchemas = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') }),
  signUp: z.object({
    // Firebase accepts a domain without a dot, which no password reset could reach.
    email: emailSchema.regex(/@.+\.[^.]{2,}$/, INVALID_EMAIL_MESSAGE),
    password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  }),
  resetPassword: z.object({ email: emailSchema, password: z.string() }),
};

export type SignInMode = keyof typeof credentialsSchemas;
