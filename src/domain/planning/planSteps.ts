import type { DayPlan } from '@/contracts/records';

export type PlanStep = NonNullable<DayPlan['stepReached']>;

export const PLAN_STEPS: readonly PlanStep[] = ['brainstorm', 'prioritize', 'timebox', 'done'];

export function isStepAfter(step: PlanStep, otherStep: PlanStep): boolean {
  return PLAN_STEPS.indexOf(step) > PLAN_STEPS.indexOf(otherStep);
}
