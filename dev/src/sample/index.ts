import { setMaxListeners } from 'node:events';
import type { Inbox } from '../inbox';
import { createCast, signIn, type Cast } from './cast';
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

async function startShift(cast: Cast, signal: AbortSignal) {
  signal.addEventListener('abort', startPatrols(cast));
  for (const { callsign, status, trouble } of units) {
    const actor = cast.named(callsign);
    const { duty, stores } = actor.client;
    actor.setPermission(trouble === 'location_denied' ? 'denied' : 'precise');
    // The developer may have removed this unit.
    if (stores.session.getState().activeOrgId) {
      await duty.goOnDuty();
      duty.setStatus(status);
    }
    if (!trouble) {
      answerAsCrew(actor, signal);
    }
  }
}

/** Makes the sample organization through the server's API, and puts its units on duty. */
export async function startSample(serverUrl: string, inbox: Inbox) {
  const cast = createCast(serverUrl, [...Object.values(accounts), ...units]);
  const shift = new AbortController();
  setMaxListeners(0, shift.signal);

  async function stop() {
    shift.abort();
    await Promise.all(cast.all.map(({ client }) => client.stop()));
  }

  try {
    await Promise.all(cast.all.map(actor => signIn(actor, inbox)));
    await seed(cast);
    for (const { callsign } of Object.values(accounts)) {
      await cast.named(callsign).client.session.signOut();
    }
    await startShift(cast, shift.signal);
    return { stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
