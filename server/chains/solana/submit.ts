import { ed25519 } from '@noble/curves/ed25519.js';
import { base58, base64 } from '@scure/base';
import {
  getBase64EncodedWireTransaction,
  getSignatureFromTransaction,
  getTransactionDecoder,
  type Address,
  type Transaction,
} from '@solana/kit';

import type { Submission, Unsigned } from '../chain';
import { ChainRefusal } from '../refusal';
import type { Adapter, BuiltContext, SubmissionContext } from './adapter';
import { call } from './rpc';

function onlyTransaction(texts: readonly string[]): Transaction {
  const [text] = texts;
  if (text === undefined || texts.length > 1) throw new Error('A Solana trade is exactly one transaction.');
  return getTransactionDecoder().decode(base64.decode(text));
}

/** Only the owner's signature is taken from `signed`, so the sponsor signs nothing but bytes that we built. */
export function assemble({ sponsor }: Adapter, unsigned: Unsigned, signed: readonly string[]): Submission {
  const built = unsigned.context as BuiltContext;
  const owner = built.owner as Address;
  const { messageBytes, signatures: slots } = onlyTransaction(unsigned.transactions);
  const signature = onlyTransaction(signed).signatures[owner];
  if (
    !signature ||
    !ed25519.verify(signature, Uint8Array.from(messageBytes), base58.decode(owner), { zip215: false })
  ) {
    throw new Error("The wallet's signature is not for the transaction that was built.");
  }

  let transaction: Transaction = { messageBytes, signatures: { ...slots, [owner]: signature } };
  const [payer] = Object.keys(slots);
  if (payer !== owner) {
    if (!sponsor || sponsor.address !== payer) {
      throw new ChainRefusal(
        'sponsor_unavailable',
        'The gas sponsor has changed since this quote. Get a new one.',
      );
    }
    transaction = sponsor.sign(transaction);
  }
  const context: SubmissionContext = { ...built, wire: getBase64EncodedWireTransaction(transaction) };
  return { hash: getSignatureFromTransaction(transaction), context };
}

/** With no preflight, the chain alone decides a trade's fate, and a repeat is accepted and ignored. */
export async function broadcast({ rpc }: Adapter, submission: Submission): Promise<void> {
  const { wire } = submission.context as SubmissionContext;
  await rpc.ask(call('sendTransaction', wire, { encoding: 'base64', skipPreflight: true }));
}
