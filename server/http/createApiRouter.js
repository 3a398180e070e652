import { getBusinessDay } from '@qistwar/core/days.js';
import { hasPermission, PERMISSIONS } from '@qistwar/core/roles.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import express from 'express';
import { UUID_REGEX } from 'valibot';
import { authenticateRequest } from '../auth/authenticateRequest.js';
import { WriteOutcome } from '../writes/runWrite.js';
import { createForbiddenError, createNotFoundError, HttpError } from './errors.js';

const MAX_JSON_BODY_BYTES = 100 * 1024;
const ACCESS_RULES = ['public', 'user', ...Object.keys(PERMISSIONS)];

export async function authorizeRequest(access, request, dependencies) {
  if (access === 'public') return {};
  const identity = await authenticateRequest(request, dependencies);
  if (access === 'user') return identity;
  // The Outbox names the business, so that a queued change never lands in the user's next one.
  const expectedBusinessId = request.get('X-Business-Id') ?? identity.member?.businessId;
  if (!identity.member || identity.member.businessId !== expectedBusinessId) {
    throw new HttpError(403, 'no_business', 'You are not a member of a business.');
  }
  if (!hasPermission(identity.member.role, access)) throw createForbiddenError();
  return identity;
}

/** A path parameter named `id` or `…Id` is a UUID; anything else there names no record. */
function parsePathParameters(params) {
  const parsed = { ...params };
  for (const [name, value] of Object.entries(params)) {
    if (name !== 'id' && !name.endsWith('Id')) continue;
    if (!UUID_REGEX.test(value)) throw createNotFoundError('record');
    parsed[name] = value.toLowerCase();
  }
  return parsed;
}

/** `response.json` would also parse and rebuild the content type, and check for a fresh cache. */
function sendJson(response, status, value) {
  const body = JSON.stringify(value);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', Buffer.byteLength(body));
  response.status(status).end(body);
}

function sendResult(response, status, result) {
  if (response.headersSent) return;
  if (result instanceof WriteOutcome)
    sendResult(response, result.isRepeat ? 200 : status, result.record);
  else if (result === undefined) response.status(204).end();
  else sendJson(response, status, result);
}

function createRouteHandler(route, dependencies) {
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const identity = await authorizeRequest(route.access, request, dependencies);
    await route.upload?.(request, response);
    const now = dependencies.clock.now();
    const result = await route.handle({
      businessId: identity.member?.businessId,
      now,
      today: getBusinessDay(now),
      params: parsePathParameters(request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
      ...dependencies,
      ...identity,
    });
    sendResult(response, route.status ?? 200, result);
  };
}

/**
 * Mounts routes of the form `{ method, path, access, status?, query?, body?, upload?, handle }`.
 * `access` is 'public', 'user' or a permission. `upload(request, response)` reads a multipart body
 * once access is granted. `handle(context)` returns the JSON to send, or sends a response itself.
 */
export function createApiRouter(routes, dependencies) {
  const router = express.Router();
  router.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  for (const route of routes) {
    if (!ACCESS_RULES.includes(route.access)) {
      throw new Error(`Route ${route.method} ${route.path} has invalid access: ${route.access}`);
    }
    router[route.method](route.path, createRouteHandler(route, dependencies));
  }
  router.use(() => {
    throw createNotFoundError('address');
  });
  return router;
}
