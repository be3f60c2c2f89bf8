import { LRUCache } from 'lru-cache';

import { tokenAccountOf } from '@core/venues/solana-accounts';

import type { Deposit, DepositLedger } from '../chain';
import { readTokenAccount } from './accounts';
import { USDC } from './instructions';
import { readLanded } from './landed';
import { FINALIZED, readAccounts, type Rpc } from './rpc';

const WALLETS_A_PASS = 100;
const SIGNATURES_A_PAGE = 1_000;
const TRANSACTIONS_A_WALLET = 25;
/** A deposit that is spent at once leaves the balance as it was, so history is also read this often. */
const RECHECK_MS = 30_000;
const MAX_REMEMBERED = 200_000;

interface Listed {
  readonly signature: string;
  readonly err: unknown;
}

/** Watches USDC token accounts, whose history has every deposit. An owner's own history does not. */
export function createDepositScanner(rpc: Rpc): (ledger: DepositLedger) => Promise<boolean> {
  const accountOf = new LRUCache<string, string>({
    max: MAX_REMEMBERED,
    memoMethod: (owner) => tokenAccountOf(owner, USDC.mint),
  });
  const caughtUpAt = new LRUCache<string, bigint>({ max: MAX_REMEMBERED, ttl: RECHECK_MS });

  /** Oldest first. */
  async function signaturesAfter(account: string, until: string | undefined): Promise<Listed[]> {
    const all: Listed[] = [];
    for (;;) {
      const range = { until, before: all.at(-1)?.signature, limit: SIGNATURES_A_PAGE };
      const page = await rpc<Listed[]>('getSignaturesForAddress', account, { ...FINALIZED, ...range });
      all.push(...page);
      if (page.length < SIGNATURES_A_PAGE) return all.reverse();
    }
  }

  async function readWallet(
    owner: string,
    cursor: string | undefined,
  ): Promise<{ deposits: Deposit[]; last: string | undefined; isDone: boolean }> {
    const account = accountOf.memo(owner);
    const waiting = await signaturesAfter(account, cursor);
    const batch = waiting.slice(0, TRANSACTIONS_A_WALLET);
    const deposits = await Promise.all(
      batch.map(async ({ signature: txHash, err }): Promise<Deposit> => {
        const landed = err ? null : await readLanded(rpc, txHash);
        if (!err && !landed) throw new Error('The node lists a transaction that it cannot show yet.');
        return { owner, txHash, amount: landed?.tokensGained(({ address }) => address === account) ?? 0n };
      }),
    );
    return { deposits, last: batch.at(-1)?.signature, isDone: batch.length === waiting.length };
  }

  return async (ledger) => {
    const owners = await ledger.walletsDue(WALLETS_A_PASS);
    const accounts = await readAccounts(
      rpc,
      owners.map((owner) => accountOf.memo(owner)),
      FINALIZED,
    );
    const changed = owners.flatMap((owner) => {
      const balance = readTokenAccount(accounts.get(accountOf.memo(owner)))?.amount;
      return balance === undefined || caughtUpAt.get(owner) === balance ? [] : [{ owner, balance }];
    });
    if (changed.length === 0) return false;

    const cursors = await ledger.cursors(changed.map(({ owner }) => owner));
    // One wallet that cannot be read must not hold up the others. It is tried again on the next pass.
    const results = await Promise.allSettled(
      changed.map(async (wallet) => ({
        ...wallet,
        ...(await readWallet(wallet.owner, cursors.get(wallet.owner))),
      })),
    );
    const read = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    await ledger.record(
      read.flatMap(({ deposits }) => deposits),
      new Map(read.flatMap(({ owner, last }) => (last ? [[owner, last]] : []))),
    );
    for (const { owner, balance, isDone } of read) if (isDone) caughtUpAt.set(owner, balance);

    const failed = results.find((result) => result.status === 'rejected');
    if (failed) throw failed.reason;
    return read.some(({ isDone }) => !isDone);
  };
}
