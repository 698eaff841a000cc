import { z } from 'zod';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface RequestOptions {
  /** Sent as JSON, or as multipart for `FormData`. */
  body?: unknown;
  timeoutMs?: number;
  /** Fails the request unless this user is the one signed in, so that it never acts on another account. */
  userId?: string;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Credentials {
  userId: string;
  token: string;
}

interface ApiClientDependencies {
  apiUrl: string;
  fetch: typeof fetch;
  getCredentials(): Promise<Credentials | null>;
  onUnauthorized(credentials: Credentials): Promise<void>;
}

/** Every method rejects with an `ApiError`. */
export class ApiClient {
  constructor(private readonly dependencies: ApiClientDependencies) {}

  requestJson<Schema extends z.ZodType>(
    method: Method,
    path: string,
    schema: Schema,
    options: RequestOptions = {},
  ): Promise<z.output<Schema>> {
    return this.request(method, path, options, async (response) => {
      const text = await response.text();
      try {
        return schema.parse(JSON.parse(text));
      } catch (cause) {
        throw new ApiError('invalidResponse', `${method} ${path} returned an invalid body`, {
          cause,
        });
      }
    });
  }

  requestBytes(path: string, options: RequestOptions = {}): Promise<Uint8Array> {
    return this.request(
      'GET',
      path,
      options,
      async (response) => new Uint8Array(await response.arrayBuffer()),
    );
  }

  /** For a request whose response has no content. */
  send(method: Method, path: string, options: RequestOptions = {}): Promise<void> {
    return this.request(method, path, options, async () => undefined);
  }

  private async request<Result>(
    method: Method,
    path: string,
    { body, timeoutMs = REQUEST_TIMEOUT_MS, userId }: RequestOptions,
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { apiUrl, fetch, getCredentials, onUnauthorized } = this.dependencies;
    const credentials = await getCredentials();
    if (userId !== undefined && userId !== credentials?.userId) {
      throw new ApiError('status', `${method} ${path} needs the token of user ${userId}`, {
        status: 401,
      });
    }

    const isJson = body !== undefined && !(body instanceof FormData);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          ...(credentials && { authorization: `Bearer ${credentials.token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);

      const { status } = response;
      if (status === 401 && credentials) await onUnauthorized(credentials);
      const errorBody = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
      throw new ApiError(
        'status',
        errorBody?.message ?? `${method} ${path} returned status ${status}`,
        { status, code: errorBody?.code },
      );
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw controller.signal.aborted
        ? new ApiError('timeout', `${method} ${path} timed out after ${timeoutMs} ms`, { cause })
        : new ApiError('network', `${method} ${path} could not reach the API`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
