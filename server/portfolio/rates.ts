import type { Rates } from '@core/api/portfolio';

import type { ServerContext } from '../context';
import { exchangeRates } from '../db/schema/tokens';
import { ONE_DOLLAR } from '../tokens/price-board';
import { decimalOrNull } from './holdings';

/** A currency feed answers at least once a day, however still the rate is. */
export const RATE_FRESH_MS = 26 * 60 * 60_000;

/** Resolves true when every feed answered. One that fails keeps its last answer until that is stale. */
export async function sampleRates(ctx: ServerContext): Promise<boolean> {
  const answered = await Promise.all(
    ctx.config.rateFeeds.map(async ({ currency, networkId, address }) => {
      try {
        const rate = await ctx.chains[networkId].readRateFeed?.(address);
        if (!rate || rate.usdPerUnit <= 0n) throw new Error('The feed gave no positive rate.');
        await ctx.db
          .insert(exchangeRates)
          .values({ currency, ...rate })
          .onConflictDoUpdate({ target: exchangeRates.currency, set: rate });
        return true;
      } catch (err) {
        ctx.log.warn({ err, currency, networkId }, 'an exchange rate could not be read');
        return false;
      }
    }),
  );
  return answered.every(Boolean);
}

export async function readRates(ctx: ServerContext): Promise<Rates> {
  const stored = await ctx.db.select().from(exchangeRates);
  const oldest = new Date(ctx.now().getTime() - RATE_FRESH_MS);
  const others = ctx.config.rateFeeds.map(({ currency }) => {
    const rate = stored.find((row) => row.currency === currency && row.updatedAt >= oldest);
    return { currency, perUsd: decimalOrNull(rate ? (ONE_DOLLAR * ONE_DOLLAR) / rate.usdPerUnit : null) };
  });
  return { items: [{ currency: 'USD', perUsd: '1' }, ...others] };
}
