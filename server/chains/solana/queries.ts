import { TOKEN_PROGRAMS } from '@core/venues/solana';

import { addressAt, type Account, type Accounts } from './accounts';
import { all, call, chunks, mapped, type Query } from './rpc';

export interface InContext<Value> {
  readonly context: { readonly slot: number };
  readonly value: Value;
}

interface EncodedAccount {
  readonly owner: string;
  readonly lamports: number;
  readonly executable: boolean;
  readonly data: readonly [base64: string, encoding: string];
}

export interface TokenBalance {
  readonly accountIndex: number;
  readonly mint: string;
  readonly owner?: string;
  readonly uiTokenAmount: { readonly amount: string };
}

export type TransactionError =
  string | { readonly InstructionError?: readonly [number, string | { Custom?: number }] };

export interface LandedTransaction {
  readonly transaction: {
    readonly message: {
      readonly header: { readonly numRequiredSignatures: number };
      readonly accountKeys: readonly string[];
      readonly instructions: readonly { readonly programIdIndex: number }[];
    };
  };
  readonly meta: {
    readonly err: TransactionError | null;
    readonly fee: number;
    readonly preBalances: readonly number[];
    readonly postBalances: readonly number[];
    readonly preTokenBalances: readonly TokenBalance[];
    readonly postTokenBalances: readonly TokenBalance[];
    readonly loadedAddresses?: { readonly writable: readonly string[]; readonly readonly: readonly string[] };
  };
}

export interface HistoryItem {
  readonly signature: string;
  readonly slot: number;
  readonly err: unknown;
}

export const MAX_ACCOUNTS_PER_CALL = 100;

export function accountsAt(
  addresses: readonly string[],
  commitment: 'confirmed' | 'finalized' = 'confirmed',
): Query<Accounts> {
  const unique = [...new Set(addresses)];
  const calls = chunks(unique, MAX_ACCOUNTS_PER_CALL).map((some) =>
    call<InContext<(EncodedAccount | null)[]>>('getMultipleAccounts', some, {
      encoding: 'base64',
      commitment,
    }),
  );
  return mapped(all(calls), (replies) => {
    const found = replies.flatMap(({ value }) => value);
    if (found.length !== unique.length) throw new Error('The Solana node left out some accounts.');
    const accounts = new Map<string, Account>();
    unique.forEach((address, index) => {
      const account = found[index];
      if (!account) return;
      const { owner: program, lamports, executable, data } = account;
      accounts.set(address, {
        program,
        lamports: BigInt(lamports),
        executable,
        data: Buffer.from(data[0], 'base64'),
      });
    });
    return accounts;
  });
}

/** The mints for which a wallet has a token account. An account's first 32 bytes are its mint. */
export function mintsHeldBy(owner: string): Query<Set<string>> {
  const settings = { encoding: 'base64', commitment: 'confirmed', dataSlice: { offset: 0, length: 32 } };
  const calls = TOKEN_PROGRAMS.map((programId) =>
    call<InContext<{ account: EncodedAccount }[]>>('getTokenAccountsByOwner', owner, { programId }, settings),
  );
  return mapped(all(calls), (replies) => {
    const found = replies.flatMap(({ value }) => value);
    return new Set(found.map(({ account }) => addressAt(Buffer.from(account.data[0], 'base64'), 0)));
  });
}

/** One page of the final transactions that name an address, newest first. */
export function historyOf(
  address: string,
  page: { limit: number; before?: string | undefined; minContextSlot?: number },
): Query<HistoryItem[]> {
  return call('getSignaturesForAddress', address, { commitment: 'finalized', ...page });
}

/** Null until it is final. */
export function finalTransaction(signature: string): Query<LandedTransaction | null> {
  return call('getTransaction', signature, {
    commitment: 'finalized',
    encoding: 'json',
    maxSupportedTransactionVersion: 1,
  });
}

/** How much more these token accounts hold after the transaction than before it. */
export function tokenGain(
  { meta }: LandedTransaction,
  isCounted: (balance: TokenBalance) => boolean,
): bigint {
  const total = (balances: readonly TokenBalance[]): bigint =>
    balances.filter(isCounted).reduce((sum, { uiTokenAmount }) => sum + BigInt(uiTokenAmount.amount), 0n);
  return total(meta.postTokenBalances) - total(meta.preTokenBalances);
}
