import { z } from 'zod';

import { readDestination } from '@core/addresses';
import { readAmount } from '@core/amount-input';
import { tokenIdSchema } from '@core/api/common';
import type { CatalogueEntry } from '@core/catalogue';
import { tokenIdOf } from '@core/token-id';
import type { ServerContext } from '@server/context';
import { invalidInput } from '@server/platform/input';
import { samplePrices } from '@server/tokens/sampler';

import type { Services } from '../services';

/** In whole tokens. The outside wallet is rich, but it must last. */
const MAX_FUNDING = { native: 10_000n, token: 1_000_000_000n } as const;
const PERCENT = { min: -95, max: 1_000 } as const;

export interface Controls {
  readonly services: Services;
  readonly ctx: ServerContext;
  /** Where this machine reaches the server. */
  readonly baseUrl: string;
}

const numberText = z.union([z.string().max(100), z.number().transform(String)], 'must be a number');

export const fundSchema = z.object({
  address: z.string().max(200),
  tokenId: tokenIdSchema,
  amount: numberText,
});

export const priceSchema = z.object({
  tokenId: tokenIdSchema,
  percent: numberText
    .transform((text) => Number(text.replace('−', '-').replace(/%\s*$/, '').trim() || NaN))
    .pipe(
      z.number(`must be a number from ${PERCENT.min} to ${PERCENT.max}`).min(PERCENT.min).max(PERCENT.max),
    ),
});

export function idOf(token: CatalogueEntry): string {
  return tokenIdOf(token.networkId, token.contractAddress);
}

/** Unlike the server's directory, this finds tokenized stocks too: an outside wallet can send them. */
function findToken({ chains }: Services, tokenId: string): CatalogueEntry {
  const token = Object.values(chains)
    .flatMap((chain) => chain.tokens)
    .find((each) => idOf(each).toLowerCase() === tokenId.toLowerCase());
  if (!token) throw invalidInput('tokenId', 'is not a token of the sandbox');
  return token;
}

/** A local chain throws a RangeError for a figure that it cannot act on. */
function blame(field: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof RangeError ? invalidInput(field, error.message) : error;
  };
}

export async function fund(
  { services }: Controls,
  request: z.output<typeof fundSchema>,
): Promise<{ token: CatalogueEntry; txHash: string }> {
  const token = findToken(services, request.tokenId);
  const destination = readDestination(token.networkId, request.address);
  if (!destination.ok) throw invalidInput('address', destination.message);
  const reading = readAmount(request.amount, token, '.');
  if (!reading.ok) throw invalidInput('amount', reading.message);
  const most = MAX_FUNDING[token.contractAddress === 'native' ? 'native' : 'token'];
  if (reading.amount > most * 10n ** BigInt(token.decimals)) {
    throw invalidInput('amount', `must be at most ${most} ${token.symbol} at a time`);
  }
  const chain = services.chains[token.networkId];
  return {
    token,
    txHash: await chain.fund(destination.address, token, reading.amount).catch(blame('amount')),
  };
}

export async function movePrice(
  { services, ctx }: Controls,
  { tokenId, percent }: z.output<typeof priceSchema>,
): Promise<CatalogueEntry> {
  const token = findToken(services, tokenId);
  if (token.symbol === 'USDC')
    throw invalidInput('tokenId', 'USDC is what prices are measured in. Choose another token');
  if (percent !== 0) await services.chains[token.networkId].movePrice(token, percent).catch(blame('percent'));
  await samplePrices(ctx, token.networkId);
  return token;
}
