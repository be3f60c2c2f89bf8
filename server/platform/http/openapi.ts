import { z } from 'zod';

import { errorSchema } from '@core/api/common';

import { name, version } from '../../../package.json';
import type { Access } from '../access';
import type { Route } from '../route';
import { MAX_BODY_BYTES } from './body';

const WHO: Record<Access, string> = {
  public: 'Needs no sign-in.',
  session: 'Needs a session, even one whose sign-up is unfinished.',
  account: 'Needs a finished sign-up. Suspended users may call it.',
  member: 'Needs a finished sign-up and an active account.',
  staff: 'For staff only.',
};

/** OpenAPI 3.1 takes JSON Schema as it is. */
function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([field, described]) => ({
    name: field,
    in: place,
    required: required.includes(field),
    schema: described,
  }));
}

function operation(route: Route): object {
  const { access, body, upload, response, rate, maxBodyBytes = MAX_BODY_BYTES } = route;
  const content = upload
    ? Object.fromEntries(upload.map((type) => [type, {}]))
    : body && json(jsonSchema(body, 'input'));
  return {
    summary: route.summary,
    description: WHO[access] + (rate ? ` At most ${rate.points} calls in ${rate.seconds} seconds.` : ''),
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
    requestBody: content && { description: `At most ${maxBodyBytes} bytes.`, content },
    responses: {
      [response ? (route.status ?? 200) : 204]: {
        description: 'Done.',
        content: response && json(jsonSchema(response, 'output')),
      },
      default: { description: 'Refused or failed.', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function describeApi(routes: readonly Route[], publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: name,
      version,
      description:
        'Amounts are decimal strings in whole tokens, and times are ISO 8601. A call that creates a post or a message takes an optional Idempotency-Key header.',
    },
    servers: [{ url: `${publicUrl}/api` }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorSchema, 'output') },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
