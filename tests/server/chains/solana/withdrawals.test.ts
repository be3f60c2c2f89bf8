import { describe, expect, it } from 'vitest';

import { SOLANA_VENUES } from '@core/venues/solana';
import { sampleOf } from '@sandbox/solana/samples';
import { createSolanaChain } from '@server/chains/solana';
import { holdingOf } from '@server/chains/solana/holdings';
import { USDC } from '@server/chains/solana/instructions';
import { TOKEN_ACCOUNT } from '@server/chains/solana/layouts';

import { newWallet, REPAYMENT, signAs, startSolana } from './harness';

const { local, chain, settings, token, walletWith, watch, quoteWithdrawal, execute } = await startSolana();
const FIVE = 5_000_000n;
const sender = await walletWith({ USDC: '100', SOL: '1' });
const holder = await walletWith({ USDC: '1', JUP: '1' });

const frozen = await walletWith({ USDC: '1' });
const frozenAccount = local.ledger.account(holdingOf(frozen.address, USDC).address)!;
frozenAccount.data[TOKEN_ACCOUNT.state] = 2;
local.ledger.write(new Map([[holdingOf(frozen.address, USDC).address, frozenAccount]]));

describe('a withdrawal on Solana', () => {
  const unfunded = newWallet().address;
  const vault = SOLANA_VENUES.cpmm.authority;

  it.each([
    ['a wallet that has a USDC account', holder.address, holder.address, false, false],
    ['an unfunded address, opening its account', unfunded, unfunded, true, false],
    ['a USDC token account, directly', holdingOf(holder.address, USDC).address, holder.address, false, false],
    ['an off-curve address, with a caution', vault, vault, true, true],
  ])('reaches %s', async (_, destination, receiver, paysRent, cautioned) => {
    const [own, theirs] = await Promise.all([watch(sender.address), watch(receiver)]);
    const quote = await quoteWithdrawal(sender.address, destination, '5');
    const { networkCost, caution } = quote.pricing;
    expect([networkCost > local.ledger.rentFor(165), caution !== null]).toEqual([paysRent, cautioned]);
    expect(await execute(sender, quote)).toMatchObject({
      state: 'succeeded',
      amountOut: FIVE,
      fee: 0n,
      networkCost,
      advance: 0n,
    });
    expect([await own(), await theirs()]).toEqual([{ USDC: -FIVE, SOL: -networkCost }, { USDC: FIVE }]);
  });

  it.each([
    ["another token's account", holdingOf(holder.address, sampleOf(token('JUP'))).address, /another token/],
    ['a mint', USDC.mint, /token's own address/],
    ['a Token-2022 mint with extensions', token('AAPLx').contractAddress, /token's own address/],
    ['a program', SOLANA_VENUES.ammV4.program, /is a program/],
    ['the own wallet', sender.address, /your own/],
    ['the own USDC account', holdingOf(sender.address, USDC).address, /your own/],
    ['a wallet whose USDC account is frozen', frozen.address, /frozen/],
    ['base58 of the wrong length', 'z'.repeat(44), /not a Solana address/],
  ])('refuses %s', async (_, destination, message) => {
    await expect(quoteWithdrawal(sender.address, destination, '5')).rejects.toMatchObject({
      code: 'bad_destination',
      message: expect.stringMatching(message),
    });
  });

  it('is paid for by the sponsor when the wallet has no SOL', async () => {
    const wallet = await walletWith({ USDC: '6' });
    const [own, sponsor] = await Promise.all([watch(wallet.address), watch(chain.sponsorAddress!)]);
    const quote = await quoteWithdrawal(wallet.address, newWallet().address, '5');
    const outlay = quote.pricing.sponsorOutlay!;
    expect(await execute(wallet, quote)).toMatchObject({
      state: 'succeeded',
      advance: outlay,
      repaid: REPAYMENT,
    });
    expect([await own(), await sponsor()]).toEqual([
      { USDC: -FIVE - REPAYMENT },
      { USDC: REPAYMENT, SOL: -outlay },
    ]);
  });

  it('names the SOL needed when there is no sponsor', async () => {
    const request = { owner: holder.address, destination: sender.address, amount: 1n, abandoned: [] };
    const pricing = await createSolanaChain({ ...settings, sponsorKey: null }).quoteWithdrawal(request);
    expect(pricing.sponsorOutlay).toBeNull();
    expect(pricing.nativeNeeded).toBe(pricing.maxNetworkCost + local.ledger.rentFor(0));
  });

  it('gets no sponsor signature on other bytes, or without the owner', async () => {
    const [small, large] = await Promise.all(
      ['0.1', '0.5'].map(async (amount) => {
        const { intent, pricing } = await quoteWithdrawal(holder.address, sender.address, amount);
        return chain.build(intent, pricing.plan);
      }),
    );
    for (const signed of [signAs(holder, large!.transactions[0]!), small!.transactions[0]!]) {
      await expect(chain.assemble(small!, [signed], [])).rejects.toThrow(
        /not for the transaction that was built/,
      );
    }
  });
});
