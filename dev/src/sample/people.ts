import type { Role, UnitStatus } from '@turnout/contract';

export const orgName = 'Lakeshore Public Safety';

export const agencyColors = {
  Fire: '#DC2626',
  Police: '#2563EB',
  EMS: '#047857',
};

export type AgencyName = keyof typeof agencyColors;

export interface SamplePerson {
  identifier: string;
  displayName: string;
  callsign: string;
  role: Role;
  agency: AgencyName | null;
}

/** Each makes a unit show one thing that goes wrong in the field. None of them answers an alert. */
type Trouble = 'silent' | 'stale_fix' | 'location_denied';

export interface SampleUnit extends SamplePerson {
  status: UnitStatus;
  trouble?: Trouble;
}

/** Those whom a developer signs in as. */
export const accounts = {
  admin: {
    identifier: 'admin@example.org',
    displayName: 'Dana Whitfield',
    callsign: 'DISPATCH',
    role: 'admin',
    agency: null,
  },
  member: {
    identifier: 'member@example.org',
    displayName: 'Marcus Bell',
    callsign: 'E-7',
    role: 'member',
    agency: 'Fire',
  },
  guest: {
    identifier: 'guest@example.org',
    displayName: 'Priya Raman',
    callsign: 'GAS-1',
    role: 'guest',
    agency: null,
  },
} satisfies Record<Role, SamplePerson>;

type Crew = [
  callsign: string,
  name: string,
  status?: UnitStatus,
  trouble?: Trouble,
];

const crewsOf = (agency: AgencyName, crews: Crew[]): SampleUnit[] =>
  crews.map(([callsign, displayName, status = 'available', trouble]) => ({
    identifier: `${callsign.toLowerCase()}@units.example.org`,
    displayName,
    callsign,
    role: 'member',
    agency,
    status,
    trouble,
  }));

export const units = [
  ...crewsOf('Fire', [
    ['BC-1', 'Helen Kowalski', 'on_scene'],
    ['E-12', 'José Álvarez', 'en_route'],
    ['E-5', 'Tom Brennan', 'on_scene'],
    ['E-14', 'Aisha Grant'],
    ['E-18', 'Victor Nowak', 'available', 'silent'],
    ['E-26', 'Grace Lindqvist'],
    ['T-2', 'Andre Coleman', 'en_route'],
    ['T-6', 'Megan O’Rourke'],
    ['SQ-1', 'Luis Ortega', 'out_of_service', 'stale_fix'],
  ]),
  ...crewsOf('Police', [
    ['P-110', 'Renee Washington', 'on_scene'],
    ['P-111', 'Daniel Cho', 'en_route'],
    ['P-114', 'Carla Mendez'],
    ['P-121', 'Sam Okafor'],
    ['P-123', 'Nora Haddad'],
    ['P-125', 'Peter Novak', 'available', 'silent'],
    ['P-132', 'Tanya Brooks'],
    ['P-134', 'Owen Fitzgerald', 'available', 'location_denied'],
    ['K9-3', 'Miles Tran'],
  ]),
  ...crewsOf('EMS', [
    ['M-41', 'Sofia Petrov', 'on_scene'],
    ['M-42', 'Jamal Wright', 'en_route'],
    ['M-45', 'Emily Nakamura'],
    ['M-53', 'Ravi Desai'],
    ['A-11', 'Chloe Martin'],
    ['A-28', 'Ben Adeyemi'],
    ['EMS-4', 'Laura Schultz'],
  ]),
];
