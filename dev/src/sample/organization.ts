import type { Agency } from '@turnout/contract';
import type { Client } from '@turnout/mobile/src/client';
import type { Actor, Cast } from './cast';
import { accounts, agencyColors } from './people';

/** What the organization is called until all of the sample is in it. */
export const unfinishedName = 'Unfinished sample';

const isInNone = (client: Client) =>
  client.stores.session.getState().memberships.length === 0;

async function addAgencies({ api }: Client): Promise<Agency[]> {
  const { agencies } = await api.listAgencies();
  for (const [name, color] of Object.entries(agencyColors)) {
    if (!agencies.some(agency => agency.name === name)) {
      agencies.push(await api.createAgency({ body: { name, color } }));
    }
  }
  return agencies;
}

async function enrol(
  admin: Client,
  { client, person }: Actor,
  agencies: Agency[],
) {
  const { role, agency } = person;
  if (role !== 'admin' && isInNone(client)) {
    const { code } = await admin.api.createInvite({
      body: { role, maxUses: 1 },
    });
    await client.account.acceptInvite(code);
  }
  const agencyId = agencies.find(({ name }) => name === agency)?.id;
  if (agencyId) {
    await client.account.updateProfile({ agencyId });
  }
}

/** Makes whatever is still missing of the organization, its agencies and its members. */
export async function buildOrganization(cast: Cast): Promise<Agency[]> {
  await Promise.all(
    cast.all.map(({ client, person: { displayName, callsign } }) =>
      client.account.updateProfile({ displayName, callsign }),
    ),
  );
  const admin = cast.named(accounts.admin.callsign).client;
  if (isInNone(admin)) {
    await admin.account.createOrg(unfinishedName);
  }
  const agencies = await addAgencies(admin);
  await Promise.all(cast.all.map(actor => enrol(admin, actor, agencies)));
  return agencies;
}
