import { toDecimal } from '@core/money';
import { WRAPPED_SOL } from '@server/chains/solana/instructions';

import type { Receipt } from './receipts';
import { SAMPLE_TOKENS } from './samples';

type Row = readonly [label: string, value: string];

function change(holder: string, amount: bigint, decimals: number, symbol: string): Row[] {
  return amount === 0n ? [] : [[holder, `${amount > 0n ? '+' : ''}${toDecimal(amount, decimals)} ${symbol}`]];
}

/** A transaction for the explorer page: its result, then who gained and lost what. */
export function describeReceipt({ signature, slot, blockTime, accountKeys, meta }: Receipt): Row[] {
  const wrapped = new Set(
    meta.postTokenBalances.filter(({ mint }) => mint === WRAPPED_SOL.mint).map((held) => held.accountIndex),
  );
  const solChanges = accountKeys.flatMap((address, index) => {
    const amount = BigInt(meta.postBalances[index] ?? 0) - BigInt(meta.preBalances[index] ?? 0);
    return wrapped.has(index) ? [] : change(address, amount, WRAPPED_SOL.decimals, 'SOL');
  });
  const tokenChanges = meta.postTokenBalances.flatMap(({ accountIndex, owner, mint, uiTokenAmount }) => {
    const before =
      meta.preTokenBalances.find((held) => held.accountIndex === accountIndex)?.uiTokenAmount.amount ?? 0;
    const symbol = SAMPLE_TOKENS.find((token) => token.mint === mint)?.symbol ?? mint;
    return change(owner, BigInt(uiTokenAmount.amount) - BigInt(before), uiTokenAmount.decimals, symbol);
  });
  return [
    ['Signature', signature],
    ['Status', meta.err ? `Failed: ${JSON.stringify(meta.err)}` : 'Success'],
    ['Slot', String(slot)],
    ['Time', new Date(blockTime * 1000).toISOString()],
    ['Fee payer', accountKeys[0] ?? ''],
    ['Network fee', `${toDecimal(BigInt(meta.fee), WRAPPED_SOL.decimals)} SOL`],
    ['Compute units', String(meta.computeUnitsConsumed)],
    ...tokenChanges,
    ...solChanges,
  ];
}
