import helmet from 'helmet';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web and the documents, whose iframe inherits this policy, use inline styles.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos are fetched with the bearer token or picked locally, so they have no http(s) URL.
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

// An API response is never shown as a page. It gets a policy that allows nothing, and none of the
// headers that concern only pages.
const API_HEADER_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xXssProtection: false,
};

/** Returns the middleware that sets the security headers and keeps clients on HTTPS. */
export function createSecurityMiddleware({ publicUrl }) {
  const isHttps = publicUrl.startsWith('https:');

  function redirectToHttps(request, response, next) {
    if (request.headers['x-forwarded-proto'] !== 'http') return next();
    return response.redirect(308, publicUrl + request.originalUrl);
  }

  const pageOptions = {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: isHttps,
    xFrameOptions: { action: 'deny' },
  };
  const setPageHeaders = helmet(pageOptions);
  const setApiHeaders = helmet({ ...pageOptions, ...API_HEADER_OPTIONS });

  function setHeaders(request, response, next) {
    const middleware = request.url.startsWith('/api/') ? setApiHeaders : setPageHeaders;
    middleware(request, response, next);
  }

  return isHttps ? [setHeaders, redirectToHttps] : [setHeaders];
}
