import { HttpError } from 'react-admin';

export const TOKEN_KEY = 'traccia.admin.token';
const TIMEOUT_MS = 30_000;

/** The operator's wording for the API's error codes. Other errors show the API's message. */
const ERROR_MESSAGES: Record<string, string> = {
  unknown_username: 'No account has this username.',
  invalid_code: 'That code is not right. Check the latest email.',
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many attempts. Send a new code.',
  rate_limited: 'Too many requests. Wait a few minutes and try again.',
  mail_unavailable: 'The email could not be sent. Try again in a moment.',
  unauthorized: 'Your sign-in has ended. Sign in again.',
  forbidden: 'This account is not an operator. Ask whoever runs the server to grant the role.',
  not_found: 'This record no longer exists.',
  payload_too_large: 'This is too large to send. Split it into smaller parts.',
  internal_error: 'The server had a problem. Try again in a moment.',
};
const UNREACHABLE_MESSAGE = 'The server cannot be reached. Check your connection and try again.';

/** Sends `body` as JSON, or a `File` as CSV. Rejects with an error whose message can be shown. */
export async function sendRequest<Result>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Result> {
  const headers = new Headers();
  const token = localStorage.getItem(TOKEN_KEY);
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body) headers.set('content-type', body instanceof File ? 'text/csv' : 'application/json');

  const response = await fetch(path, {
    method,
    headers,
    body: body instanceof File ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(UNREACHABLE_MESSAGE, { cause });
  });
  if (response.status === 204) return undefined as Result;
  if (response.ok) return response.json();

  // A proxy's error page is not JSON.
  const { code, message } = await response.json().catch(() => ({ message: UNREACHABLE_MESSAGE }));
  throw new HttpError(ERROR_MESSAGES[code] ?? message, response.status);
}
