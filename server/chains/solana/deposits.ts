import { SOLANA_ERROR__JSON_RPC__SERVER_ERROR_FILTER_TRANSACTION_NOT_FOUND as SIGNATURE_UNKNOWN } from '@solana/kit';
import { LRUCache } from 'lru-cache';

import type { Deposit, DepositLedger } from '../chain';
import { balanceIn } from './accounts';
import { holdingOf } from './holdings';
import { USDC } from './instructions';
import {
  accountsAt,
  finalTransaction,
  historyOf,
  tokenGain,
  type HistoryItem,
  type LandedTransaction,
} from './queries';
import { all, mapped, unlessRefused, type Query, type Rpc } from './rpc';

export const DEPOSIT_SCAN = {
  walletsPerPass: 200,
  /** Wallets whose history one pass reads, and how much of each. */
  historiesPerPass: 25,
  signaturesPerPage: 20,
  /** Money that came and went between two looks leaves the balance as it was, so a few are read regardless. */
  rereadsPerPass: 5,
  rereadAfterMs: 15_000,
  rememberedWallets: 200_000,
} as const;

type Place = Pick<HistoryItem, 'signature' | 'slot'>;

/** How far one wallet's USDC account has been read. History comes newest first. */
interface Cursor {
  /** This transaction and all before it are done. */
  readonly done: Place | null;
  /** The balance seen just before that reading began. */
  readonly balance: string;
  /** Set part of the way through a long history: everything from `newest` back to `oldest` is done too. */
  readonly paging: { readonly newest: Place; readonly oldest: string } | null;
}

interface Watched {
  readonly owner: string;
  readonly account: string;
  readonly cursor: Cursor | null;
  readonly balance: string;
}

/** Equals no balance, so that the history is read again. */
const UNEXPLAINED = '';

const cursorKey = (owner: string): string => `usdc:${owner}`;

/**
 * What follows the cursor, or null when the node does not know where the last page ended. The page is cut
 * here and not with `until`, which a node refuses once that transaction has left its history.
 */
function nextPage({ account, cursor }: Watched): Query<HistoryItem[] | null> {
  const done = cursor?.done;
  const page = historyOf(account, { limit: DEPOSIT_SCAN.signaturesPerPage, before: cursor?.paging?.oldest });
  return unlessRefused(
    SIGNATURE_UNKNOWN,
    mapped(page, (items) => {
      const end = items.findIndex(
        ({ signature, slot }) => done && (signature === done.signature || slot < done.slot),
      );
      return end < 0 ? items : items.slice(0, end);
    }),
  );
}

function advance({ cursor, balance }: Watched, page: readonly HistoryItem[]): Cursor {
  const done = cursor?.done ?? null;
  const [first] = page;
  const newest = cursor?.paging?.newest ?? (first && { signature: first.signature, slot: first.slot });
  const oldest = page[DEPOSIT_SCAN.signaturesPerPage - 1]?.signature;
  // A balance that changed with no history behind it came from a node ahead of this one: it stays unexplained.
  const explained = cursor?.paging || page.length === 0 ? (cursor?.balance ?? '0') : balance;
  return newest && oldest
    ? { done, balance: explained, paging: { newest, oldest } }
    : { done: newest ?? done, balance: explained, paging: null };
}

/** Zero for a transaction that the wallet signed itself: that is a trade, here or with exported keys. */
function depositIn(landed: LandedTransaction, { owner, account }: Watched): bigint {
  const { accountKeys, header } = landed.transaction.message;
  if (accountKeys.slice(0, header.numRequiredSignatures).includes(owner)) return 0n;
  const { writable = [], readonly = [] } = landed.meta.loadedAddresses ?? {};
  const index = [...accountKeys, ...writable, ...readonly].indexOf(account);
  return tokenGain(landed, ({ accountIndex }) => accountIndex === index);
}

/**
 * Watches each wallet's USDC token account, since a transfer need not name the wallet itself. One call reads a
 * hundred balances, and history is read where a balance is not the one its cursor accounts for.
 */
