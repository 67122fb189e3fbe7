import type { OrgPolicy } from '@turnout/contract';
import { minBy } from 'es-toolkit';

/** How long a person's devices have to confirm an alert before it is texted. */
const unreachedAfterSec = 15;

const steps = ['repeatAt', 'textUnreachedAt', 'textSilentAt'] as const;

type Plan = Record<(typeof steps)[number], Date>;

export const findNextStepTime = (plan: Plan, time: Date): Date | null =>
  minBy(
    steps.map(step => plan[step]).filter(due => due > time),
    Number,
  ) ?? null;

export function planEscalation(sentAt: Date, policy: OrgPolicy) {
  const after = (seconds: number) =>
    new Date(sentAt.getTime() + seconds * 1000);
  const plan: Plan = {
    repeatAt: after(policy.realertAfterSec),
    textUnreachedAt: after(unreachedAfterSec),
    textSilentAt: after(policy.textAfterSec),
  };
  return { ...plan, nextStepAt: findNextStepTime(plan, sentAt) };
}
