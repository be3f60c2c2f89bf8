import type { Quote } from '../api/quotes';
import { fromDecimal, minimumOut, splitFee } from '../money';
import { NETWORKS, type NetworkId } from '../networks';
import { MismatchError, type Intent } from './intent';

/** What the user put into the form, in base units. */
export type Entered =
  | {
      readonly kind: 'swap';
      readonly fromTokenId: string;
      readonly toTokenId: string;
      readonly amountIn: bigint;
      readonly slippageBps: number;
    }
  | {
      readonly kind: 'withdraw';
      readonly networkId: NetworkId;
      readonly destination: string;
      readonly amount: bigint;
    }
  | { readonly kind: 'cancel'; readonly networkId: NetworkId };

function insist(holds: boolean, what: string): void {
  if (!holds) throw new MismatchError(`The quote's ${what} is not what you entered.`);
}

/** The intent behind a quote. The fee and minimum are computed here, and the quote must agree. */
export function intentOf(quote: Quote, owner: string): Intent {
  const network = NETWORKS[quote.networkId];
  const { sponsorship, fromToken, toToken } = quote;
  const base = {
    networkId: quote.networkId,
    owner,
    maxNetworkCost: fromDecimal(quote.maxNetworkCost, network.nativeDecimals),
    repayment: sponsorship && {
      sponsor: sponsorship.sponsor,
      amount: fromDecimal(sponsorship.repayment, network.usdc.decimals),
    },
  };
  if (quote.purpose === 'cancel') return { ...base, kind: 'cancel' };
  if (quote.purpose === 'withdraw') {
    const amount = fromDecimal(quote.amountIn, network.usdc.decimals);
    return { ...base, kind: 'withdraw', destination: quote.destination ?? '', amount };
  }

  const amountIn = fromDecimal(quote.amountIn, fromToken.decimals);
  const { fee } = splitFee(amountIn);
  const minOut = minimumOut(fromDecimal(quote.expectedOut, toToken.decimals), quote.slippageBps);
  if (fee !== fromDecimal(quote.appFee, fromToken.decimals))
    throw new MismatchError("The quote's fee is not 1%.");
  if (minOut !== fromDecimal(quote.minOut, toToken.decimals)) {
    throw new MismatchError("The quote's minimum does not follow from your slippage.");
  }
  const [from, to] = [fromToken.contractAddress, toToken.contractAddress];
  return { ...base, kind: 'swap', from, to, amountIn, fee, feeAddress: quote.feeAddress, minOut };
}

/** As `intentOf`, for the app: it also holds the quote to what the user entered. */
export function enteredIntent(entered: Entered, quote: Quote, owner: string): Intent {
  const intent = intentOf(quote, owner);
  insist(intent.kind === entered.kind, 'kind of trade');
  if (intent.kind === 'swap' && entered.kind === 'swap') {
    insist(`${intent.networkId}:${intent.from}` === entered.fromTokenId, 'token to pay');
    insist(`${intent.networkId}:${intent.to}` === entered.toTokenId, 'token to receive');
    insist(intent.amountIn === entered.amountIn, 'amount');
    insist(quote.slippageBps === entered.slippageBps, 'slippage');
  }
  if (entered.kind !== 'swap') insist(intent.networkId === entered.networkId, 'network');
  if (intent.kind === 'withdraw' && entered.kind === 'withdraw') {
    insist(intent.destination === entered.destination, 'destination');
    insist(intent.amount === entered.amount, 'amount');
  }
  return intent;
}
