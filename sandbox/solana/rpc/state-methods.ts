import { base58 } from '@scure/base';
import { z } from 'zod';

import { TOKEN_PROGRAMS } from '@core/venues/solana';
import { readMint, readTokenAccount } from '@server/chains/solana/accounts';

import type { Ledger } from '../ledger';
import { tokenAmount } from '../receipts';
import { sampleAddress } from '../samples';
import {
  addressParam,
  inContext,
  method,
  requireSlot,
  RPC_ERROR,
  RpcFailure,
  settings,
  type Methods,
} from './method';

const SLOTS_PER_EPOCH = 432_000;
const MAX_ACCOUNTS_PER_CALL = 100;

const accountSettings = settings({
  encoding: z.enum(['base58', 'base64', 'jsonParsed']).optional(),
  dataSlice: z.object({ offset: z.number().int().min(0), length: z.number().int().min(0) }).optional(),
  minContextSlot: z.number().optional(),
});

/** Accounts, and where the chain stands. */
export function stateMethods(ledger: Ledger): Methods {
  const { clock } = ledger;

  // A node also falls back to base64 for an account that it has no parser for.
  function present(
    address: string,
    { encoding, dataSlice, minContextSlot }: z.output<typeof accountSettings>,
  ): unknown {
    requireSlot(ledger, minContextSlot);
    const account = ledger.account(address);
    if (!account) return null;
    const bytes = dataSlice
      ? account.data.subarray(dataSlice.offset, dataSlice.offset + dataSlice.length)
      : account.data;
    return {
      data: encoding === 'base58' ? [base58.encode(bytes), 'base58'] : [bytes.toString('base64'), 'base64'],
      executable: account.executable,
      lamports: Number(account.lamports),
      owner: account.program,
      rentEpoch: 0,
      space: account.data.length,
    };
  }

  return {
    getAccountInfo: method([addressParam, accountSettings], (address, how) =>
      inContext(ledger, present(address, how)),
    ),
    getMultipleAccounts: method(
      [z.array(addressParam).max(MAX_ACCOUNTS_PER_CALL), accountSettings],
      (addresses, how) =>
        inContext(
          ledger,
          addresses.map((address) => present(address, how)),
        ),
    ),
    getBalance: method([addressParam], (address) =>
      inContext(ledger, Number(ledger.account(address)?.lamports ?? 0n)),
    ),
    getTokenAccountBalance: method([addressParam], (address) => {
      const held = readTokenAccount(ledger.account(address));
      const mint = held && readMint(ledger.account(held.mint));
      if (!held || !mint)
        throw new RpcFailure(RPC_ERROR.invalidParams, 'Invalid param: could not find account');
      return inContext(ledger, tokenAmount(held.amount, mint.decimals));
    }),
    getTokenAccountsByOwner: method(
      [
        addressParam,
        z.object({ mint: addressParam.optional(), programId: addressParam.optional() }),
        accountSettings,
      ],
      (owner, { mint, programId }, how) => {
        const addresses = (programId ? [programId] : TOKEN_PROGRAMS)
          .flatMap((program) => ledger.addressesOwnedBy(program))
          .filter((address) => {
            const held = readTokenAccount(ledger.account(address));
            return held?.owner === owner && held.mint === (mint ?? held.mint);
          });
        return inContext(
          ledger,
          addresses.map((pubkey) => ({ pubkey, account: present(pubkey, how) })),
        );
      },
    ),
    getMinimumBalanceForRentExemption: method([z.number().int().min(0)], (bytes) =>
      Number(ledger.rentFor(bytes)),
    ),

    getHealth: () => 'ok',
    getVersion: () => ({ 'solana-core': '3.0.0-sandbox', 'feature-set': 0 }),
    getGenesisHash: () => sampleAddress(`genesis:${clock.state.startedAt}`),
    getFirstAvailableBlock: () => 0,
    getSlot: () => clock.slot,
    getBlockHeight: () => clock.height,
    getEpochInfo: () => {
      const { slot, height } = clock;
      return {
        absoluteSlot: slot,
        blockHeight: height,
        epoch: Math.floor(slot / SLOTS_PER_EPOCH),
        slotIndex: slot % SLOTS_PER_EPOCH,
        slotsInEpoch: SLOTS_PER_EPOCH,
        transactionCount: clock.state.transactions,
      };
    },
    getLatestBlockhash: () => inContext(ledger, clock.latestBlockhash()),
    isBlockhashValid: method([addressParam], (blockhash) => inContext(ledger, clock.accepts(blockhash))),
  };
}
