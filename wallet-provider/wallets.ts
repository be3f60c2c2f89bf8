import { randomUUID } from 'node:crypto';

import type { ProviderSignRequest } from '@core/api/provider-protocol';
import type { Stamp } from '@core/api/stamp';
import { type ChainFamily, NETWORKS } from '@core/networks';
import { type StampSubject, verifyStamp } from '@core/stamp';

import type { ProviderContext } from './context';
import { KEY_SCHEMES } from './keys';
import { Refusal } from './refusal';
import type { Account, StoredWallet } from './store';

export interface OwnedWallet {
  readonly account: Account;
  readonly family: ChainFamily;
  readonly wallet: StoredWallet;
}

/** Only the call that creates the wallets enrols a device, so the server's credential cannot add one later. */
export function openAccount(ctx: ProviderContext, typedEmail: string, devicePublicKey: string): Account {
  const email = typedEmail.trim().toLowerCase();
  return (
    ctx.store.find('email', email) ??
    ctx.store.save({
      id: randomUUID(),
      email,
      wallets: { evm: generateWallet(ctx, 'evm'), solana: generateWallet(ctx, 'solana') },
      devices: [devicePublicKey],
      enrolmentCode: null,
      codesSentAt: [],
      exports: [],
    })
  );
}

function generateWallet(ctx: ProviderContext, family: ChainFamily): StoredWallet {
  const key = KEY_SCHEMES[family].generate();
  const address = KEY_SCHEMES[family].addressOf(key);
  return { id: randomUUID(), address, sealedKey: ctx.vault.seal(key, address) };
}

export function findWallet(ctx: ProviderContext, walletId: string): OwnedWallet {
  const account = ctx.store.find('wallet', walletId);
  if (!account) throw new Refusal('wallet_not_found');
  const family = account.wallets.evm.id === walletId ? 'evm' : 'solana';
  return { account, family, wallet: account.wallets[family] };
}

export function unsealKey(ctx: Pick<ProviderContext, 'vault'>, wallet: StoredWallet): Uint8Array {
  return ctx.vault.open(wallet.sealedKey, wallet.address);
}

export function requireStamp(
  ctx: ProviderContext,
  account: Account,
  stamp: Stamp,
  subject: StampSubject,
): void {
  const verdict = verifyStamp(stamp, subject, account.devices, ctx.now());
  if (verdict !== 'valid') throw new Refusal(verdict);
}

/** Repeating a request gives the same signatures, so a lost reply can be asked for again. */
export async function signTransactions(
  ctx: ProviderContext,
  { account, family, wallet }: OwnedWallet,
  { networkId, transactions, stamp }: ProviderSignRequest,
): Promise<string[]> {
  requireStamp(ctx, account, stamp, { purpose: 'sign', address: wallet.address, networkId, transactions });
  const network = NETWORKS[networkId];
  if (network.chainFamily !== family) throw new Refusal('transaction_invalid');
  const key = unsealKey(ctx, wallet);
  try {
    return await Promise.all(transactions.map((bytes) => KEY_SCHEMES[family].sign(key, bytes, network)));
  } catch {
    throw new Refusal('transaction_invalid');
  }
}
