import type { Context } from 'hono';

import { ApiError } from '../api-error';
import { invalidInput, parseJson } from '../input';

export const MAX_BODY_BYTES = 128 * 1024;

/** Refuses a body past the limit by its declared length, or else as soon as too much has arrived. */
export async function readBytes(c: Context, maxBytes: number = MAX_BODY_BYTES): Promise<Buffer> {
  const tooLarge = (): ApiError =>
    new ApiError(413, 'too_large', `body: is larger than the limit of ${Math.floor(maxBytes / 1024)} KB`);
  if (Number(c.req.header('content-length')) > maxBytes) throw tooLarge();
  const reader = c.req.raw.body?.getReader();
  const chunks: Uint8Array[] = [];
  let size = 0;
  while (reader) {
    const chunk = await reader.read().catch(() => {
      throw invalidInput('body', 'did not arrive whole');
    });
    if (chunk.done) break;
    size += chunk.value.length;
    if (size > maxBytes) throw tooLarge();
    chunks.push(chunk.value);
  }
  return Buffer.concat(chunks);
}

/** An empty body reads as an empty object, so that the error names the first missing field. */
export async function readJson(c: Context, maxBytes?: number): Promise<unknown> {
  const bytes = await readBytes(c, maxBytes);
  return bytes.length === 0 ? {} : parseJson(bytes, 'body');
}
