import { base58 } from '@scure/base';

import { TOKEN_PROGRAMS } from '@core/venues/solana';

import { EXTENDED, MINT, TOKEN_ACCOUNT } from './layouts';

export interface Account {
  /** The program that owns it. */
  readonly program: string;
  readonly lamports: bigint;
  readonly executable: boolean;
  readonly data: Buffer;
}

/** Accounts by address. One that does not exist is absent. */
export type Accounts = ReadonlyMap<string, Account>;

export interface TokenAccount {
  readonly mint: string;
  readonly owner: string;
  readonly amount: bigint;
  readonly frozen: boolean;
}

export interface Mint {
  readonly tokenProgram: string;
  readonly decimals: number;
  /** Token-2022 extensions' contents, by type. */
  readonly extensions: ReadonlyMap<number, Buffer>;
}

const FROZEN = 2;
const MULTISIG_BYTES = 355;

export function addressAt(data: Buffer, offset: number): string {
  return base58.encode(data.subarray(offset, offset + 32));
}

function isKind(account: Account, plainSize: number, extendedKind: number): boolean {
  const { program, data } = account;
  if (!TOKEN_PROGRAMS.includes(program) || data.length === MULTISIG_BYTES) return false;
  return data.length === plainSize || data[EXTENDED.kind] === extendedKind;
}

export function readTokenAccount(account: Account | undefined): TokenAccount | null {
  if (!account || !isKind(account, TOKEN_ACCOUNT.size, EXTENDED.accountKind)) return null;
  const { data } = account;
  return {
    mint: addressAt(data, TOKEN_ACCOUNT.mint),
    owner: addressAt(data, TOKEN_ACCOUNT.owner),
    amount: data.readBigUInt64LE(TOKEN_ACCOUNT.amount),
    frozen: data[TOKEN_ACCOUNT.state] === FROZEN,
  };
}

/** An associated token account can be handed to someone else, and then holds nothing of the owner's. */
export function balanceIn(account: Account | undefined, owner: string): bigint {
  const held = readTokenAccount(account);
  return held?.owner === owner ? held.amount : 0n;
}

export function readMint(account: Account | undefined): Mint | null {
  if (!account || !isKind(account, MINT.size, EXTENDED.mintKind)) return null;
  const { data } = account;
  const extensions = new Map<number, Buffer>();
  for (let at: number = EXTENDED.extensions; at + 4 <= data.length;) {
    const end = at + 4 + data.readUInt16LE(at + 2);
    extensions.set(data.readUInt16LE(at), data.subarray(at + 4, end));
    at = end;
  }
  return { tokenProgram: account.program, decimals: data.readUInt8(MINT.decimals), extensions };
}
