import type { Client, Method, Outcome, TestServer } from '../testing';
import { dumpTables, restoreTables } from '../testing/dump';
import { upload } from '../testing/uploads';
import { ROUTE_CASES, type RouteCase, type SampleRequest } from './routeCases';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

interface Operation {
  parameters?: { in: string; name: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Route extends RouteCase {
  /** `PUT /teams/{id}/logo` */
  name: string;
  method: Method;
  path: string;
  queryNames: string[];
  jsonBody: JsonSchema | undefined;
  isUpload: boolean;
}

/** Every route of the server's OpenAPI document, with what is expected of it. */
export async function documentedRoutes({ visitor }: TestServer): Promise<Route[]> {
  const { paths } = await visitor.get<{ paths: Record<string, Record<string, Operation>> }>('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, { parameters = [], requestBody }]) => {
      const method = verb.toUpperCase() as Method;
      const name = `${method} ${path}`;
      const routeCase = ROUTE_CASES[name];
      if (!routeCase) throw new Error(`Say in ROUTE_CASES who may call ${name}.`);
      return {
        ...routeCase,
        name,
        method,
        path,
        queryNames: parameters
          .filter((parameter) => parameter.in === 'query')
          .map((parameter) => parameter.name),
        jsonBody: requestBody?.content['application/json']?.schema,
        isUpload: requestBody?.content['multipart/form-data'] !== undefined,
      };
    }),
  );
}

/** Parameters go into the URL as they are, so that a test can send broken encodings. */
export function urlOf({ path }: Route, { params = [], query = {} }: SampleRequest): string {
  const unused = [...params];
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  return (
    path.replace(/{\w+}/g, () => unused.shift() ?? '') + (search.length > 0 ? `?${search.join('&')}` : '')
  );
}

export function callRoute(person: Client, route: Route, request: SampleRequest): Promise<Outcome> {
  const url = urlOf(route, request);
  return route.isUpload ? upload(person, url) : person.send(route.method, url, request.body);
}

export interface Snapshot {
  restore(): Promise<void>;
  isUnchanged(): Promise<boolean>;
}

export async function takeSnapshot({ context }: TestServer): Promise<Snapshot> {
  const { pool } = context.engine;
  const dump = await dumpTables(pool);
  return {
    restore: () => restoreTables(pool, dump),
    isUnchanged: async () => JSON.stringify(await dumpTables(pool)) === JSON.stringify(dump),
  };
}

export function verdictOf({ status }: Pick<Outcome, 'status'>): number | 'ok' {
  return status < 300 ? 'ok' : status;
}