export class DepositScanner {
  private readonly readAt = new LRUCache<string, number>({ max: DEPOSIT_SCAN.rememberedWallets });
  /** Wallets that the last pass could not finish. Only a short cut: their cursors would bring them back. */
  private waiting: string[] = [];

  constructor(private readonly rpc: Rpc) {}

  async scan(ledger: DepositLedger): Promise<boolean> {
    const carried = this.waiting.splice(0);
    const owners = [...new Set([...carried, ...(await ledger.walletsDue(DEPOSIT_SCAN.walletsPerPass))])];
    const { changed, unchanged } = await this.compareBalances(owners, ledger);
    const reading = [...changed.slice(0, DEPOSIT_SCAN.historiesPerPass), ...this.longestUnread(unchanged)];

    const [pages] = await this.rpc.ask(all(reading.map(nextPage)));
    const listed = pages.flatMap((page) => page ?? []);
    const signatures = [...new Set(listed.flatMap(({ signature, err }) => (err ? [] : signature)))];
    const [landed] = await this.rpc.ask(all(signatures.map(finalTransaction)));
    const transactions = new Map(signatures.map((signature, index) => [signature, landed[index]]));

    const deposits: Deposit[] = [];
    const cursors = new Map<string, string>();
    const unfinished = changed.slice(DEPOSIT_SCAN.historiesPerPass).map(({ owner }) => owner);
    reading.forEach((watched, index) => {
      const { owner } = watched;
      const page = pages[index];
      if (!page) {
        // Reading starts again from the newest, and the ledger drops what is found twice.
        cursors.set(
          cursorKey(owner),
          JSON.stringify({ ...watched.cursor, balance: UNEXPLAINED, paging: null }),
        );
        return;
      }
      // A node that lists a transaction it cannot show is behind another. The cursor stays for the next pass.
      if (page.some(({ signature, err }) => !err && !transactions.get(signature))) return;
      for (const { signature } of page.toReversed()) {
        const transaction = transactions.get(signature);
        const amount = transaction ? depositIn(transaction, watched) : 0n;
        if (amount > 0n) deposits.push({ owner, txHash: signature, amount });
      }
      const cursor = advance(watched, page);
      if (page.length > 0 || watched.cursor?.paging) cursors.set(cursorKey(owner), JSON.stringify(cursor));
      if (cursor.paging || watched.cursor?.paging) unfinished.push(owner);
      this.readAt.set(owner, Date.now());
    });

    if (cursors.size > 0) await ledger.record(deposits, cursors);
    this.waiting = unfinished.slice(0, DEPOSIT_SCAN.walletsPerPass);
    return cursors.size > 0 && unfinished.length > 0;
  }

  /** A wallet that has never had a USDC account is in neither list. */
  private async compareBalances(
    owners: readonly string[],
    ledger: DepositLedger,
  ): Promise<Record<'changed' | 'unchanged', Watched[]>> {
    const holdings = owners.map((owner) => holdingOf(owner, USDC));
    const [stored, [accounts]] = await Promise.all([
      ledger.cursors(owners.map(cursorKey)),
      this.rpc.ask(
        accountsAt(
          holdings.map(({ address }) => address),
          'finalized',
        ),
      ),
    ]);
    const changed: Watched[] = [];
    const unchanged: Watched[] = [];
    for (const { owner, address: account } of holdings) {
      const text = stored.get(cursorKey(owner));
      if (!text && !accounts.has(account)) continue;
      const cursor = text ? (JSON.parse(text) as Cursor) : null;
      const balance = String(balanceIn(accounts.get(account), owner));
      (cursor?.balance === balance && !cursor.paging ? unchanged : changed).push({
        owner,
        account,
        cursor,
        balance,
      });
    }
    return { changed, unchanged };
  }

  private longestUnread(wallets: readonly Watched[]): Watched[] {
    const readAt = ({ owner }: Watched): number => this.readAt.get(owner) ?? 0;
    return wallets
      .filter((watched) => Date.now() - readAt(watched) >= DEPOSIT_SCAN.rereadAfterMs)
      .sort((a, b) => readAt(a) - readAt(b))
      .slice(0, DEPOSIT_SCAN.rereadsPerPass);
  }
}
