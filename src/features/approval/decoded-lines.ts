import type { Quote } from '@core/api/quotes';
import type { Decoded, DecodedStep } from '@core/checks/intent';
import { formatTokens, shortAddress } from '@core/format';
import { toDecimal } from '@core/money';
import { NETWORKS } from '@core/networks';
import { NATIVE } from '@core/token-id';

export interface DecodedLine {
  readonly label: string;
  readonly value: string;
  readonly note?: string;
}

/** The decoded transactions in plain words, each amount to the base unit. */
export function decodedLines({ steps, networkCostLimit }: Decoded, quote: Quote): DecodedLine[] {
  const network = NETWORKS[quote.networkId];
  const known = [
    quote.fromToken,
    quote.toToken,
    { contractAddress: NATIVE, symbol: network.nativeSymbol, decimals: network.nativeDecimals },
    { contractAddress: network.usdc.address, symbol: 'USDC', decimals: network.usdc.decimals },
  ];
  function amountOf(amount: bigint, contract: string): string {
    const token = known.find(({ contractAddress }) => contractAddress === contract);
    if (!token) return `${amount} units of ${shortAddress(contract)}`;
    return formatTokens(toDecimal(amount, token.decimals), token.symbol, { exact: true });
  }

  function linesOf(step: DecodedStep): DecodedLine[] {
    if (step.kind === 'cancel') return [{ label: 'Cancel the withdrawal', value: 'No USDC moves' }];
    const value = amountOf(step.amount, step.token);
    switch (step.kind) {
      case 'allowance':
        return [
          step.amount === 0n
            ? { label: 'Clear an old allowance', value }
            : { label: 'Allow exactly', value, note: `for the exchange at ${shortAddress(step.spender)}` },
        ];
      case 'fee':
        return [{ label: 'App fee (1%)', value }];
      case 'repay':
        return [{ label: 'Repay the gas advance', value }];
      case 'send':
        return [{ label: 'Send', value, note: `to ${quote.destination ?? step.to}` }];
      case 'swap':
        return [
          { label: 'Swap', value },
          { label: 'Receive at least', value: amountOf(step.minOut, step.forToken) },
        ];
    }
  }
  return [
    ...steps.flatMap(linesOf),
    { label: 'Network cost, at most', value: amountOf(networkCostLimit, NATIVE) },
  ];
}
