import assert from 'node:assert/strict';
import http from 'node:http';

async function encodeBody(body) {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) {
    return { contentType: 'application/json', content: JSON.stringify(body) };
  }
  const encoded = new Response(body);
  const content = Buffer.from(await encoded.arrayBuffer());
  return { contentType: encoded.headers.get('content-type'), content };
}

/** Uses node:http, which takes much less CPU time than fetch. */
async function sendHttpRequest(apiUrl, { method, path, body, accessToken }) {
  const { contentType, content = '' } = await encodeBody(body);
  const request = http.request(apiUrl + path.replace(/^\/api\//, '/'), {
    method,
    headers: {
      'content-length': Buffer.byteLength(content),
      ...(contentType && { 'content-type': contentType }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
  });
  const response = await new Promise((resolve, reject) => {
    request.on('response', resolve).on('error', reject).end(content);
  });
  const headers = new Headers(response.headers);
  const bytes = Buffer.concat(await response.toArray());
  const hasJsonBody = headers.get('content-type')?.includes('json');
  return { status: response.statusCode, headers, body: hasJsonBody ? JSON.parse(bytes) : bytes };
}

/**
 * An API client over `sendRequest`. `request` returns `{ status, headers, body }` whatever the
 * status; `get`, `post`, `patch` and `delete` assert success and return the body. With a `session`,
 * it refreshes an expired access token, so that tests can move the clock freely.
 */
function createClient(sendRequest, session) {
  const send = (method, path, body) =>
    sendRequest({ method, path, body, accessToken: session?.accessToken });

  let pendingRefresh = null;

  async function refreshSession() {
    const response = await send('post', '/auth/refresh', { refreshToken: session.refreshToken });
    if (response.status === 200) Object.assign(session, response.body);
    pendingRefresh = null;
  }

  async function request(method, path, body) {
    const accessToken = session?.accessToken;
    const response = await send(method, path, body);
    if (response.status !== 401 || !session?.refreshToken) return response;
    if (session.accessToken === accessToken) await (pendingRefresh ??= refreshSession());
    return send(method, path, body);
  }

  const createMethod = (method) => async (path, body) => {
    const response = await request(method, path, body);
    if (response.status >= 300) {
      assert.fail(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    session,
    request,
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export const createApiClient = (apiUrl, session) =>
  createClient((request) => sendHttpRequest(apiUrl, request), session);

/** `server` is a running server, which has an `apiUrl`, or the in-memory fake. */
export const createServerClient = (server, session) =>
  server.apiUrl
    ? createApiClient(server.apiUrl, session)
    : createClient(server.sendRequest, session);
