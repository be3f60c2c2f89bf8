import { z } from 'zod';

import { RPC_ERROR, RpcFailure, type Methods } from './method';

const requestSchema = z.object({
  id: z.union([z.string(), z.number()]).nullable().default(null),
  method: z.string(),
  params: z.unknown().optional(),
});

const failure = (id: unknown, { code, message, data }: RpcFailure): unknown => ({
  jsonrpc: '2.0',
  id,
  error: { code, message, data },
});

function answerOne(methods: Methods, given: unknown): unknown {
  const request = requestSchema.safeParse(given);
  if (!request.success) return failure(null, new RpcFailure(RPC_ERROR.invalidRequest, 'Invalid request'));
  const { id, method, params } = request.data;
  const handler = Object.hasOwn(methods, method) ? methods[method] : undefined;
  if (!handler) return failure(id, new RpcFailure(RPC_ERROR.unknownMethod, 'Method not found'));
  try {
    return { jsonrpc: '2.0', id, result: handler(params) };
  } catch (error) {
    if (error instanceof RpcFailure) return failure(id, error);
    if (error instanceof z.ZodError)
      return failure(id, new RpcFailure(RPC_ERROR.invalidParams, z.prettifyError(error)));
    return failure(id, new RpcFailure(RPC_ERROR.internal, (error as Error).message));
  }
}

/** The JSON-RPC reply to one request, or to a batch. */
export function answer(methods: Methods, body: string): string {
  let given: unknown;
  try {
    given = JSON.parse(body);
  } catch {
    return JSON.stringify(failure(null, new RpcFailure(RPC_ERROR.parse, 'Parse error')));
  }
  return JSON.stringify(
    Array.isArray(given) ? given.map((each) => answerOne(methods, each)) : answerOne(methods, given),
  );
}
