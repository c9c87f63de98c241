/** Logs each response with its route pattern. URLs are left out: they hold codes and search text. */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const entry = {
        method: request.method,
        route: request.openapi?.expressRoute ?? request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
        userId: request.user?.id,
      };
      logger.info(entry, 'Request completed');
    });
    next();
  };
}
