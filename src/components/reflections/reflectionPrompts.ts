export const REFLECTION_PROMPTS = [
  {
    name: 'retroWell',
    label: 'What went well?',
    placeholder: 'Small wins count',
    icon: 'sunny',
    tone: 'amber',
  },
  {
    name: 'retroImprove',
    label: 'What could go better?',
    placeholder: 'One thing to try next time',
    icon: 'trending-up',
    tone: 'violet',
  },
  {
    name: 'retroNote',
    label: 'A note for yourself',
    placeholder: 'Anything else on your mind',
    icon: 'pencil',
    tone: 'blue',
  },
] as const;
