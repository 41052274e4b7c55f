/** Who runs this deployment of Tidebox. */
export interface Operator {
  name: string;
  contactEmail: string;
  /** The company behind LANGUAGE_MODEL_URL. */
  modelProvider: string;
}

export interface LegalDocument {
  title: string;
  sections: readonly { heading: string; text: string }[];
}

export function createTerms({ name, contactEmail }: Operator): LegalDocument {
  return {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Who provides Tidebox',
        text: `Tidebox is provided by ${name}. Write to ${contactEmail} with any question.`,
      },
      {
        heading: 'Your plans are yours',
        text: 'What you write in Tidebox belongs to you. You can export it or delete it in Settings at any time. Without an account it exists only on this phone, so keep an export if it matters to you.',
      },
      {
        heading: 'Tidebox Pro',
        text: 'Pro belongs to your account and works on each phone that you sign in on. Where subscriptions are offered, you see the price and period before you pay. A subscription renews automatically until you cancel it in the store where you bought it. Deleting the app or your account doesn’t cancel it.',
      },
      {
        heading: 'When Pro ends',
        text: 'Pro features lock and nothing is deleted. The insights already written for you stay readable.',
      },
      {
        heading: 'AI suggestions',
        text: 'Arrangements and insights are suggestions and can be wrong. Your timeline changes only when you accept one. Each account has a daily limit on AI requests.',
      },
      {
        heading: 'What to rely on',
        text: 'Your phone can delay reminders or switch off app blocking, so don’t rely on Tidebox for anything critical, such as medication. It gives no medical advice.',
      },
    ],
  };
}

export function createPrivacyPolicy({ name, contactEmail, modelProvider }: Operator): LegalDocument {
  return {
    title: 'Privacy',
    sections: [
      {
        heading: 'Who is responsible',
        text: `Tidebox is run by ${name}. Write to ${contactEmail} to ask about your data, or to have it corrected or deleted.`,
      },
      {
        heading: 'Without an account',
        text: 'Your data stays on this phone, and in its backup if you back up an iPhone. Tidebox has no adverts, analytics or tracking.',
      },
      {
        heading: 'With an account',
        text: 'Your email address, tasks, timeboxes, focus sessions, routines, habits, reflections, settings, insights and Pro status are stored with Google Firebase, so that they reach your other phones. Other users can’t read them. They are encrypted in transit, but not end to end.',
      },
      {
        heading: 'Error log',
        text: 'This phone keeps a short technical log of errors in the app. It holds nothing you’ve written, and leaves the phone only if you share it.',
      },
      {
        heading: 'AI arrange',
        text: `When you tap AI arrange, the titles, priorities, durations and deadlines of your unplaced tasks go to a language model run by ${modelProvider}, with your free times and working hours. Your email address, notes, reflections and calendar titles never do.`,
      },
      {
        heading: 'Insights',
        text: 'With Pro, the same provider receives figures only, such as minutes focused in each hour and the number of tasks done. It receives nothing that you wrote.',
      },
      {
        heading: 'Calendar and app blocking',
        text: 'Calendar events never leave this phone, and your block list leaves it only in an export that you make. The Android blocker checks only which app is in front, and never reads your screen or what you type. A session keeps a count of blocked attempts, without app names.',
      },
      {
        heading: 'Deleting a task or routine',
        text: 'It stays in Settings, under Recently deleted, for 30 days, on your phones and in your account. Its text is erased the first time Tidebox opens, or with an account syncs, after that, or when you choose Delete for good. Without an account, this can take a few more days if Tidebox hasn’t been opened for a while. Past timeboxes, focus sessions and routine runs keep its title until then, and only their times afterwards. Exports leave the rest of that text out.',
      },
      {
        heading: 'Deleting your data',
        text: 'In Settings, Delete data erases your records here and on the server, and keeps your Pro status and a count of the day’s AI requests. Delete account erases those too, with your sign-in. Your other phones then stop syncing, and keep their copy until you erase it there. After you sign out, a phone keeps your block list, and your plans if some haven’t synced. It lists them under your email address until you erase them.',
      },
    ],
  };
}

/** Google Play requires a way to request deletion without the app. */
export function createDeletionGuide({ name, contactEmail }: Operator): LegalDocument {
  return {
    title: 'Delete your account',
    sections: [
      {
        heading: 'In the app',
        text: 'Open Tidebox, go to Settings, choose Delete account and enter your password. To erase your plans and keep the account, choose Delete data instead.',
      },
      {
        heading: 'Without the app',
        text: `Write to ${contactEmail} from the email address that you sign in with, and ask ${name} to delete your Tidebox account. Never send your password.`,
      },
      {
        heading: 'What is deleted',
        text: 'Your sign-in and email address, and your tasks, timeboxes, focus sessions, routines, habits, reflections, settings, insights and Pro status. Erasing starts as soon as the account is deleted, and can’t be undone.',
      },
      {
        heading: 'What stays',
        text: 'Your other phones keep their copy until you erase it there or uninstall Tidebox, and so do any exports that you made. A subscription continues until you cancel it in the store where you bought it.',
      },
    ],
  };
}
