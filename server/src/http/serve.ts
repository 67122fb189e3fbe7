import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { Route } from '@turnout/contract';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../access/actor';
import { parseInput } from './input';

const routeKey = Symbol('route');

export type AuthorizedRequest = FastifyRequest & { actor?: Actor };

export const getSuccessStatus = (route: Route) =>
  route.reply || route.file ? 200 : 204;

/** The route that a controller method serves, if any. */
export const getRoute = (handler: object): Route | undefined =>
  Reflect.getMetadata(routeKey, handler) as Route | undefined;

export const getRequest = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<AuthorizedRequest>();

/** Registers a controller method as the handler of `route`. */
export const Serve = (route: Route) =>
  applyDecorators(
    RequestMapping({ path: route.path, method: RequestMethod[route.method] }),
    HttpCode(getSuccessStatus(route)),
    SetMetadata(routeKey, route),
    // Compression would remove Content-Length, which download progress needs.
    RouteConfig(route.file === 'download' ? { compress: false } : {}),
  );

/** The validated `{params, query, body}`. */
export const Input = createParamDecorator((_: unknown, context) => {
  const route = getRoute(context.getHandler());
  return route && parseInput(route, getRequest(context));
});

/** The Actor or, on a route that acts in an organization, the OrgActor. */
export const Caller = createParamDecorator(
  (_: unknown, context) => getRequest(context).actor,
);
