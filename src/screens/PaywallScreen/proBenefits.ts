import type { ProFeature } from '@/navigation/routes';

import type { Benefit } from './BenefitRow';

interface ProBenefit extends Benefit {
  feature: ProFeature;
  headline: string;
}

const PRO_BENEFITS: readonly ProBenefit[] = [
  {
    feature: 'aiArrange',
    icon: 'sparkles',
    tone: 'accent',
    title: 'AI arrange',
    description: 'Fits tasks around events and routines',
    headline: 'Your day, planned in a tap',
  },
  {
    feature: 'blocking',
    icon: 'shield-checkmark',
    tone: 'priority',
    title: 'App blocking',
    description: 'Keeps distracting apps shut while you focus',
    headline: 'Focus without the scroll',
  },
  {
    feature: 'insights',
    icon: 'stats-chart',
    tone: 'event',
    title: 'Insights and full history',
    description: 'Your best hours, trends and a weekly title',
    headline: 'See when you focus best',
  },
  {
    feature: 'widgets',
    icon: 'grid',
    tone: 'routine',
    title: 'Home-screen widgets',
    description: 'Your next timebox and habits at a glance',
    headline: 'Your day at a glance',
  },
];

/** What Pro adds on this platform, with `tappedFeature` first. */
export function listProBenefits(isBlockingSupported: boolean, tappedFeature?: ProFeature): ProBenefit[] {
  const benefits = PRO_BENEFITS.filter(({ feature }) => feature !== 'blocking' || isBlockingSupported);
  return [
    ...benefits.filter(({ feature }) => feature === tappedFeature),
    ...benefits.filter(({ feature }) => feature !== tappedFeature),
  ];
}

export function getHeadline(tappedFeature?: ProFeature): string {
  return PRO_BENEFITS.find(({ feature }) => feature === tappedFeature)?.headline ?? 'Plan less, finish more';
}
