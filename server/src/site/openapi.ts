import {
  ErrorReply,
  routes,
  type Audience,
  type Route,
} from '@turnout/contract';
import { z } from 'zod';
import { getSuccessStatus } from '../http/serve';

const audiences: Record<Audience, string> = {
  anyone: 'Open to all.',
  signed_in: 'For anyone who is signed in.',
  participant: 'For admins, members and guests.',
  map: 'For admins, members and, where the policy allows, guests.',
  staff: 'For admins and members.',
  admin: 'For admins.',
};

const orgHeader = {
  name: 'X-Org-Id',
  in: 'header',
  description:
    'The organization. Someone who has exactly one may leave it out.',
  schema: { type: 'string', format: 'uuid' },
};

const bytes = { type: 'string', format: 'binary' };

const upload = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      properties: { name: { type: 'string' }, file: bytes },
      required: ['file'],
    },
  },
};

const toJsonSchema = (schema: z.ZodType, io: 'input' | 'output') => ({
  ...z.toJSONSchema(schema, { io }),
  $schema: undefined,
});

const describeJsonContent = (
  schema: z.ZodType | undefined,
  io: 'input' | 'output',
) => schema && { 'application/json': { schema: toJsonSchema(schema, io) } };

function describeParameters(
  location: 'path' | 'query',
  fields: z.ZodObject = z.object({}),
) {
  const { properties = {}, required = [] } = toJsonSchema(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(operationId: string, route: Route) {
  const isInOrg = route.who !== 'anyone' && route.who !== 'signed_in';
  const request =
    route.file === 'upload' ? upload : describeJsonContent(route.body, 'input');
  const reply =
    route.file === 'download'
      ? { '*/*': { schema: bytes } }
      : describeJsonContent(route.reply, 'output');
  return {
    operationId,
    summary: route.summary,
    description: audiences[route.who],
    security: route.who === 'anyone' ? [] : [{ bearer: [] }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
      ...(isInOrg ? [orgHeader] : []),
    ],
    requestBody: request && { required: true, content: request },
    responses: {
      [getSuccessStatus(route)]: { description: 'Done.', content: reply },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** The route table as an OpenAPI document. */
export function describeApi(publicUrl: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describeOperation(name, route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Turnout', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'A stable reason, and a sentence for people.',
          content: describeJsonContent(ErrorReply, 'output'),
        },
      },
    },
  };
}
