import { z } from 'zod';

import type { Ledger } from '../ledger';

export type Methods = Readonly<Record<string, (params: unknown) => unknown>>;

export const RPC_ERROR = {
  parse: -32700,
  invalidRequest: -32600,
  unknownMethod: -32601,
  invalidParams: -32602,
  internal: -32603,
  preflight: -32002,
  signature: -32003,
  slotNotReached: -32016,
} as const;

export class RpcFailure extends Error {
  constructor(
    readonly code: number,
    message: string,
    readonly data?: unknown,
  ) {
    super(message);
  }
}

export const addressParam = z.string().regex(/^[1-9A-HJ-NP-Za-km-z]{32,44}$/, 'must be a base58 address');

/** A call's trailing settings. Every commitment reads alike here, since each transaction is final at once. */
export function settings<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((given) => given ?? {}, z.object(shape));
}

type Outputs<Params extends readonly z.ZodType[]> = { [Index in keyof Params]: z.output<Params[Index]> };

/** A method whose positional parameters are checked first. Parameters past those named are ignored. */
export function method<const Params extends readonly z.ZodType[]>(
  schemas: Params,
  answer: (...params: Outputs<Params>) => unknown,
): Methods[string] {
  return (given) => {
    const list = z.array(z.unknown()).parse(given ?? []);
    return answer(...(schemas.map((schema, index) => schema.parse(list[index])) as Outputs<Params>));
  };
}

export function inContext(ledger: Ledger, value: unknown): unknown {
  return { context: { slot: ledger.clock.slot }, value };
}

export function requireSlot(ledger: Ledger, minContextSlot: number | undefined): void {
  const contextSlot = ledger.clock.slot;
  if (minContextSlot !== undefined && contextSlot < minContextSlot) {
    throw new RpcFailure(RPC_ERROR.slotNotReached, 'Minimum context slot has not been reached', {
      contextSlot,
    });
  }
}
