import type { Alert, RosterEntry } from '@turnout/contract';

const alertGroups = [
  { name: 'not_reached', tone: 'danger' },
  { name: 'reached', tone: 'warning' },
  { name: 'acknowledged', tone: 'success' },
] as const;

const rollCallGroups = [
  { name: 'need_help', tone: 'danger' },
  { name: 'silent', tone: 'warning' },
  { name: 'ok', tone: 'success' },
] as const;

const answerOf = ({ answer, ackAt }: RosterEntry) =>
  answer ?? (ackAt ? 'ok' : 'silent');

/** A roster in three parts, with those whom a commander must chase first. */
export const rosterGroups = (kind: Alert['kind'], roster: RosterEntry[]) =>
  (kind === 'roll_call' ? rollCallGroups : alertGroups).map(group => ({
    ...group,
    entries: roster.filter(
      entry =>
        (kind === 'roll_call' ? answerOf(entry) : entry.state) === group.name,
    ),
  }));
