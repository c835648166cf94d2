import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept the HTTP method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends PathFor<M>> = paths[P][M];

type Json<Body> = { content: { 'application/json': Body } };

export type RequestInput<M extends Method, P extends PathFor<M>> = (Operation<M, P> extends {
  requestBody: Json<infer Body>;
}
  ? { body: Body }
  : unknown) &
  (Operation<M, P> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : unknown);

export type Reply<M extends Method, P extends PathFor<M>> =
  Operation<M, P> extends { responses: { 200: Json<infer Body> } | { 201: Json<infer Body> } }
    ? Body
    : void;

/** A request in plain JSON, so that the outbox can store it. */
export interface SerializedRequest {
  method: Method;
  url: string;
  query?: unknown;
  body?: unknown;
}
