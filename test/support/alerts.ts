import type { RequestOf, Routes } from '@turnout/contract';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';
import type { Deployment } from './deployment';

type RollCallBody = Partial<RequestOf<Routes['startRollCall']>['body']>;

export const startRollCall = (admin: Api, body: RollCallBody = {}) =>
  admin.call('startRollCall', { body: { clientId: randomUUID(), ...body } });

/** Creates an agency, assigns `members` to it and returns its id. */
export async function createAgency(
  admin: Api,
  name: string,
  members: Pick<Person, 'userId'>[] = [],
) {
  const { id: agencyId } = await admin.call('createAgency', {
    body: { name, color: '#DC2626' },
  });
  for (const { userId } of members) {
    await admin.call('updateMember', {
      params: { userId },
      body: { agencyId },
    });
  }
  return agencyId;
}

/** Moves the due time of every escalation step `seconds` earlier. */
export const advanceEscalation = (
  { database }: Pick<Deployment, 'database'>,
  seconds: number,
) =>
  database.query(
    `update alerts set
       repeat_at = repeat_at - $1::interval,
       text_unreached_at = text_unreached_at - $1::interval,
       text_silent_at = text_silent_at - $1::interval,
       next_step_at = next_step_at - $1::interval`,
    [`${seconds} seconds`],
  );

/** Parses an export into one record per row, keyed by column heading. */
export const parseCsv = (csv: Uint8Array) =>
  parse<Record<string, string>>(Buffer.from(csv), { bom: true, columns: true });
