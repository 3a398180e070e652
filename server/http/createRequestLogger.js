/**
 * Logs each completed request. It logs the route's pattern and never the URL, the headers or the
 * body, which can hold a CNIC, a phone number or a token.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('finish', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      };
      logger.info(entry, 'Request answered');
    });
    next();
  };
}
