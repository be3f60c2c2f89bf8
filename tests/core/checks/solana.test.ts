import { getApproveInstruction } from '@solana-program/token';
import {
  AccountRole,
  address,
  compileTransaction,
  decompileTransactionMessage,
  getBase64EncodedWireTransaction,
  getCompiledTransactionMessageDecoder,
  getTransactionDecoder,
  type Instruction,
} from '@solana/kit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MismatchError, type Intent } from '@core/checks/intent';
import { checkSolanaTransactions } from '@core/checks/solana';
import { SOLANA_PROGRAMS, venueOfProgram } from '@core/venues/solana';
import { holdingOf } from '@server/chains/solana/holdings';
import { openHolding, sendSol, USDC } from '@server/chains/solana/instructions';
import { unsignedTransaction } from '@server/chains/solana/signing';

import { newWallet, startSolana } from '../../server/chains/solana/harness';

const { chain, token, walletWith, quoteSwap, quoteWithdrawal } = await startSolana();
const owner = newWallet().address;
const stranger = address(newWallet().address);

async function built(quoting: ReturnType<typeof quoteSwap | typeof quoteWithdrawal>) {
  const { intent, pricing } = await quoting;
  const [text] = (await chain.build(intent, pricing.plan)).transactions;
  const { messageBytes } = getTransactionDecoder().decode(Buffer.from(text!, 'base64'));
  const message = decompileTransactionMessage(getCompiledTransactionMessageDecoder().decode(messageBytes));
  const rebuild = (instructions: Instruction[], payer: string = message.feePayer.address) =>
    getBase64EncodedWireTransaction(unsignedTransaction(payer, stranger, instructions));
  return {
    intent: intent as Intent,
    text: text!,
    message,
    instructions: [...message.instructions] as Instruction[],
    rebuild,
  };
}

const SHAPES = {
  'token to token': await built(quoteSwap(owner, 'USDC', 'WBTC', '100')),
  'SOL to Token-2022': await built(quoteSwap(owner, 'SOL', 'PUMP', '1')),
  'two hops through SOL': await built(quoteSwap(owner, 'USDC', 'BONK', '100')),
  'two hops through USDC': await built(quoteSwap(owner, 'WBTC', 'SOL', '0.01')),
  'a gas top-up': await built(quoteSwap(owner, 'USDC', 'SOL', '2', { sponsored: true })),
  'a withdrawal': await built(
    quoteWithdrawal((await walletWith({ SOL: '1' })).address, newWallet().address, '5'),
  ),
  'a sponsored withdrawal': await built(quoteWithdrawal(owner, newWallet().address, '5')),
};

const passes = (intent: Intent, ...transactions: string[]) => {
  try {
    return Boolean(checkSolanaTransactions(intent, transactions));
  } catch (error) {
    if (error instanceof MismatchError) return false;
    throw error;
  }
};

