import { base58 } from '@scure/base';
import { getCompiledTransactionMessageDecoder, getTransactionDecoder, type Transaction } from '@solana/kit';
import { FailedTransactionMetadata, type TransactionMetadata } from 'litesvm';

import { toDecimal } from '@core/money';
import { readMint, readTokenAccount, type Account } from '@server/chains/solana/accounts';

/** As JSON-RPC writes it: a name, or an object with the name as its key. */
export type TransactionError = string | Record<string, unknown>;

export interface TokenAmount {
  readonly amount: string;
  readonly decimals: number;
  readonly uiAmount: number;
  readonly uiAmountString: string;
}

export interface TokenBalance {
  readonly accountIndex: number;
  readonly mint: string;
  readonly owner: string;
  readonly programId: string;
  readonly uiTokenAmount: TokenAmount;
}

/** A landed transaction, as history keeps it. */
export interface Receipt {
  readonly signature: string;
  readonly slot: number;
  readonly blockTime: number;
  /** The signed bytes in base64. */
  readonly wire: string;
  readonly accountKeys: readonly string[];
  readonly meta: {
    readonly err: TransactionError | null;
    readonly fee: number;
    readonly preBalances: readonly number[];
    readonly postBalances: readonly number[];
    readonly preTokenBalances: readonly TokenBalance[];
    readonly postTokenBalances: readonly TokenBalance[];
    readonly logMessages: readonly string[];
    readonly computeUnitsConsumed: number;
  };
}

type Message = Extract<
  ReturnType<ReturnType<typeof getCompiledTransactionMessageDecoder>['decode']>,
  { version: 'legacy' | 0 }
>;

export interface Parsed {
  readonly transaction: Transaction;
  readonly message: Message;
  readonly signatures: readonly string[];
  readonly signature: string;
}

const MAX_TRANSACTION_BYTES = 1_232;

export function parseTransaction(wire: Uint8Array): Parsed {
  if (wire.length > MAX_TRANSACTION_BYTES) {
    throw new RangeError(
      `The transaction is ${wire.length} bytes, and at most ${MAX_TRANSACTION_BYTES} fit.`,
    );
  }
  const transaction = getTransactionDecoder().decode(wire);
  const message = getCompiledTransactionMessageDecoder().decode(transaction.messageBytes);
  if (message.version === 1 || (message.version === 0 && message.addressTableLookups?.length)) {
    throw new RangeError('The sandbox takes legacy and version 0 transactions, without lookup tables.');
  }
  const signatures = Object.values(transaction.signatures).map((bytes) =>
    base58.encode(bytes ?? new Uint8Array(64)),
  );
  return { transaction, message, signatures, signature: signatures[0] ?? '' };
}

/** LiteSVM gives most errors as bare numbers, so their names are read from its description. */
export function readResult(result: TransactionMetadata | FailedTransactionMetadata): {
  err: TransactionError | null;
  logs: string[];
  unitsConsumed: number;
} {
  const failed = result instanceof FailedTransactionMetadata;
  const meta = failed ? result.meta() : result;
  const run = { logs: meta.logs(), unitsConsumed: Number(meta.computeUnitsConsumed()) };
  if (!failed) return { ...run, err: null };

  const [, name = 'SanitizeFailure', index, inner, code] =
    /err: (\w+)(?:(?:\(| \{ account_index: )(\d+)(?:, (\w+)(?:\((\d+)\))?)?)?/.exec(result.toString()) ?? [];
  if (index === undefined) return { ...run, err: name };
  if (inner) return { ...run, err: { [name]: [Number(index), code ? { [inner]: Number(code) } : inner] } };
  return {
    ...run,
    err: { [name]: name === 'DuplicateInstruction' ? Number(index) : { account_index: Number(index) } },
  };
}

export function tokenAmount(amount: bigint, decimals: number): TokenAmount {
  const uiAmountString = toDecimal(amount, decimals);
  return { amount: String(amount), decimals, uiAmount: Number(uiAmountString), uiAmountString };
}

export function tokenBalances(
  accounts: readonly (Account | undefined)[],
  read: (address: string) => Account | undefined,
): TokenBalance[] {
  return accounts.flatMap((account, accountIndex) => {
    const held = readTokenAccount(account);
    const mint = held && readMint(read(held.mint));
    if (!held || !mint) return [];
    const uiTokenAmount = tokenAmount(held.amount, mint.decimals);
    return [
      { accountIndex, mint: held.mint, owner: held.owner, programId: mint.tokenProgram, uiTokenAmount },
    ];
  });
}
