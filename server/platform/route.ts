import type { z } from 'zod';

import type { RateRule } from '@server/context';

import type { Access, Caller } from './access';

/** One API call. Validation, access checks and the OpenAPI document all come from this. */
export interface RouteSpec {
  readonly method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`, with parameters as `:name`. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** The media types of a file sent as the whole body, in place of JSON. */
  readonly upload?: readonly string[];
  /** Fields that it does not list are left out of the answer. Without one, the answer is 204. */
  readonly response?: z.ZodType;
  readonly status?: 200 | 201 | 202;
  /** Counted for each user, or for each IP address when nobody is signed in. */
  readonly rate?: RateRule;
  readonly maxBodyBytes?: number;
}

type Parsed<Spec, Part extends string> =
  Spec extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A public route still learns who calls, when a valid token comes with the request. */
type MaybeCaller = Caller | { readonly user: null; readonly sessionId: null };

export type RouteInput<Spec extends RouteSpec> = (Spec['access'] extends 'public' ? MaybeCaller : Caller) & {
  readonly params: Parsed<Spec, 'params'>;
  readonly query: Parsed<Spec, 'query'>;
  readonly body: Spec extends { upload: unknown } ? Uint8Array : Parsed<Spec, 'body'>;
  readonly idempotencyKey: string | null;
  readonly ip: string;
};

type RouteOutput<Spec> = Spec extends { response: infer Schema } ? z.input<Schema> : void;

export interface Route extends RouteSpec {
  handle(input: object): unknown;
}

/** Declares an API call, and types its handler from the schemas. */
export function route<const Spec extends RouteSpec>(
  spec: Spec,
  handle: (input: RouteInput<Spec>) => NoInfer<RouteOutput<Spec> | Promise<RouteOutput<Spec>>>,
): Route {
  return { ...spec, handle };
}
