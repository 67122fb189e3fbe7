import type { Alert, RosterEntry, Tally } from '@turnout/contract';
import type alerts from '../../i18n/en/alerts';
import type { Tone } from '../../theme';

interface RosterGroup {
  name: keyof typeof alerts.roster.group;
  tone: Tone;
  includes(entry: RosterEntry): boolean;
  getCount(tally: Tally): number;
}

const alertGroups: RosterGroup[] = [
  {
    name: 'not_reached',
    tone: 'danger',
    includes: ({ state }) => state === 'not_reached',
    getCount: ({ recipients, reached }) => recipients - reached,
  },
  {
    name: 'reached',
    tone: 'warning',
    includes: ({ state }) => state === 'reached',
    getCount: ({ reached, acknowledged }) => reached - acknowledged,
  },
  {
    name: 'acknowledged',
    tone: 'success',
    includes: ({ state }) => state === 'acknowledged',
    getCount: ({ acknowledged }) => acknowledged,
  },
];

const rollCallGroups: RosterGroup[] = [
  {
    name: 'need_help',
    tone: 'danger',
    includes: ({ answer }) => answer === 'need_help',
    getCount: ({ needHelp }) => needHelp,
  },
  {
    name: 'unanswered',
    tone: 'warning',
    includes: ({ answer }) => answer === null,
    getCount: ({ recipients, acknowledged }) => recipients - acknowledged,
  },
  {
    name: 'ok',
    tone: 'success',
    includes: ({ answer }) => answer === 'ok',
    getCount: ({ acknowledged, needHelp }) => acknowledged - needHelp,
  },
];

/** The groups that partition a roster, most urgent first. */
export const getRosterGroups = (kind: Alert['kind']): RosterGroup[] =>
  kind === 'roll_call' ? rollCallGroups : alertGroups;
