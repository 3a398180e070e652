import { once } from 'node:events';
import http from 'node:http';
import querystring from 'node:querystring';
import { text as readText } from 'node:stream/consumers';

/**
 * Converts a valid request to `{ method, path, query, headers, body }`. The body is JSON text or
 * FormData. A mutation may replace it with a Buffer, or add a `queryPrefix` that is not escaped.
 */
export function buildRawRequest([method, target, body], { session }) {
  const [path, queryText] = target.replace(/^\/api\//, '/').split('?');
  const headers = { authorization: `Bearer ${session.accessToken}` };
  const request = { method, path, query: querystring.parse(queryText), headers, body };
  if (body instanceof FormData) return request;
  return {
    ...request,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

/** Returns the request with its body as a Buffer. */
export async function encodeRequestBody(request) {
  if (!(request.body instanceof FormData))
    return { ...request, body: Buffer.from(request.body ?? '') };
  const encoded = new Response(request.body);
  const headers = { 'content-type': encoded.headers.get('content-type'), ...request.headers };
  return { ...request, headers, body: Buffer.from(await encoded.arrayBuffer()) };
}

/** Uses node:http, because fetch would repair or reject what is malformed. */
export async function sendRawRequest(serverUrl, request) {
  const { method, path, queryPrefix = '', query, headers, body } = await encodeRequestBody(request);
  const httpRequest = http.request(serverUrl, {
    method,
    path: `/api${path}?${queryPrefix}${querystring.stringify(query)}`,
    headers: { ...headers, 'content-length': body.length },
  });
  const [response] = await once(httpRequest.end(body), 'response');
  return { status: response.statusCode, text: await readText(response) };
}
