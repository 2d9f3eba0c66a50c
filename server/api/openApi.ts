import { z } from 'zod';
import { publisher } from '@/config/publisher';
import { api, type Endpoint } from '@/services/core/contract/api';
import { errorSchema } from '@/services/core/contract/errors';
import { OAUTH } from '@/services/core/contract/oauth';
import { UPLOAD_CONTENT_TYPE } from '@/services/core/contract/uploads';

export const OPENAPI_PATH = '/api/v1/openapi.json';

function jsonSchema(schema: z.ZodType) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io: 'input' });
  return rest;
}

const json = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: jsonSchema(schema) } },
});

const parameters = (place: 'path' | 'query', schema?: z.ZodObject) =>
  Object.entries(schema?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: !field.safeParse(undefined).success,
    schema: jsonSchema(field),
  }));

const operation = (operationId: string, { summary, signedIn, params, query, body, response }: Endpoint) => ({
  operationId,
  summary,
  security: signedIn ? [{ oauth: [] }] : [],
  parameters: [...parameters('path', params), ...parameters('query', query)],
  requestBody: body && {
    required: true,
    content:
      body === 'audio'
        ? { [UPLOAD_CONTENT_TYPE]: {} }
        : { 'application/x-www-form-urlencoded': { schema: jsonSchema(body) } },
  },
  responses: {
    ...(response ? { 200: json('Done', response) } : { 204: { description: 'Done' } }),
    default: json('Refused or failed', errorSchema),
  },
});

export function openApiDocument(origin: string) {
  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries(api)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  const authorizationCode = {
    authorizationUrl: origin + OAUTH.authorizePath,
    tokenUrl: origin + OAUTH.tokenPath,
    scopes: { offline_access: 'Stay signed in' },
  };
  return {
    openapi: '3.1.0',
    info: { title: publisher.appName, version: '1' },
    servers: [{ url: origin }],
    paths,
    components: { securitySchemes: { oauth: { type: 'oauth2', flows: { authorizationCode } } } },
  };
}
