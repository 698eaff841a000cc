import type { ErrorBody } from '@traccia/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError';

const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

/** PostgreSQL's codes for U+0000 in text and in JSON, which it cannot store. */
const NULL_CHARACTER_CODES = ['22021', '22P05'];

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (NULL_CHARACTER_CODES.includes(error.code)) {
    return new ApiError(400, 'invalid_request', 'Text must not contain U+0000');
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    return new ApiError(statusCode, CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request', message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to process the request');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message } satisfies ErrorBody);
}
