// Health, metrics and the operator's public description.

import { operatorSchema } from '@vaivem/shared';
import { z } from 'zod';
import { UnavailableError } from '../services/errors';
import { getOperator } from '../services/operator/operator';
import { definePublicRoute, defineStaffRoute, type Route } from './defineRoute';

export const systemRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that this instance reaches PostgreSQL',
    response: z.object({ status: z.string() }),
    handle({ instance }) {
      // The change feed queries PostgreSQL every second, so this open route
      // needs no query of its own.
      if (!instance.changeFeed.isConnected) {
        throw new UnavailableError('The database is unavailable.');
      }
      return { status: 'ok' };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/operator',
    summary: "Get the operator's name, time zone and UTC offsets",
    response: operatorSchema,
    handle: ({ context }) => getOperator(context),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/metrics',
    summary: "Get this instance's Prometheus metrics",
    response: z.string(),
    responseMediaType: 'text/plain',
    handle: ({ instance }) => instance.metrics.registry.metrics(),
  }),
];
