import {
  findAssociatedTokenPda,
  getCreateAssociatedTokenIdempotentInstruction,
  getTransferInstruction,
  TOKEN_PROGRAM_ADDRESS,
} from '@solana-program/token';
import {
  address,
  appendTransactionMessageInstructions,
  assertIsTransactionWithBlockhashLifetime,
  createSolanaRpc,
  createSolanaRpcSubscriptions,
  createTransactionMessage,
  generateKeyPairSigner,
  getSignatureFromTransaction,
  pipe,
  sendAndConfirmTransactionFactory,
  setTransactionMessageFeePayerSigner,
  setTransactionMessageLifetimeUsingBlockhash,
  signTransactionMessageWithSigners,
  type Instruction,
} from '@solana/kit';

import { NETWORKS } from '@core/networks';

const USDC = address(NETWORKS.solana.usdc.address);

/** A wallet outside the app, on an unmodified @solana/kit client. Give its `address` SOL and USDC first. */
export async function outsideSolanaWallet(rpcUrl: string) {
  const signer = await generateKeyPairSigner();
  const rpc = createSolanaRpc(rpcUrl);
  const rpcSubscriptions = createSolanaRpcSubscriptions(rpcUrl.replace(/^http/, 'ws'));
  const sendAndConfirm = sendAndConfirmTransactionFactory({ rpc, rpcSubscriptions });
  const usdcAccountOf = async (owner: string) =>
    (
      await findAssociatedTokenPda({ owner: address(owner), mint: USDC, tokenProgram: TOKEN_PROGRAM_ADDRESS })
    )[0];

  async function send(instructions: Instruction[]) {
    const { value: lifetime } = await rpc.getLatestBlockhash().send();
    const transaction = await signTransactionMessageWithSigners(
      pipe(
        createTransactionMessage({ version: 0 }),
        (message) => setTransactionMessageFeePayerSigner(signer, message),
        (message) => setTransactionMessageLifetimeUsingBlockhash(lifetime, message),
        (message) => appendTransactionMessageInstructions(instructions, message),
      ),
    );
    assertIsTransactionWithBlockhashLifetime(transaction);
    await sendAndConfirm(transaction, { commitment: 'finalized' });
    return getSignatureFromTransaction(transaction);
  }

  /** `amount` is in base units. As exchanges do, it names the receiving wallet only to open its account. */
  async function sendUsdc(to: string, amount: bigint) {
    const [source, destination] = await Promise.all([usdcAccountOf(signer.address), usdcAccountOf(to)]);
    const { value: existing } = await rpc.getAccountInfo(destination, { encoding: 'base64' }).send();
    const open = getCreateAssociatedTokenIdempotentInstruction({
      payer: signer,
      ata: destination,
      owner: address(to),
      mint: USDC,
    });
    return send([
      ...(existing ? [] : [open]),
      getTransferInstruction({ source, destination, authority: signer, amount }),
    ]);
  }

  return { address: signer.address, rpc, sendUsdc };
}
