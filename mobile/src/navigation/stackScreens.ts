import type { Role } from '@turnout/contract';
import { difference } from 'es-toolkit';
import { joinScreens, settingsScreens } from './accountScreens';
import { adminScreens } from './adminScreens';
import { alertScreens } from './alertScreens';
import { commsScreens } from './commsScreens';
import { mapScreens } from './mapScreens';

/** Every screen that opens over the tabs. No path may be one of the API's. */
export const stackScreens = {
  ...joinScreens,
  ...settingsScreens,
  ...adminScreens,
  ...commsScreens,
  ...mapScreens,
  ...alertScreens,
};

type ScreenName = keyof typeof stackScreens;

const namesOf = <Table extends object>(table: Table) =>
  Object.keys(table) as (keyof Table)[];

const adminOnly: ScreenName[] = [
  ...namesOf(adminScreens),
  'Records',
  'Broadcast',
  'RollCall',
];
const staffOnly: ScreenName[] = ['NewDirect', 'NewGroup', 'AddPeople'];

const closedTo: Record<Role, ScreenName[]> = {
  admin: [],
  member: adminOnly,
  guest: [...adminOnly, ...staffOnly],
};

/** A screen that is left out cannot be opened by a link, and closes when a role is lowered. */
export const screensFor = (role: Role | undefined): ScreenName[] =>
  role
    ? difference(namesOf(stackScreens), closedTo[role])
    : namesOf(joinScreens);
