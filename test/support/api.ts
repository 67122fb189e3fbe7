import {
  routes,
  type ReplyOf,
  type RequestOf,
  type Role,
  type Route,
  type RouteName,
  type Routes,
} from '@turnout/contract';
import type { Inbox } from '@turnout/dev/src/inbox';
import { randomBytes } from 'node:crypto';
import { Agent } from 'undici';

/** A running server, or a proxy in front of one. */
export interface Endpoint {
  url: string;
  ca?: string;
}

interface Credentials {
  accessToken?: string;
  /** Sent as X-Org-Id. */
  orgId?: string;
}

export interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** JSON, or FormData for an upload. */
  body?: unknown;
  /** Acts in this organization, and not the caller's usual one. */
  orgId?: string;
}

export type Api = ReturnType<typeof apiOf>;
export type Person = Awaited<ReturnType<typeof signIn>>;
type Host = Endpoint & { inbox: Inbox };

export function pathOf(route: Route, { params = {}, query = {} }: Parts) {
  // The Buffer round trip replaces lone surrogates, on which encodeURIComponent throws.
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(Buffer.from(String(params[name])).toString()),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  );
  return search.size > 0 ? `${path}?${search}` : path;
}

/** Calls routes by name. `apiOf(server)` is nobody; `apiOf(otherInstance, person)` is that person there. */
export function apiOf({ url, ca }: Endpoint, credentials: Credentials = {}) {
  const trust = ca ? { dispatcher: new Agent({ connect: { ca } }) } : {};

  const send = (path: string, init: RequestInit = {}) => {
    const { accessToken, orgId } = credentials;
    return fetch(url + path, {
      ...(trust as RequestInit),
      ...init,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(orgId && { 'x-org-id': orgId }),
        ...init.headers,
      },
    });
  };

  /** Sends anything, and gives the status and body whatever they are. */
  async function attempt(name: RouteName, parts: Parts = {}) {
    const route: Route = routes[name];
    const { body, orgId } = parts;
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await send(pathOf(route, parts), {
      method: route.method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(orgId && { 'x-org-id': orgId }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const text = await response.text();
    const repliedJson = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: repliedJson ? JSON.parse(text) : text || undefined,
    };
  }

  /** Gives the reply, or throws if the server refuses. */
  async function call<Name extends RouteName>(
    name: Name,
    parts?: Partial<RequestOf<Routes[Name]>> & Pick<Parts, 'orgId'>,
  ): Promise<ReplyOf<Routes[Name]>> {
    const { status, body } = await attempt(name, parts as Parts);
    if (status >= 400) {
      throw Object.assign(
        new Error(`${name} got ${status} ${body?.reason}: ${body?.message}`),
        {
          status,
          reason: body?.reason,
        },
      );
    }
    return body;
  }

  return { fetch: send, attempt, call };
}

export const newAddress = () => `${randomBytes(6).toString('hex')}@example.org`;

/** Signs in with the real code from the inbox. The same `identifier` again is a second device. */
export async function signIn(
  server: Host,
  {
    identifier = newAddress(),
    name,
    callsign,
    deviceName,
  }: {
    identifier?: string;
    name?: string;
    callsign?: string;
    deviceName?: string;
  } = {},
) {
  const nobody = apiOf(server);
  await nobody.call('requestCode', { body: { identifier } });
  const code = await server.inbox.takeCode(identifier);
  const { user, deviceId, accessToken, refreshToken, expiresAt } =
    await nobody.call('verifyCode', {
      body: { identifier, code, deviceName },
    });
  const facts = {
    userId: user.id,
    identifier,
    deviceId,
    accessToken,
    refreshToken,
    expiresAt,
    orgId: undefined as string | undefined,
  };
  const person = Object.assign(facts, apiOf(server, facts));
  if (name || callsign) {
    await person.call('updateMe', { body: { displayName: name, callsign } });
  }
  return person;
}

/** Brings a person into the admin's organization by invite, and makes it the one that they act in. */
export async function join(
  admin: Person,
  person: Person,
  {
    role = 'member',
    conversationId,
  }: { role?: Role; conversationId?: string } = {},
) {
  const { code } = await admin.call('createInvite', {
    body: { role: role === 'admin' ? 'member' : role, conversationId },
  });
  person.orgId = (await person.call('acceptInvite', { body: { code } })).orgId;
  if (role === 'admin') {
    await admin.call('updateMember', {
      params: { userId: person.userId },
      body: { role },
    });
  }
  return person;
}

/** An organization with its admin ("Admin"), "Member 1" (M-1) ... and "Guest 1" (G-1) ... */
export async function createOrg(
  server: Host,
  { name = 'Lakeside County', members = 0, guests = 0 } = {},
) {
  const admin = await signIn(server, { name: 'Admin', callsign: 'CMD' });
  const org = await admin.call('createOrg', { body: { name } });
  admin.orgId = org.id;

  const enrol = (length: number, role: Role, title: string) =>
    Promise.all(
      Array.from({ length }, async (_, index) => {
        const person = await signIn(server, {
          name: `${title} ${index + 1}`,
          callsign: `${title[0]}-${index + 1}`,
        });
        return join(admin, person, { role });
      }),
    );

  return {
    org,
    admin,
    members: await enrol(members, 'member', 'Member'),
    guests: await enrol(guests, 'guest', 'Guest'),
  };
}
