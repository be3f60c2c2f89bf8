import { isOffCurveAddress, type Address } from '@solana/kit';

import { tokenAsDestination } from '@core/addresses';
import { NETWORKS } from '@core/networks';
import { SOLANA_PROGRAMS } from '@core/venues/solana';

import type { WithdrawalPricing, WithdrawalRequest } from '../chain';
import { ChainRefusal } from '../refusal';
import { balanceIn, readMint, readTokenAccount, type Account } from './accounts';
import { USDC } from './instructions';
import { costPlan, holdingOf } from './plan';
import { readAccounts, readTariff, type Rpc } from './rpc';

const PROGRAM_CONTROLLED =
  'A program controls this address, as with a multisig vault, and no key does. Send only if you know that it can hold USDC.';

const refusal = (message: string): ChainRefusal => new ChainRefusal('bad_destination', message);

/** The chain accepts a mint or a token account as an owner, and the money is then lost, so the destination is read first. */
export async function quoteWithdrawal(
  rpc: Rpc,
  sponsor: string | null,
  { owner, destination }: WithdrawalRequest,
): Promise<WithdrawalPricing> {
  const [source, theirs] = [holdingOf(owner, USDC.mint), holdingOf(destination, USDC.mint)];
  const [accounts, tariff] = await Promise.all([
    readAccounts(rpc, [owner, source.address, destination, theirs.address]),
    readTariff(rpc),
  ]);
  const account = accounts.get(destination);
  if (destination === source.address)
    throw refusal('That is your own USDC account. Enter the address to send to.');
  const isDirect = isUsdcAccount(account, owner);
  const receiving = readTokenAccount(isDirect ? account : accounts.get(theirs.address));
  if (receiving?.frozen) throw refusal("That address's USDC account is frozen.");
  if (receiving && !isDirect && receiving.owner !== destination)
    throw refusal("That address's USDC account belongs to someone else.");

  const recipient = isDirect ? destination : theirs.address;
  const sketch = { openings: receiving ? [] : [theirs], from: USDC, recipient, legs: [], middleAmount: null };
  const balances = {
    from: balanceIn(accounts.get(source.address), owner),
    native: accounts.get(owner)?.lamports ?? 0n,
  };
  const unaided = costPlan(tariff, sketch, false);
  const { plan, ...cost } =
    sponsor !== null && balances.native < unaided.nativeNeeded ? costPlan(tariff, sketch, true) : unaided;
  const isOdd =
    isOffCurveAddress(destination as Address) || (account && account.program !== SOLANA_PROGRAMS.system);
  return { ...cost, plan: { ...plan }, balances, caution: !isDirect && isOdd ? PROGRAM_CONTROLLED : null };
}

/** Throws for the kinds of account that can never hold the user's USDC. */
function isUsdcAccount(account: Account | undefined, owner: string): boolean {
  if (account?.executable) throw refusal('That is a program, not a wallet. Anything sent there is lost.');
  if (readMint(account)) throw refusal(tokenAsDestination(NETWORKS.solana));
  const holding = readTokenAccount(account);
  if (holding && holding.mint !== USDC.mint)
    throw refusal("That is another token's account, and it cannot hold USDC.");
  if (holding?.owner === owner) throw refusal('That is your own USDC account. Enter the address to send to.');
  return holding !== null;
}
