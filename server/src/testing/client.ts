import type { RefusalBody } from '@attendance/core/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Outcome<T = unknown> {
  status: number;
  body: T;
  headers: Record<string, unknown>;
}

/** Calls the server in process. `get`, `post` and the like return the body, and throw unless they succeed. */
export class Client {
  constructor(
    readonly app: FastifyInstance,
    readonly token: string | null = null,
  ) {}

  async send<T>(
    method: Method,
    url: string,
    body?: unknown,
    options: InjectOptions = {},
  ): Promise<Outcome<T>> {
    const headers = { ...(this.token && { authorization: `Bearer ${this.token}` }), ...options.headers };
    const response = await this.app.inject({ method, url, payload: body as object, ...options, headers });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json<T>() : (response.rawPayload as T),
      headers: response.headers,
    };
  }

  /** The error and status of a request that must be refused. */
  async refusal(method: Method, url: string, body?: unknown): Promise<RefusalBody & { status: number }> {
    const outcome = await this.send<{ error: RefusalBody }>(method, url, body);
    if (outcome.status < 400) throw new Error(`${method} ${url} was not refused`);
    return { ...outcome.body.error, status: outcome.status };
  }

  private async succeed<T>(method: Method, url: string, body?: unknown): Promise<T> {
    const outcome = await this.send<T>(method, url, body);
    if (outcome.status >= 400)
      throw new Error(`${method} ${url}: ${outcome.status} ${JSON.stringify(outcome.body)}`);
    return outcome.body;
  }

  get<T>(url: string): Promise<T> {
    return this.succeed('GET', url);
  }

  post<T>(url: string, body?: unknown): Promise<T> {
    return this.succeed('POST', url, body);
  }

  put<T>(url: string, body?: unknown): Promise<T> {
    return this.succeed('PUT', url, body);
  }

  patch<T>(url: string, body?: unknown): Promise<T> {
    return this.succeed('PATCH', url, body);
  }

  delete<T>(url: string): Promise<T> {
    return this.succeed('DELETE', url);
  }
}
