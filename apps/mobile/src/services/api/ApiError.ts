/** `network` and `timeout` have no response. `invalidResponse` has a body that fails its schema. */
type ApiErrorKind = 'network' | 'timeout' | 'status' | 'invalidResponse';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, for kind `status`. */
  readonly status: number | null;
  /** The API's error code, such as `resort_not_found`. */
  readonly code: string | null;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    { status, code, cause }: ApiErrorDetails = {},
  ) {
    super(message, { cause });
    this.status = status ?? null;
    this.code = code ?? null;
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
