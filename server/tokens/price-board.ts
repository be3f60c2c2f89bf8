import { USD_DECIMALS } from '@core/money';
import type { NetworkId } from '@core/networks';
import { usdcIdOf } from '@core/token-id';

import type { PriceSnapshotRow } from '../db/schema/tokens';

/** A price older than this is unknown. It spans several missed samples. */
export const PRICE_FRESH_MS = 90_000;

export const ONE_DOLLAR = 10n ** BigInt(USD_DECIMALS);

export interface Price {
  readonly usd: bigint;
  readonly dayAgoUsd: bigint | null;
}

/** This process's copy of the latest prices. */
export interface PriceBoard {
  /** Null when there is no fresh price. */
  get(networkId: NetworkId, tokenId: string): Price | null;
  /** Ignores a snapshot older than the one that it has. */
  accept(snapshot: PriceSnapshotRow): void;
}

/** A snapshot from far in the future came from a wrong clock, and must not freeze prices until then. */
export function isOvertaken(snapshot: PriceSnapshotRow, by: PriceSnapshotRow | undefined): boolean {
  const lead = by ? by.sampledAt.getTime() - snapshot.sampledAt.getTime() : 0;
  return lead > 0 && lead <= PRICE_FRESH_MS;
}

export function createPriceBoard(now: () => Date): PriceBoard {
  const snapshots = new Map<NetworkId, PriceSnapshotRow>();
  return {
    get(networkId, tokenId) {
      // USDC is the unit that prices are read in, so it needs no node.
      if (tokenId === usdcIdOf(networkId)) return { usd: ONE_DOLLAR, dayAgoUsd: ONE_DOLLAR };
      const snapshot = snapshots.get(networkId);
      const stored = snapshot?.prices[tokenId];
      if (!stored || Math.abs(now().getTime() - snapshot.sampledAt.getTime()) > PRICE_FRESH_MS) return null;
      const [usd, dayAgoUsd] = stored;
      return { usd: BigInt(usd), dayAgoUsd: dayAgoUsd === null ? null : BigInt(dayAgoUsd) };
    },
    accept(snapshot) {
      const held = snapshots.get(snapshot.networkId);
      if (!isOvertaken(snapshot, held)) snapshots.set(snapshot.networkId, snapshot);
    },
  };
}
