import { base58 } from '@scure/base';

import { SOLANA_PROGRAMS, SOLANA_VENUES } from '@core/venues/solana';
import { asciiBytes, derivedAddress } from '@core/venues/solana-accounts';

import { addressAt, type Account, type Accounts } from './accounts';
import type { Curve, Pair, Side } from './curve';
import { AMM_V4_POOL, CLOCK, CPMM_CONFIG, CPMM_POOL, TOKEN_ACCOUNT } from './layouts';

interface PoolBase {
  readonly address: string;
  readonly mints: Pair<string>;
  readonly vaults: Pair<string>;
  readonly tokenPrograms: Pair<string>;
}

/** The parts of a pool that never change. Plain data, so a plan can carry it. */
export type Pool =
  | (PoolBase & { readonly venue: 'ammV4' })
  | (PoolBase & { readonly venue: 'cpmm'; readonly config: string; readonly observation: string });

const MILLION = 1_000_000n;
const CPMM_SWAPS_STOPPED = 4;
const AMM_V4_STATUS = { trading: [1n, 6n], waitingToOpen: 7n };

const both = <Value>(read: (side: Side) => Value): Pair<Value> => [read(0), read(1)];

export function cpmmConfigAddress(index: number): string {
  const seeds = [asciiBytes('amm_config'), Uint8Array.of(index >> 8, index & 0xff)];
  return derivedAddress(SOLANA_VENUES.cpmm.program, seeds).address;
}

export function cpmmPoolAddress(config: string, mints: Pair<string>): string {
  const sorted = mints.map((mint) => base58.decode(mint)).sort(Buffer.compare);
  return derivedAddress(SOLANA_VENUES.cpmm.program, [asciiBytes('pool'), base58.decode(config), ...sorted])
    .address;
}

/** Null for anything but a pool of one of the two venues. */
export function readPool(address: string, account: Account | undefined): Pool | null {
  if (!account) return null;
  const { program, data } = account;
  const addresses = (offset: number): Pair<string> => both((side) => addressAt(data, offset + 32 * side));
  if (program === SOLANA_VENUES.cpmm.program && data.length === CPMM_POOL.size) {
    return {
      venue: 'cpmm',
      address,
      mints: addresses(CPMM_POOL.mints),
      vaults: addresses(CPMM_POOL.vaults),
      tokenPrograms: addresses(CPMM_POOL.tokenPrograms),
      config: addressAt(data, CPMM_POOL.config),
      observation: addressAt(data, CPMM_POOL.observation),
    };
  }
  if (program === SOLANA_VENUES.ammV4.program && data.length === AMM_V4_POOL.size) {
    return {
      venue: 'ammV4',
      address,
      mints: addresses(AMM_V4_POOL.mints),
      vaults: addresses(AMM_V4_POOL.vaults),
      tokenPrograms: both(() => SOLANA_PROGRAMS.token),
    };
  }
  return null;
}

export function sideOf(pool: Pool, mint: string): Side {
  return pool.mints[0] === mint ? 0 : 1;
}

/** What `readCurve` needs. Read them in one call, so that they come from one slot. */
export function curveAccounts(pool: Pool): string[] {
  return [CLOCK.address, pool.address, ...pool.vaults, ...(pool.venue === 'cpmm' ? [pool.config] : [])];
}

/** The pool as it stands, or null while it would refuse a swap. */
export function readCurve(pool: Pool, accounts: Accounts): Curve | null {
  const [clock, state, vault0, vault1, config] = curveAccounts(pool).map(
    (address) => accounts.get(address)?.data,
  );
  if (!clock || !state || !vault0 || !vault1) return null;
  const vaults = [vault0, vault1] as const;
  if (vaults.some((vault) => vault[TOKEN_ACCOUNT.state] !== 1)) return null;
  const u64 = (offset: number): bigint => state.readBigUInt64LE(offset);
  const hasOpened = (offset: number): boolean => u64(offset) <= clock.readBigInt64LE(CLOCK.unixTime);
  const reservesLess = (...owed: number[]): Pair<bigint> =>
    both((side) =>
      owed.reduce(
        (left, offset) => left - u64(offset + 8 * side),
        vaults[side].readBigUInt64LE(TOKEN_ACCOUNT.amount),
      ),
    );

  let curve: Curve;
  if (pool.venue === 'ammV4') {
    const status = u64(AMM_V4_POOL.status);
    const justOpened = status === AMM_V4_STATUS.waitingToOpen && hasOpened(AMM_V4_POOL.openTime);
    if (!AMM_V4_STATUS.trading.includes(status) && !justOpened) return null;
    curve = {
      reserves: reservesLess(AMM_V4_POOL.owed),
      scale: u64(AMM_V4_POOL.feeDenominator),
      tradeRate: u64(AMM_V4_POOL.feeNumerator),
      tradeFeeShares: [],
      creatorRate: 0n,
      creatorSide: null,
    };
  } else {
    if (!config || state.readUInt8(CPMM_POOL.status) & CPMM_SWAPS_STOPPED || !hasOpened(CPMM_POOL.openTime))
      return null;
    curve = {
      reserves: reservesLess(CPMM_POOL.protocolOwed, CPMM_POOL.fundOwed, CPMM_POOL.creatorOwed),
      scale: MILLION,
      tradeRate: config.readBigUInt64LE(CPMM_CONFIG.tradeRate),
      tradeFeeShares: [CPMM_CONFIG.protocolRate, CPMM_CONFIG.fundRate].map((at) =>
        config.readBigUInt64LE(at),
      ),
      creatorRate: state[CPMM_POOL.creatorOn] ? config.readBigUInt64LE(CPMM_CONFIG.creatorRate) : 0n,
      creatorSide: ([null, 0, 1] as const)[state.readUInt8(CPMM_POOL.creatorSide)] ?? null,
    };
  }
  return curve.scale > 0n && curve.reserves.every((reserve) => reserve > 0n) ? curve : null;
}
