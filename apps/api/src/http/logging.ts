import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/**
 * JSON logs that hold only the fields listed here. Headers, bodies, query strings and the
 * `detail` of a database error stay out, since they can hold tokens, codes and positions.
 */
export function createLoggerOptions(level: string): LoggerOptions {
  return {
    level,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: ({ name, code, message, stack = '', cause }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
        cause: cause instanceof Error ? cause.message : undefined,
      }),
    },
  };
}
