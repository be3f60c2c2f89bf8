import { and, eq, ne } from 'drizzle-orm';

import type { Wallets } from '@core/api/account';
import type { ProviderAccount } from '@core/api/provider-protocol';
import { CHAIN_FAMILIES, type ChainFamily } from '@core/networks';

import type { Database } from '../db/database';
import { users, type WalletRow, wallets } from '../db/schema/accounts';
import { ApiError } from '../platform/api-error';

export async function findAddresses(db: Database, userId: string): Promise<Wallets | null> {
  const rows = await db.select().from(wallets).where(eq(wallets.userId, userId));
  const [evm, solana] = ['evm', 'solana'].map((family) => rows.find((row) => row.chainFamily === family));
  return evm && solana ? { evm: evm.address, solana: solana.address } : null;
}

export function walletsMissing(): ApiError {
  return new ApiError(409, 'wallets_missing', 'Finish setting up your wallets first.');
}

export async function requireWallet(db: Database, userId: string, family: ChainFamily): Promise<WalletRow> {
  const [wallet] = await db
    .select()
    .from(wallets)
    .where(and(eq(wallets.userId, userId), eq(wallets.chainFamily, family)));
  if (!wallet) throw walletsMissing();
  return wallet;
}

/** Safe to repeat. The lock keeps a deletion under way from leaving the addresses claimed. */
export async function recordWallets(
  db: Database,
  userId: string,
  account: ProviderAccount,
  activeAt: Date,
): Promise<void> {
  const rows = CHAIN_FAMILIES.map((chainFamily) => {
    const { id, address } = account.wallets[chainFamily];
    return { userId, chainFamily, address, providerWalletId: id, activeAt };
  });
  await db.transaction(async (tx) => {
    const living = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), ne(users.status, 'deleted')))
      .for('share');
    if (living.length > 0) await tx.insert(wallets).values(rows).onConflictDoNothing();
  });
}
