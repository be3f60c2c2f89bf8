import { randomBytes } from 'node:crypto';

import { ed25519 } from '@noble/curves/ed25519.js';
import { base58 } from '@scure/base';
import {
  getBase64EncodedWireTransaction,
  getSignatureFromTransaction,
  getTransactionDecoder,
  type Address,
  type Transaction,
} from '@solana/kit';

import type { Intent } from '@core/checks/intent';

import type { Opaque, Submission, Unsigned } from '../chain';
import { instructionsFor, payerOf, type Plan } from './plan';
import { mintOut } from './routes';
import { CONFIRMED, type InContext, type Rpc } from './rpc';
import { unsignedTransaction, type Keypair } from './signing';

/** A blockhash lasts about 32 s, and the bytes must still land after they are signed. */
const FRESH_FOR_MS = 12_000;

/** What is stored of a submission, as JSON. */
export interface Stored {
  readonly wire: string;
  readonly owner: string;
  readonly lastValidBlockHeight: number;
  /** The token accounts that it may pay rent for. */
  readonly openings: readonly string[];
  readonly middleMint: string | null;
  readonly recipient: string | null;
}

export const newSeed = (): string => randomBytes(6).toString('base64url');
const decode = (wire = ''): Transaction => getTransactionDecoder().decode(Buffer.from(wire, 'base64'));

export async function build(rpc: Rpc, intent: Intent, stored: Opaque): Promise<Unsigned> {
  const plan = stored as unknown as Plan;
  const { value } = await rpc<InContext<{ blockhash: string; lastValidBlockHeight: number }>>(
    'getLatestBlockhash',
    CONFIRMED,
  );
  // Two equal trades under one blockhash would be one transaction, so each asks for a different number of units.
  const units = plan.units - (randomBytes(2).readUInt16LE() % 10_000);
  const transaction = unsignedTransaction(
    payerOf(intent),
    value.blockhash,
    instructionsFor(intent, { ...plan, units }, newSeed()),
  );
  const context = {
    owner: intent.owner,
    lastValidBlockHeight: value.lastValidBlockHeight,
    openings: plan.openings.map(({ address }) => address),
    middleMint: plan.legs[0] && plan.legs.length === 2 ? mintOut(plan.legs[0]) : null,
    recipient: plan.recipient,
  } satisfies Omit<Stored, 'wire'>;
  return { transactions: [getBase64EncodedWireTransaction(transaction)], freshForMs: FRESH_FOR_MS, context };
}

/** Only the signature is taken from the provider's answer, so the sponsor signs nothing but the bytes built here. */
export function assemble(sponsor: Keypair | null, unsigned: Unsigned, signed: readonly string[]): Submission {
  const { owner } = unsigned.context as unknown as Stored;
  const { messageBytes, signatures } = decode(unsigned.transactions[0]);
  const signature = decode(signed[0]).signatures[owner as Address];
  if (!signature || !ed25519.verify(signature, Uint8Array.from(messageBytes), base58.decode(owner))) {
    throw new Error("The provider's answer is not this transaction with the owner's signature.");
  }
  const approved: Transaction = { messageBytes, signatures: { ...signatures, [owner]: signature } };
  const complete = sponsor && sponsor.address in signatures ? sponsor.sign(approved) : approved;
  return {
    hash: getSignatureFromTransaction(complete),
    context: { ...unsigned.context, wire: getBase64EncodedWireTransaction(complete) },
  };
}

/** Without preflight, so that a failure is the chain's own and has a receipt. */
export async function broadcast(rpc: Rpc, submission: Submission): Promise<void> {
  await rpc('sendTransaction', submission.context.wire, { encoding: 'base64', skipPreflight: true });
}
