import type { ListedToken } from '@core/catalogue';
import { toDecimal } from '@core/money';
import { NATIVE } from '@core/token-id';
import { SOLANA_VENUES } from '@core/venues/solana';

import type { Finding } from '../chain';
import { readMint, readTokenAccount } from './accounts';
import type { Adapter } from './adapter';
import { reserveFor } from './costs';
import { holdingOf } from './holdings';
import { hazardOf } from './inspect';
import { USDC, WRAPPED_SOL } from './instructions';
import { prices } from './market';
import { accountsAt } from './queries';

const NAMED_AT_MOST = 10;

function noneOf(check: string, offenders: readonly ListedToken[], fine: string, problem: string): Finding {
  const symbols = offenders
    .slice(0, NAMED_AT_MOST)
    .map(({ symbol }) => symbol)
    .join(', ');
  const more = offenders.length > NAMED_AT_MOST ? ` and ${offenders.length - NAMED_AT_MOST} more` : '';
  return {
    check,
    ok: offenders.length === 0,
    detail: offenders.length === 0 ? fine : `${problem}: ${symbols}${more}`,
  };
}

export async function diagnose(adapter: Adapter, listed: readonly ListedToken[]): Promise<Finding[]> {
  const { feeAddress, sponsor } = adapter;
  const tradable = listed.filter((token) => !token.isTokenizedStock);
  const tokens = tradable.filter((token) => token.contractAddress !== NATIVE);
  const mints = tokens.map((token) => token.contractAddress);
  const [assets, priced, rent] = await Promise.all([
    adapter.listings.assetsOf(mints),
    prices(adapter, tradable),
    adapter.rent(),
  ]);
  const feeHoldings = new Map(
    [...assets].map(([mint, asset]) => [mint, holdingOf(feeAddress, asset).address]),
  );
  const venues = Object.values(SOLANA_VENUES);
  const wallets = sponsor
    ? [feeAddress, sponsor.address, holdingOf(sponsor.address, USDC).address]
    : [feeAddress];
  const [accounts] = await adapter.rpc.ask(
    accountsAt([
      USDC.mint,
      ...venues.map(({ program }) => program),
      ...wallets,
      ...mints,
      ...feeHoldings.values(),
    ]),
  );

  const holdsSol = (check: string, address: string, least: bigint): Finding => {
    const lamports = accounts.get(address)?.lamports ?? 0n;
    const [has, needs] = [lamports, least].map((amount) => toDecimal(amount, WRAPPED_SOL.decimals));
    return {
      check,
      ok: lamports >= least,
      detail: `${address} holds ${has} SOL and needs at least ${needs}`,
    };
  };
  const usdcDecimals = readMint(accounts.get(USDC.mint))?.decimals;
  const mismatched = tokens.filter(({ contractAddress, decimals }) => {
    const mint = readMint(accounts.get(contractAddress));
    return !mint || mint.decimals !== decimals || hazardOf(mint);
  });
  const withoutFeeAccount = tokens.filter(({ contractAddress }) => {
    const address = feeHoldings.get(contractAddress);
    return address && readTokenAccount(accounts.get(address))?.owner !== feeAddress;
  });

  const findings: Finding[] = [
    ...venues.map(({ name, program }) => {
      const ok = accounts.get(program)?.executable ?? false;
      return {
        check: `${name} program`,
        ok,
        detail: ok ? program : `no program at ${program}; is this Solana's main network?`,
      };
    }),
    {
      check: 'USDC decimals',
      ok: usdcDecimals === USDC.decimals,
      detail:
        usdcDecimals === undefined
          ? `no mint at ${USDC.mint}`
          : `${usdcDecimals}, and ${USDC.decimals} are expected`,
    },
    noneOf(
      'Catalogue tokens',
      mismatched,
      'each matches its mint',
      'missing, unsafe to trade or with other decimals',
    ),
    noneOf(
      'Catalogue pools',
      tradable.filter(({ id }) => !priced.has(id)),
      'each token has an open pool',
      'no open pool',
    ),
    holdsSol('Fee address balance', feeAddress, rent.wallet),
    noneOf(
      'Fee address token accounts',
      withoutFeeAccount,
      'all open',
      'the first seller will pay the rent for',
    ),
  ];
  if (sponsor) {
    const ok = readTokenAccount(accounts.get(holdingOf(sponsor.address, USDC).address)) !== null;
    findings.push(holdsSol('Sponsor balance', sponsor.address, reserveFor(rent)), {
      check: 'Sponsor USDC account',
      ok,
      detail: ok ? 'open' : 'not open; the first sponsored user will pay its rent',
    });
  }
  return findings;
}