describe.each(Object.entries(SHAPES))(
  "the app's check of %s",
  (_, { intent, text, message, instructions, rebuild }) => {
    it('accepts what the server built, at the quoted limit', () => {
      expect(checkSolanaTransactions(intent, [text]).networkCostLimit).toBe(intent.maxNetworkCost);
      expect(passes(intent, rebuild(instructions))).toBe(true);
    });

    it('refuses it against an intent that differs in any field', () => {
      const other = token('JUP').contractAddress;
      const changes: object[] = [
        { owner: stranger },
        { networkId: 'base' },
        { maxNetworkCost: intent.maxNetworkCost - 1n },
      ];
      const { repayment } = intent;
      if (repayment) {
        changes.push(
          ...[null, { ...repayment, sponsor: stranger }, { ...repayment, amount: 1n }].map((to) => ({
            repayment: to,
          })),
        );
      } else changes.push({ repayment: { sponsor: stranger, amount: 1n } });
      if (intent.kind === 'swap') {
        const { amountIn, fee, minOut } = intent;
        changes.push({ from: other }, { to: other }, { feeAddress: stranger }, { amountIn: amountIn - 1n });
        changes.push(
          { fee: fee - 1n, amountIn: amountIn - 1n },
          { fee: 0n, amountIn: amountIn - fee },
          { minOut: minOut + 1n },
        );
      } else changes.push({ destination: stranger }, { amount: 1n }, { kind: 'cancel' });
      expect(changes.filter((change) => passes({ ...intent, ...change }, text))).toEqual([]);
    });

    it("refuses any program or account changed, but for the pool's own, which its program checks", () => {
      instructions.forEach((instruction, index) => {
        expect(
          passes(intent, rebuild(instructions.with(index, { ...instruction, programAddress: stranger }))),
        ).toBe(false);
        const at = venueOfProgram(instruction.programAddress)?.accounts;
        instruction.accounts?.forEach((account, position) => {
          if (at && ![at.user, at.source, at.destination].includes(position as never)) return;
          const accounts = instruction.accounts!.with(position, {
            address: stranger,
            role: account.role & AccountRole.WRITABLE,
          });
          const altered = rebuild(instructions.with(index, { ...instruction, accounts }));
          expect(passes(intent, altered), `instruction ${index}, account ${position}`).toBe(false);
        });
      });
    });

    it('refuses any byte of data raised, but for decimals and rent, which cannot cost the user anything', () => {
      instructions.forEach((instruction, index) => {
        const data = Uint8Array.from(instruction.data!);
        const isCreate = instruction.programAddress === SOLANA_PROGRAMS.system && data[0] === 3;
        data.forEach((byte, at) => {
          const isDecimals = data.length === 10 && at === 9;
          const isOwnRent = isCreate && !intent.repayment && at >= data.length - 48 && at < data.length - 45;
          if (byte === 255 || isDecimals || isOwnRent) return;
          const altered = rebuild(instructions.with(index, { ...instruction, data: data.with(at, 255) }));
          expect(passes(intent, altered), `instruction ${index}, byte ${at}`).toBe(false);
        });
      });
    });

    it('refuses anything added, even with room in the network cost, and anything needed left out', () => {
      const generous = { ...intent, maxNetworkCost: 10n ** 9n };
      const source = address(holdingOf(intent.owner, USDC).address);
      const extras = [
        sendSol(intent.owner, stranger, 1n),
        getApproveInstruction({ source, delegate: stranger, owner: address(intent.owner), amount: 1n }),
        openHolding(message.feePayer.address, holdingOf(stranger, USDC)),
      ];
      for (let index = 0; index <= instructions.length; index++) {
        for (const extra of extras)
          expect(passes(generous, rebuild(instructions.toSpliced(index, 0, extra)))).toBe(false);
      }
      instructions.forEach((instruction, index) => {
        if (instruction.programAddress === SOLANA_PROGRAMS.associatedToken) return;
        expect(passes(generous, rebuild(instructions.toSpliced(index, 1)))).toBe(false);
        expect(passes(generous, rebuild(instructions.toSpliced(index, 0, instruction)))).toBe(false);
      });
    });

    it('refuses another fee payer, a second transaction, and bytes cut short or added', () => {
      const bytes = Buffer.from(text, 'base64');
      expect(passes(intent, rebuild(instructions, stranger))).toBe(false);
      expect([passes(intent), passes(intent, text, text)]).toEqual([false, false]);
      expect(passes(intent, Buffer.concat([bytes, Buffer.of(0)]).toString('base64'))).toBe(false);
      expect(passes(intent, bytes.subarray(0, -1).toString('base64'))).toBe(false);
    });
  },
);

describe("the app's check on Solana", () => {
  const { intent, text, message, instructions } = SHAPES['token to token'];

  it('says what the transaction does', () => {
    expect(checkSolanaTransactions(intent, [text]).steps).toMatchObject([
      { kind: 'fee', token: USDC.mint, amount: 1_000_000n, to: chain.feeAddress },
      { kind: 'swap', token: USDC.mint, amount: 99_000_000n, forToken: token('WBTC').contractAddress },
    ]);
  });

  it('refuses accounts that come from a lookup table', () => {
    const swap = instructions.at(-1)!;
    const accounts = swap.accounts!.with(3, {
      ...swap.accounts![3]!,
      addressIndex: 0,
      lookupTableAddress: stranger,
    } as never);
    const hidden = compileTransaction({
      ...message,
      version: 0,
      instructions: instructions.with(-1, { ...swap, accounts }),
    } as never);
    expect(() => checkSolanaTransactions(intent, [getBase64EncodedWireTransaction(hidden)])).toThrow(
      /lookup table/,
    );
  });

  it('answers corrupted bytes with a mismatch or the same steps, never a crash', () => {
    const bytes = Buffer.from(text, 'base64');
    const { steps } = checkSolanaTransactions(intent, [text]);
    const corruption = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (at, value) => {
      const altered = Buffer.from(bytes.with(at, value)).toString('base64');
      if (passes(intent, altered)) expect(checkSolanaTransactions(intent, [altered]).steps).toEqual(steps);
    });
    fc.assert(corruption, { seed: 11, numRuns: 300 });
  });
});
