import { setMaxListeners } from 'node:events';
import type { Inbox } from '../inbox';
import { signInCast, type Cast } from './cast';
import { answerAsCrew } from './crew';
import { writeHistory } from './history';
import { buildOrganization, unfinishedName } from './organization';
import { startPatrols } from './patrol';
import { accounts, orgName, units } from './people';

/** Finishes a sample that is new or was interrupted. A finished one stays as its developer left it. */
async function seed(cast: Cast) {
  const { api, stores } = cast.named(accounts.admin.callsign).client;
  const { memberships } = stores.session.getState();
  if (memberships.every(membership => membership.orgName === unfinishedName)) {
    await writeHistory(cast, await buildOrganization(cast));
    await api.renameOrg({ body: { name: orgName } });
  }
}

/** Makes the sample organization through the server's API, and puts its units on duty. */
export async function startSample(serverUrl: string, inbox: Inbox) {
  const cast = await signInCast(serverUrl, inbox, [
    ...Object.values(accounts),
    ...units,
  ]);
  await seed(cast);
  for (const { callsign } of Object.values(accounts)) {
    await cast.named(callsign).client.session.signOut();
  }

  const stopPatrols = startPatrols(cast);
  const shift = new AbortController();
  setMaxListeners(0, shift.signal);
  for (const { callsign, status, trouble } of units) {
    const actor = cast.named(callsign);
    // The developer may have removed this unit.
    if (actor.client.stores.session.getState().activeOrgId) {
      await actor.client.duty.goOnDuty();
      actor.client.duty.setStatus(status);
    }
    if (!trouble) {
      answerAsCrew(actor, shift.signal);
    }
  }

  return {
    async stop() {
      shift.abort();
      stopPatrols();
      await Promise.all(cast.all.map(({ client }) => client.stop()));
    },
  };
}
