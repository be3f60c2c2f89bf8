import { FINALIZED, type Rpc } from './rpc';

interface TokenBalance {
  readonly accountIndex: number;
  readonly mint: string;
  readonly owner?: string;
  readonly uiTokenAmount: { readonly amount: string };
}

interface WireTransaction {
  readonly transaction: {
    readonly message: {
      readonly accountKeys: readonly string[];
      readonly instructions: readonly { programIdIndex: number }[];
    };
  };
  readonly meta: {
    readonly err: { InstructionError?: [index: number, error: { Custom?: number }] } | null;
    readonly fee: number;
    readonly preBalances: readonly number[];
    readonly postBalances: readonly number[];
    readonly preTokenBalances?: readonly TokenBalance[];
    readonly postTokenBalances?: readonly TokenBalance[];
    readonly loadedAddresses?: { readonly writable: readonly string[]; readonly readonly: readonly string[] };
  };
}

/** A finalized transaction, as the changes that it made. */
export interface Landed {
  readonly fee: bigint;
  /** The program that failed, and its own error code. */
  readonly failure: { readonly program: string | undefined; readonly code: number | undefined } | null;
  lamportsGained(address: string): bigint;
  /** Over the token accounts that match. */
  tokensGained(
    matches: (account: { address: string | undefined; mint: string; owner?: string }) => boolean,
  ): bigint;
}

export async function readLanded(rpc: Rpc, signature: string): Promise<Landed | null> {
  const found = await rpc<WireTransaction | null>('getTransaction', signature, {
    ...FINALIZED,
    encoding: 'json',
    maxSupportedTransactionVersion: 1,
  });
  if (!found) return null;
  const {
    meta,
    transaction: { message },
  } = found;
  const keys = [
    ...message.accountKeys,
    ...(meta.loadedAddresses?.writable ?? []),
    ...(meta.loadedAddresses?.readonly ?? []),
  ];
  const [index = -1, error] = meta.err?.InstructionError ?? [];
  return {
    fee: BigInt(meta.fee),
    failure: meta.err && {
      program: keys[message.instructions[index]?.programIdIndex ?? -1],
      code: error?.Custom,
    },
    lamportsGained: (address) =>
      BigInt(meta.postBalances[keys.indexOf(address)] ?? 0) -
      BigInt(meta.preBalances[keys.indexOf(address)] ?? 0),
    tokensGained(matches) {
      const total = (balances: readonly TokenBalance[] = []): bigint =>
        balances
          .filter((balance) => matches({ ...balance, address: keys[balance.accountIndex] }))
          .reduce((sum, { uiTokenAmount }) => sum + BigInt(uiTokenAmount.amount), 0n);
      return total(meta.postTokenBalances) - total(meta.preTokenBalances);
    },
  };
}
