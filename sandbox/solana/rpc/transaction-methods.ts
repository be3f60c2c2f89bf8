import { base58, base64 } from '@scure/base';
import { z } from 'zod';

import type { Ledger } from '../ledger';
import { parseTransaction, type Parsed, type Receipt } from '../receipts';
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

/** What others are said to be paying for priority, in micro-lamports a unit. */
const SAMPLE_PRIORITY_FEES = [0, 0, 5_000, 10_000, 20_000, 20_000, 50_000, 400_000];

const signatureParam = z.string().max(88);
const wireParam = z.string().max(2_000);
const wireEncoding = z.enum(['base58', 'base64']).default('base58');

function readWire(text: string, encoding: 'base58' | 'base64'): Parsed & { wire: Uint8Array } {
  try {
    const wire = (encoding === 'base58' ? base58 : base64).decode(text);
    return { ...parseTransaction(wire), wire };
  } catch (error) {
    throw new RpcFailure(RPC_ERROR.invalidParams, `invalid transaction: ${(error as Error).message}`);
  }
}

const statusOf = ({ meta }: Receipt): unknown => (meta.err ? { Err: meta.err } : { Ok: null });

function present(receipt: Receipt, encoding: 'json' | 'base58' | 'base64'): unknown {
  const { message, signatures, wire } = readWire(receipt.wire, 'base64');
  const json = {
    signatures,
    message: {
      header: {
        numRequiredSignatures: message.header.numSignerAccounts,
        numReadonlySignedAccounts: message.header.numReadonlySignerAccounts,
        numReadonlyUnsignedAccounts: message.header.numReadonlyNonSignerAccounts,
      },
      accountKeys: receipt.accountKeys,
      recentBlockhash: message.lifetimeToken,
      instructions: message.instructions.map(({ programAddressIndex, accountIndices, data }) => ({
        programIdIndex: programAddressIndex,
        accounts: accountIndices ?? [],
        data: base58.encode(Uint8Array.from(data ?? [])),
      })),
      ...(message.version === 0 && { addressTableLookups: [] }),
    },
  };
  const loadedAddresses = { writable: [], readonly: [] };
  return {
    slot: receipt.slot,
    blockTime: receipt.blockTime,
    version: message.version,
    transaction:
      encoding === 'json' ? json : [(encoding === 'base58' ? base58 : base64).encode(wire), encoding],
    meta: {
      ...receipt.meta,
      status: statusOf(receipt),
      innerInstructions: null,
      rewards: [],
      loadedAddresses,
    },
  };
}

/** Sending and history, and the two `sandbox_` controls that let a test lose a transaction. */
export function transactionMethods(ledger: Ledger): Methods {
  let toDrop = 0;

  return {
    sendTransaction: method(
      [wireParam, settings({ encoding: wireEncoding, skipPreflight: z.boolean().default(false) })],
      (text, { encoding, skipPreflight }) => {
        const parsed = readWire(text, encoding);
        const trial = skipPreflight ? null : ledger.simulate(parsed, { signatures: true, blockhash: true });
        if (trial?.err === 'SignatureFailure') {
          throw new RpcFailure(RPC_ERROR.signature, 'Transaction signature verification failure');
        }
        if (trial?.err) {
          throw new RpcFailure(
            RPC_ERROR.preflight,
            `Transaction simulation failed: ${JSON.stringify(trial.err)}`,
            trial,
          );
        }
        if (toDrop > 0) toDrop -= 1;
        else ledger.execute(parsed.wire);
        return parsed.signature;
      },
    ),
    simulateTransaction: method(
      [
        wireParam,
        settings({
          encoding: wireEncoding,
          sigVerify: z.boolean().default(false),
          replaceRecentBlockhash: z.boolean().default(false),
        }),
      ],
      (text, { encoding, sigVerify, replaceRecentBlockhash }) =>
        inContext(ledger, {
          ...ledger.simulate(readWire(text, encoding), {
            signatures: sigVerify,
            blockhash: !replaceRecentBlockhash,
          }),
          accounts: null,
          returnData: null,
          replacementBlockhash: replaceRecentBlockhash ? ledger.clock.latestBlockhash() : null,
        }),
    ),
    getRecentPrioritizationFees: () =>
      SAMPLE_PRIORITY_FEES.map((prioritizationFee) => ({ slot: ledger.clock.slot, prioritizationFee })),

    getSignatureStatuses: method([z.array(signatureParam).max(256)], (signatures) => {
      const statuses = signatures.map((signature) => {
        const receipt = ledger.receipt(signature);
        if (!receipt) return null;
        const { slot, meta } = receipt;
        return {
          slot,
          confirmations: null,
          confirmationStatus: 'finalized',
          err: meta.err,
          status: statusOf(receipt),
        };
      });
      return inContext(ledger, statuses);
    }),
    getTransaction: method(
      [signatureParam, settings({ encoding: z.enum(['json', 'base58', 'base64']).default('json') })],
      (signature, { encoding }) => {
        const receipt = ledger.receipt(signature);
        return receipt ? present(receipt, encoding) : null;
      },
    ),
    getSignaturesForAddress: method(
      [
        addressParam,
        settings({
          limit: z.number().int().min(1).max(1_000).default(1_000),
          before: signatureParam.nullish(),
          until: signatureParam.nullish(),
          minContextSlot: z.number().optional(),
        }),
      ],
      (address, { limit, before, until, minContextSlot }) => {
        requireSlot(ledger, minContextSlot);
        const below = before ? (ledger.receipt(before)?.slot ?? 0) : Infinity;
        const above = (until && ledger.receipt(until)?.slot) || 0;
        return ledger
          .history(address)
          .filter(({ slot }) => slot > above && slot < below)
          .slice(-limit)
          .reverse()
          .map(({ signature, slot, blockTime, meta: { err } }) => ({
            signature,
            slot,
            blockTime,
            err,
            memo: null,
            confirmationStatus: 'finalized',
          }));
      },
    ),

    /** Acknowledges the next `count` sends and runs none of them. Zero ends it. */
    sandbox_dropTransactions: method([z.number().int().min(0)], (count) => (toDrop = count)),
    sandbox_skipBlocks: method([z.number().int().min(0).max(1_000_000)], (blocks) => {
      ledger.skipBlocks(blocks);
      return ledger.clock.height;
    }),
  };
}
