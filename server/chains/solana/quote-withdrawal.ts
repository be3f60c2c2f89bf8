import { isAddress, isOffCurveAddress, type Address } from '@solana/kit';

import { SOLANA_PROGRAMS, TOKEN_PROGRAMS } from '@core/venues/solana';

import type { WithdrawalPricing, WithdrawalRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { balanceIn, readTokenAccount, type Accounts, type TokenAccount } from './accounts';
import type { Adapter, WithdrawalPlan } from './adapter';
import { priceTransaction, unitPriceFor } from './costs';
import { holdingOf } from './holdings';
import { USDC, type Holding } from './instructions';
import { accountsAt } from './queries';
import { MAX_U64 } from './routes';

interface Destination {
  readonly receiver: string;
  readonly openings: readonly Holding[];
  readonly caution: string | null;
}

const OWN_ADDRESS = 'This is your own wallet. Enter the address you want to send to.';
const NOT_A_WALLET =
  'This address belongs to a program, such as a multisig vault, and not to an ordinary wallet. ' +
  'Send only if you know that it can move USDC.';

function refuse(message: string): never {
  throw new ChainRefusal('bad_destination', message);
}

function requireUnfrozen(held: TokenAccount): void {
  if (held.frozen) refuse('The USDC account at this address is frozen, so it cannot receive anything.');
}

/** The chain lets any address own a token account, so a transfer to the wrong kind succeeds and is lost. */
function readDestination(owner: string, holding: Holding, accounts: Accounts): Destination {
  const destination = holding.owner;
  if (destination === owner || destination === holdingOf(owner, USDC).address) refuse(OWN_ADDRESS);
  const account = accounts.get(destination);
  if (account?.executable) refuse('This address is a program, not a wallet. USDC sent to it would be lost.');

  if (account && TOKEN_PROGRAMS.includes(account.program)) {
    const direct = readTokenAccount(account);
    if (!direct) refuse("This is a token's own address, not a wallet. USDC sent to it would be lost.");
    if (direct.mint !== USDC.mint)
      refuse("This is an account for another token. Enter the wallet's own address.");
    if (direct.owner === owner) refuse(OWN_ADDRESS);
    requireUnfrozen(direct);
    return { receiver: destination, openings: [], caution: null };
  }

  const held = readTokenAccount(accounts.get(holding.address));
  if (held && held.owner !== destination) refuse("This wallet's USDC account now belongs to someone else.");
  if (held) requireUnfrozen(held);
  const isPlain = !account || (account.program === SOLANA_PROGRAMS.system && account.data.length === 0);
  const isWallet = isPlain && !isOffCurveAddress(destination as Address);
  return {
    receiver: holding.address,
    openings: held ? [] : [holding],
    caution: isWallet ? null : NOT_A_WALLET,
  };
}

export async function quoteWithdrawal(
  adapter: Adapter,
  request: WithdrawalRequest,
): Promise<WithdrawalPricing> {
  const { owner, destination, amount } = request;
  if (!isAddress(destination)) refuse('This is not a Solana address.');
  if (amount > MAX_U64) throw new ChainRefusal('no_route', 'That is more USDC than Solana can carry.');
  const [source, holding] = [holdingOf(owner, USDC), holdingOf(destination, USDC)];
  const sponsorHolding = adapter.sponsor && holdingOf(adapter.sponsor.address, USDC);
  const holdings = sponsorHolding ? [source, holding, sponsorHolding] : [source, holding];
  const [rent, [accounts, unitPrice]] = await Promise.all([
    adapter.rent(),
    adapter.rpc.ask(
      accountsAt(holdings.flatMap((each) => [each.address, each.owner])),
      unitPriceFor([source.address, holding.address]),
    ),
  ]);
  const { receiver, openings, caution } = readDestination(owner, holding, accounts);
  const lamportsOf = (address: string): bigint => accounts.get(address)?.lamports ?? 0n;
  const balances = { from: balanceIn(accounts.get(source.address), owner), native: lamportsOf(owner) };

  const priced = (sponsored: boolean, alsoOpening: readonly Holding[]): WithdrawalPricing => {
    const { budget, ...costs } = priceTransaction(
      { sponsored, swapUnits: 0, unitPrice, openings: [...alsoOpening, ...openings] },
      rent,
    );
    const plan: WithdrawalPlan = { budget, receiver };
    const nativeNeeded = sponsored ? 0n : costs.maxNetworkCost + rent.wallet;
    return {
      ...costs,
      plan,
      balances,
      caution,
      nativeNeeded,
      sponsorOutlay: sponsored ? costs.networkCost : null,
    };
  };

  const unaided = priced(false, []);
  if (!sponsorHolding || balances.native >= unaided.nativeNeeded) return unaided;
  const aided = priced(true, readTokenAccount(accounts.get(sponsorHolding.address)) ? [] : [sponsorHolding]);
  return lamportsOf(sponsorHolding.owner) >= aided.maxNetworkCost + rent.wallet ? aided : unaided;
}
