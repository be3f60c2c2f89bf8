import { closeSync, fsyncSync, mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CHAIN_FAMILIES, type ChainFamily } from '@core/networks';

export interface StoredWallet {
  readonly id: string;
  readonly address: string;
  readonly sealedKey: string;
}

/** Times are milliseconds since the epoch. */
export interface Account {
  readonly id: string;
  readonly email: string;
  readonly wallets: Readonly<Record<ChainFamily, StoredWallet>>;
  /** The public keys of enrolled devices. */
  readonly devices: readonly string[];
  readonly enrolmentCode: {
    readonly tag: string;
    readonly triesLeft: number;
    readonly expiresAt: number;
  } | null;
  /** When each code since the last enrolment was sent. */
  readonly codesSentAt: readonly number[];
  readonly exports: readonly { secretHash: string; expiresAt: number; used: boolean }[];
}

/**
 * One file for each account, all read at start. Every call is synchronous, so a read followed by a save
 * cannot interleave with another request's.
 */
export class AccountStore {
  readonly #folder: string;
  readonly #index = new Map<string, Account>();

  constructor(dataDir: string) {
    this.#folder = join(dataDir, 'accounts');
    mkdirSync(this.#folder, { recursive: true, mode: 0o700 });
    for (const name of readdirSync(this.#folder).filter((file) => file.endsWith('.json'))) {
      this.#remember(JSON.parse(readFileSync(join(this.#folder, name), 'utf8')) as Account);
    }
  }

  find(by: 'id' | 'email' | 'wallet' | 'export', value: string): Account | undefined {
    return this.#index.get(`${by}:${value}`);
  }

  any(): Account | undefined {
    return this.#index.values().next().value;
  }

  /** On disk when it returns: an address must never be handed out ahead of its key. */
  save(account: Account): Account {
    const file = join(this.#folder, `${account.id}.json`);
    writeFileSync(`${file}.next`, JSON.stringify(account), { mode: 0o600, flush: true });
    renameSync(`${file}.next`, file);
    // Windows cannot flush a folder.
    if (process.platform !== 'win32') flushFolder(this.#folder);
    this.#remember(account);
    return account;
  }

  #remember(account: Account): void {
    const previous = this.find('id', account.id);
    for (const key of previous ? indexKeys(previous) : []) this.#index.delete(key);
    for (const key of indexKeys(account)) this.#index.set(key, account);
  }
}

function indexKeys(account: Account): string[] {
  return [
    `id:${account.id}`,
    `email:${account.email}`,
    ...CHAIN_FAMILIES.map((family) => `wallet:${account.wallets[family].id}`),
    ...account.exports.map(({ secretHash }) => `export:${secretHash}`),
  ];
}

function flushFolder(folder: string): void {
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
