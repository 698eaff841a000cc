export interface FakeRequest {
  method: string;
  /** With the query string. */
  path: string;
  body: unknown;
  token: string | null;
}

type Responder = (request: FakeRequest) => Response | Promise<Response>;

/** Answers the app's requests in a test. A request with no responder fails as a network error. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  private readonly responders = new Map<string, Responder>();
  private readonly rejectCallbacks: ((error: Error) => void)[] = [];

  /** `route` is a method and a path, such as `GET /resorts`. Without a query string it matches any. */
  respond(route: string, body?: unknown, status = 200): void {
    this.respondWith(route, () =>
      body === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(body), { status }),
    );
  }

  respondWithError(route: string, status: number, code: string): void {
    this.respond(route, { code, message: code }, status);
  }

  respondWith(route: string, responder: Responder): void {
    this.responders.set(route, responder);
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  /** Fails every request that has no response yet, as a dropped connection does. */
  dropConnections(): void {
    this.rejectCallbacks.splice(0).forEach((reject) => reject(new TypeError('Connection reset')));
  }

  readonly fetch: typeof fetch = (input, init = {}) => {
    const { pathname, search } = new URL(String(input));
    const request: FakeRequest = {
      method: init.method ?? 'GET',
      path: pathname + search,
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
      token: new Headers(init.headers).get('authorization')?.replace('Bearer ', '') ?? null,
    };
    this.requests.push(request);
    const responder =
      this.responders.get(`${request.method} ${request.path}`) ??
      this.responders.get(`${request.method} ${pathname}`);
    if (!responder) return Promise.reject(new TypeError('Network request failed'));

    return new Promise((resolve, reject) => {
      this.rejectCallbacks.push(reject);
      init.signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
      Promise.resolve(responder(request)).then(resolve, reject);
    });
  };
}
