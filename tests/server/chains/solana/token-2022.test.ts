import { createHash } from 'node:crypto';

import { base58 } from '@scure/base';
import { getCreateAccountWithSeedInstruction } from '@solana-program/system';
import { getInitializeMint2Instruction } from '@solana-program/token';
import {
  AccountRole,
  address,
  createAddressWithSeed,
  createNoopSigner,
  getBase64EncodedWireTransaction,
  getF64Encoder,
  type Address,
  type Instruction,
} from '@solana/kit';
import { describe, expect, it } from 'vitest';

import { SOLANA_PROGRAMS } from '@core/venues/solana';
import { mintAccount } from '@sandbox/solana/genesis';
import { createRentReader } from '@server/chains/solana/costs';
import { holdingOf } from '@server/chains/solana/holdings';
import { openHolding } from '@server/chains/solana/instructions';
import { EXTENDED } from '@server/chains/solana/layouts';
import { call, createRpc } from '@server/chains/solana/rpc';
import { unsignedTransaction } from '@server/chains/solana/signing';

import { newWallet, startSolana } from './harness';

const { local, chain, token, walletWith } = await startSolana();
const { ledger } = local;
const rpc = createRpc(local.rpcUrl);
const issuer = await walletWith({ SOL: '10' });
const authority = address(issuer.address);
const programAddress = address(SOLANA_PROGRAMS.token2022);
const key = [...base58.decode(authority)];
const zeros = (count: number) => Array<number>(count).fill(0);

/** The instruction that adds an extension, and the bytes that it takes. The program writes the type itself. */
type Extension = readonly [instruction: readonly number[], bytes: number];
const METADATA_POINTER: Extension = [[39, 0, ...key, ...key], 64];

async function run(...instructions: Instruction[]) {
  const { blockhash } = ledger.clock.latestBlockhash();
  const signed = issuer.sign(unsignedTransaction(authority, blockhash, instructions));
  await rpc.ask(call('sendTransaction', getBase64EncodedWireTransaction(signed), { encoding: 'base64' }));
}

async function createMint(...extensions: Extension[]): Promise<Address> {
  const seed = newWallet().address.slice(0, 16);
  const mint = await createAddressWithSeed({ baseAddress: authority, programAddress, seed });
  const payer = createNoopSigner(authority);
  await run(
    getCreateAccountWithSeedInstruction({
      payer,
      newAccount: mint,
      baseAccount: payer,
      base: authority,
      seed,
      amount: ledger.rentFor(1_000),
      space: extensions.reduce((sum, [, bytes]) => sum + 4 + bytes, Number(EXTENDED.extensions)),
      programAddress,
    }),
    ...extensions.map(([data]) => ({
      programAddress,
      accounts: [{ address: mint, role: AccountRole.WRITABLE }],
      data: Uint8Array.from(data),
    })),
    getInitializeMint2Instruction(
      { mint, decimals: 6, mintAuthority: authority, freezeAuthority: authority },
      { programAddress },
    ),
  );
  return mint;
}

/** Puts the mint where a pool trades it, and adds it. */
function inspectInPool(mint: string, unusedBytes = 0) {
  const account = ledger.account(mint)!;
  const data = Buffer.concat([account.data, Buffer.alloc(unusedBytes)]);
  const { contractAddress } = token('PUMP');
  ledger.write(new Map([[contractAddress, { ...account, data }]]));
  return chain.inspectToken(contractAddress, []);
}

describe('a mint made by the real Token-2022 program', () => {
  it.each<[string, Extension]>([
    ['transfer fee', [[26, 0, 0, 0, 100, 0, ...zeros(8)], 108]],
    ['transfer hook', [[36, 0, ...key, ...key], 64]],
    ['transfer hook', [[36, 0, ...key, ...zeros(32)], 64]],
    ['permanent delegate', [[35, ...key], 32]],
    ['freezes every new account', [[28, 0, 2], 1]],
    ['cannot be transferred', [[32], 0]],
    ['bears interest', [[33, 0, ...key, 100, 0], 52]],
    ['scales its amounts', [[43, 0, ...key, ...getF64Encoder().encode(2)], 56]],
    ['can be paused', [[44, 0, ...key], 33]],
  ])('is refused with "%s" (%#)', async (reason, extension) => {
    await expect(inspectInPool(await createMint(METADATA_POINTER, extension))).rejects.toMatchObject({
      code: 'unsupported_token',
      message: expect.stringContaining(reason),
    });
  });

  it('is refused with a transfer hook that was given up, which still enlarges its accounts', async () => {
    const mint = await createMint([[36, 0, ...key, ...zeros(32)], 64]);
    const accounts = [
      { address: mint, role: AccountRole.WRITABLE },
      { address: authority, role: AccountRole.READONLY_SIGNER },
    ];
    const setHookAuthorityToNone = Uint8Array.of(6, 10, 0);
    await run({ programAddress, accounts, data: setHookAuthorityToNone });
    await expect(inspectInPool(mint)).rejects.toThrow(/transfer hook/);
  });

  it.each<[string, Extension]>([
    ['a metadata pointer', METADATA_POINTER],
    ['a close authority', [[25, 1, ...key], 32]],
    ['confidential transfers', [[27, 0, ...key, 1, ...zeros(32)], 65]],
    ['accounts that start unfrozen', [[28, 0, 1], 1]],
    ['a group pointer', [[40, 0, ...key, ...key], 64]],
  ])('is accepted with %s, and its accounts cost the rent that is quoted', async (_, extension) => {
    const mint = await createMint(extension);
    expect(await inspectInPool(mint)).toMatchObject({ decimals: 6 });
    const holding = holdingOf(newWallet().address, { mint, tokenProgram: programAddress });
    await run(openHolding(authority, holding));
    expect(ledger.account(holding.address)?.lamports).toBe((await createRentReader(rpc)()).token2022Account);
  });

  it('gives the name and symbol that it carries, with unused space after them', async () => {
    const mint = await createMint(METADATA_POINTER);
    const tag = createHash('sha256').update('spl_token_metadata_interface:initialize_account').digest();
    const texts = ['Pump', 'PUMP', ''].flatMap((text) => [text.length, 0, 0, 0, ...Buffer.from(text)]);
    await run({
      programAddress,
      accounts: [mint, authority, mint, authority].map((each) => ({
        address: each,
        role: each === mint ? AccountRole.WRITABLE : AccountRole.READONLY_SIGNER,
      })),
      data: Uint8Array.of(...tag.subarray(0, 8), ...texts),
    });
    expect(await inspectInPool(mint, 6)).toMatchObject({ name: 'Pump', symbol: 'PUMP' });
  });
});

it('refuses a Token-2022 extension that is newer than the app', async () => {
  const asset = { mint: newWallet().address, tokenProgram: programAddress, decimals: 6 };
  ledger.write(new Map([[asset.mint, mintAccount(asset, 1n, [[29, Buffer.alloc(32, 1)]], ledger.rentFor)]]));
  await expect(inspectInPool(asset.mint)).rejects.toThrow(/extension 29/);
});
