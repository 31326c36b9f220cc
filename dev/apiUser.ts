import type { Row } from '@porchlight/domain/core/collection';

interface Answer<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

/** Someone who uses the HTTP API directly: for the sample household, tests and benchmarks. */
export class ApiUser {
  id = '';
  token = '';
  email = '';
  password = '';
  /** The household that paths without a leading slash are under. */
  householdId = '';

  constructor(public origin: string) {}

  /** Text and bytes go as a calendar, and anything else as JSON. */
  async send<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer<Body>> {
    const isFile = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(
      this.origin + (path.startsWith('/') ? path : `/households/${this.householdId}/${path}`),
      {
        method,
        headers: {
          Authorization: `Bearer ${this.token}`,
          'Content-Type': isFile ? 'text/calendar' : 'application/json',
          ...headers,
        },
        body: isFile ? (body as BodyInit) : JSON.stringify(body),
      },
    );
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (await (isJson ? response.json() : response.arrayBuffer())) as Body,
    };
  }

  /** The body of an answer that must be a success. */
  async ok<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Body> {
    const answer = await this.send<Body>(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** Creates a record or runs an action, and returns the record. */
  async post<R extends Row = Row>(path: string, body: unknown = {}): Promise<R> {
    return (await this.ok<{ record: R }>('POST', path, body)).record;
  }

  async patch<R extends Row = Row>(path: string, body: object): Promise<R> {
    return (await this.ok<{ record: R }>('PATCH', path, body)).record;
  }

  async list<R extends Row = Row>(path: string, after?: string): Promise<R[]> {
    const { records, next } = await this.ok<{ records: R[]; next?: string }>(
      'GET',
      after ? `${path}?after=${after}` : path,
    );
    return next ? [...records, ...(await this.list<R>(path, next))] : records;
  }

  async signUp(displayName: string, email: string, password: string): Promise<this> {
    const { token, user } = await this.ok<{ token: string; user: Row }>('POST', '/auth/signup', {
      displayName,
      email,
      password,
    });
    return Object.assign(this, { token, email, password, id: user.id });
  }

  async found(name: string, timeZone: string): Promise<this> {
    this.householdId = (await this.ok<{ household: Row }>('POST', '/households', { name, timeZone })).household.id;
    return this;
  }

  async join(administrator: ApiUser, role: 'member' | 'child' = 'member'): Promise<this> {
    const { invite } = await administrator.ok<{ invite: { code: string } }>('POST', 'invites', { role });
    this.householdId = (await this.ok<{ household: Row }>('POST', '/households/join', invite)).household.id;
    return this;
  }
}
