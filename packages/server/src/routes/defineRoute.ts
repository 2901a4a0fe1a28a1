// Declares a route once. The router and /openapi.json are both built from these
// declarations, so no route can skip authentication, validation or the docs.

import type { Request, Response } from 'express';
import type { z } from 'zod';
import {
  authenticatePassenger,
  authenticateStaff,
} from '../middleware/authenticate';
import { createBodyReader, type BodyFormat } from '../middleware/requestBody';
import type { Instance } from '../realtime/instance';
import type { ResponseCache } from '../realtime/responseCache';
import type { SessionClaims } from '../services/auth/sessionTokens';
import type { ServerContext } from '../services/context';
import { queueForLock, type LockName } from '../services/locks';
import { runAudited } from '../services/staff/auditTrail';
import { parseInput } from '../services/validation';

const BODY_LIMIT_KILOBYTES = 32;
const STAFF_BODY_LIMIT_KILOBYTES = 512;

interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Defaults to `json`. */
  bodyFormat?: BodyFormat;
  response?: z.ZodType<Result>;
  /** For a handler that returns text instead of JSON, such as `text/html`. */
  responseMediaType?: string;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: number;
}

export interface Route extends RouteContract {
  access: 'public' | 'passenger' | 'staff';
  execute(
    instance: Instance,
    request: Request,
    response: Response
  ): Promise<unknown>;
}

interface HandlerInput<Params, Query, Body> {
  context: ServerContext;
  instance: Instance;
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string;
  /** For a handler that sets its own status or headers. */
  httpResponse: Response;
}

interface RouteDefinition<
  Params,
  Query,
  Body,
  Result,
  Caller = unknown,
> extends RouteContract<Params, Query, Body, Result> {
  /** Returns the response, or the `ResponseCache` that holds it. */
  handle(
    input: HandlerInput<Params, Query, Body> & Caller
  ): NoInfer<Result | Promise<Result>> | ResponseCache;
}

function createInputReader<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  bodyLimitKilobytes: number
): (
  instance: Instance,
  request: Request,
  response: Response
) => Promise<HandlerInput<Params, Query, Body>> {
  const readBody = createBodyReader(
    contract.bodyFormat ?? 'json',
    bodyLimitKilobytes
  );
  // Without a schema the type parameter is `undefined`, so the casts hold.
  return async (instance, request, response) => ({
    instance,
    context: instance.context,
    params: (contract.params &&
      parseInput<Params>(contract.params, request.params, 'path')) as Params,
    query: (contract.query &&
      parseInput<Query>(contract.query, request.query, 'query')) as Query,
    body: (contract.body &&
      parseInput(
        contract.body,
        await readBody(request, response),
        'body'
      )) as Body,
    ipAddress: request.ip ?? 'unknown',
    httpResponse: response,
  });
}

export function definePublicRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(definition: RouteDefinition<Params, Query, Body, Result>): Route {
  const readInput = createInputReader(definition, BODY_LIMIT_KILOBYTES);
  return {
    ...definition,
    access: 'public',
    async execute(instance, request, response) {
      return definition.handle(await readInput(instance, request, response));
    },
  };
}

export function definePassengerRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  definition: RouteDefinition<
    Params,
    Query,
    Body,
    Result,
    { session: SessionClaims }
  >
): Route {
  const readInput = createInputReader(definition, BODY_LIMIT_KILOBYTES);
  return {
    ...definition,
    access: 'passenger',
    async execute(instance, request, response) {
      const session = await authenticatePassenger(instance, request);
      const input = await readInput(instance, request, response);
      return definition.handle({ ...input, session });
    },
  };
}

/** A staff write runs in one transaction with its audit entry. */
export function defineStaffRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  definition: RouteDefinition<Params, Query, Body, Result> & {
    /** The body's fields for the audit trail; never a passenger's data. */
    getAuditDetails?(body: Body): Record<string, unknown>;
    /** The lock that `handle` takes, if an import can hold it for long. */
    lockName?: LockName;
  }
): Route {
  const readInput = createInputReader(definition, STAFF_BODY_LIMIT_KILOBYTES);
  return {
    ...definition,
    access: 'staff',
    async execute(instance, request, response) {
      const keyName = await authenticateStaff(instance, request);
      const input = await readInput(instance, request, response);
      if (definition.method === 'get') return definition.handle(input);

      const auditedAction = {
        actor: `key:${keyName}`,
        action: `${request.method} ${definition.path}`,
        details: {
          ...input.params,
          ...definition.getAuditDetails?.(input.body),
        },
      };
      const runWrite = (): Promise<unknown> =>
        runAudited(instance.context, auditedAction, async context =>
          definition.handle({ ...input, context })
        );
      const { lockName } = definition;
      return lockName ? queueForLock(lockName, runWrite) : runWrite();
    },
  };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
