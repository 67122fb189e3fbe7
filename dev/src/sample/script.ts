import type { Pin } from '@turnout/contract';
import type { AgencyName } from './people';

export const incident = { lat: 41.8857, lng: -87.6476 };

export type Said =
  string | Pin | { attach: 'sitePlan' | 'hydrantList'; text: string };

export interface SampleConversation {
  /** People are named by callsign. Whoever speaks first starts the conversation. */
  start:
    | { type: 'group' | 'direct'; title?: string; others: string[] }
    | { type: 'broadcast'; agencies: AgencyName[] };
  lines: [callsign: string, said: Said][];
}

export const conversations: SampleConversation[] = [
  {
    start: { type: 'broadcast', agencies: ['Fire'] },
    lines: [
      [
        'DISPATCH',
        'Air pack flow tests are due Friday. Leave spare packs at the Station 5 shop.',
      ],
    ],
  },
  {
    start: {
      type: 'group',
      title: 'Battalion 1',
      others: ['E-7', 'E-12', 'E-5', 'E-14', 'T-2', 'T-6'],
    },
    lines: [
      [
        'BC-1',
        'Standpipe drill moves to 09:00 tomorrow. Bring high-rise packs.',
      ],
      [
        'E-14',
        { attach: 'hydrantList', text: 'Hydrants out of service this week.' },
      ],
      ['E-7', 'Thanks. We’ll mark them on the board.'],
    ],
  },
  {
    start: { type: 'broadcast', agencies: [] },
    lines: [
      [
        'DISPATCH',
        'Lake St is closed from Desplaines to Peoria for a working fire. Use Randolph.',
      ],
    ],
  },
  {
    start: { type: 'direct', others: ['DISPATCH'] },
    lines: [
      ['EMS-4', 'County is on bypass for the next two hours.'],
      ['DISPATCH', 'Copy. Trauma as well?'],
      ['EMS-4', 'No, trauma is still open.'],
    ],
  },
  {
    start: { type: 'direct', others: ['E-7'] },
    lines: [
      ['DISPATCH', 'Can you cover Station 5 while they’re at Lake St?'],
      ['E-7', 'Yes. Topping off the tank, then moving up.'],
    ],
  },
  {
    start: { type: 'direct', others: ['E-7'] },
    lines: [
      [
        'E-12',
        'We still have your thermal camera. I’ll drop it off after this run.',
      ],
    ],
  },
  {
    start: {
      type: 'group',
      title: 'Lake St fire',
      others: ['BC-1', 'E-5', 'E-7', 'E-12', 'T-2', 'P-110', 'M-41', 'GAS-1'],
    },
    lines: [
      [
        'DISPATCH',
        'Working fire at Lake and Halsted. Three-storey brick warehouse, smoke from the second floor.',
      ],
      [
        'BC-1',
        'On scene, taking command. E-5 is stretching a line to the second floor.',
      ],
      [
        'BC-1',
        { lat: 41.8844, lng: -87.6487, label: 'Staging: Randolph and Green' },
      ],
      ['P-110', 'Lake St is closed both ways. Trains are being held.'],
      [
        'DISPATCH',
        {
          attach: 'sitePlan',
          text: 'Pre-plan. The gas shutoff is in the alley.',
        },
      ],
      [
        'GAS-1',
        'Our crew is ten minutes out. Please keep the alley clear for the truck.',
      ],
      ['M-41', 'Rehab is set up at staging. No patients so far.'],
      ['E-12', 'Three minutes out. We’ll take the hydrant on Halsted.'],
    ],
  },
];
