// Serves the OpenAPI document, generated from the route declarations.

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@vaivem/shared';
import { z } from 'zod';
import { BODY_MEDIA_TYPES } from '../middleware/requestBody';
import { definePublicRoute, getSuccessStatus, type Route } from './defineRoute';

function describeRoute(route: Route): RouteConfig {
  const {
    body,
    bodyFormat = 'json',
    response,
    responseMediaType = 'application/json',
  } = route;
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ [route.access]: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: body && {
        required: true,
        content: { [BODY_MEDIA_TYPES[bodyFormat]]: { schema: body } },
      },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: response && { [responseMediaType]: { schema: response } },
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function generateDocument(routes: readonly Route[]): Record<string, unknown> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'passenger', {
    type: 'http',
    scheme: 'bearer',
    description: 'A session token from /auth.',
  });
  registry.registerComponent('securitySchemes', 'staff', {
    type: 'http',
    scheme: 'bearer',
    description: 'A key from `ops key create`.',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const generator = new OpenApiGeneratorV31(registry.definitions);
  return {
    ...generator.generateDocument({
      openapi: '3.1.0',
      info: { title: 'Vaivém API', version: '1.0.0' },
    }),
  };
}

export function createOpenApiRoute(documentedRoutes: readonly Route[]): Route {
  let document: Record<string, unknown> | undefined;
  const route: Route = definePublicRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get this document',
    response: z.looseObject({}),
    handle() {
      document ??= generateDocument([...documentedRoutes, route]);
      return document;
    },
  });
  return route;
}
