import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import {
  routes,
  socketRouteNames,
  type Route,
  type RouteName,
} from '@turnout/contract';
import { getRoute } from '@turnout/server/src/http/serve';
import { difference, zipObject } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../support/server';
import { connect } from '../../support/socket';
import {
  authenticatedCallers,
  callers,
  createFixture,
  type Caller,
} from './fixture';
import { prepareRequest } from './requests';
import { routeTable } from './route-table';

const server = await startServer();
afterAll(server.stop);
const sharedFixture = await createFixture(server);

const routeNames = Object.keys(routeTable) as RouteName[];
const crossOrgIndex = callers.length;

/** These routes change the callers' memberships, so each needs its own fixture. */
const isolatedRoutes: RouteName[] = ['deleteMe', 'leaveOrg', 'acceptInvite'];

const getExpectedStatuses = (name: RouteName, columns: readonly Caller[]) =>
  zipObject(columns, routeTable[name]);

describe('the route table', () => {
  it('has one row for each route in the contract', () => {
    expect(routeNames.toSorted()).toEqual(Object.keys(routes).sort());
  });

  it('covers every controller method except the public metadata routes', () => {
    const servedRoutes = server.app
      .get(DiscoveryService)
      .getControllers()
      .flatMap(({ instance }) =>
        new MetadataScanner()
          .getAllMethodNames(Object.getPrototypeOf(instance))
          .flatMap(methodName => getRoute(instance[methodName]) ?? []),
      );

    expect(
      difference<Route>(servedRoutes, Object.values(routes)).map(
        ({ path }) => path,
      ),
    ).toEqual([
      '/health',
      '/openapi.json',
      '/.well-known/assetlinks.json',
      '/.well-known/apple-app-site-association',
    ]);
  });
});

describe('status for each caller over HTTP', () => {
  it.each(routeNames)('%s', async name => {
    const fixture = isolatedRoutes.includes(name)
      ? await createFixture(server)
      : sharedFixture;
    const statuses: Record<string, number> = {};

    // The admin goes last, because prepareRequest needs their membership.
    for (const caller of callers.toReversed()) {
      const request = await prepareRequest(name, fixture, fixture[caller]);
      statuses[caller] = (await fixture[caller].attempt(name, request)).status;
    }

    expect(statuses).toEqual(getExpectedStatuses(name, callers));
  });
});

describe('status for each caller over the socket', () => {
  it.each(socketRouteNames)('%s', async name => {
    const statuses: Record<string, number> = {};

    for (const caller of authenticatedCallers) {
      const user = sharedFixture[caller];
      const { body, orgId } = await prepareRequest(name, sharedFixture, user);
      const socket = await connect(server, user);
      onTestFinished(socket.close);
      statuses[caller] = (await socket.call(name, body, orgId)).status;
    }

    expect(statuses).toEqual(getExpectedStatuses(name, authenticatedCallers));
  });
});

describe("status for another organization's record ids", () => {
  it.each(routeNames.filter(name => routeTable[name][crossOrgIndex]))(
    '%s',
    async name => {
      const { otherAdmin } = sharedFixture;
      const request = await prepareRequest(name, sharedFixture, otherAdmin);

      const { status } = await otherAdmin.attempt(name, {
        ...request,
        orgId: otherAdmin.orgId,
      });

      expect(status).toBe(routeTable[name][crossOrgIndex]);
    },
  );
});
