import { z } from 'zod';

import { NETWORK_IDS } from '../networks';

/** An amount in whole tokens, or in dollars where the field says so. Never in exponent form. */
export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);
export const timeSchema = z.iso.datetime();
export const networkIdSchema = z.enum(NETWORK_IDS);
export const tokenIdSchema = z
  .string()
  .min(1)
  .max(80)
  .regex(/^[\w:]*$/, 'must be <network>:<contract> or <network>:native');
export const idParamsSchema = z.object({ id: z.uuid() });

export const PAGE_SIZE = { standard: 30, max: 100 } as const;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.standard),
});

export interface Paged<Item> {
  items: Item[];
  next: string | null;
}

export function pagedSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorSchema>;
