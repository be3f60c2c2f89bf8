import { isAddress } from '@solana/kit';

import type { ListedToken } from '@core/catalogue';
import { toDecimal } from '@core/money';
import { NATIVE } from '@core/token-id';
import { SOLANA_VENUES } from '@core/venues/solana';
import { tokenAccountOf } from '@core/venues/solana-accounts';

import type { Chain, Finding, InspectedToken } from '../chain';
import { ChainRefusal } from '../refusal';
import { readMint, readTokenAccount } from './accounts';
import { USDC, WRAPPED_SOL } from './instructions';
import type { PoolFinder } from './market';
import { reserveFor } from './plan';
import { readAccounts, readTariff, type Rpc } from './rpc';

/** Token-2022 extension types that let a mint take, stop or seize what a quote promises. */
const UNSAFE_EXTENSIONS = new Map([
  [1, 'a transfer fee'],
  [9, 'a ban on transfers'],
  [12, 'a permanent delegate'],
  [14, 'a transfer hook'],
]);

const refusal = (message: string): ChainRefusal => new ChainRefusal('unsupported_token', message);

export async function inspectToken(
  rpc: Rpc,
  findPools: PoolFinder,
  contractAddress: string,
  pinned: readonly string[],
): Promise<InspectedToken> {
  const invalid = [contractAddress, ...pinned].find((address) => !isAddress(address));
  if (invalid !== undefined) throw refusal(`${invalid} is not a Solana address.`);
  const mint = readMint((await readAccounts(rpc, [contractAddress])).get(contractAddress));
  if (!mint) throw refusal(`There is no token mint at ${contractAddress}.`);
  const unsafe = [...mint.extensions.keys()].flatMap((type) => UNSAFE_EXTENSIONS.get(type) ?? []);
  if (unsafe.length > 0) throw refusal(`That token has ${unsafe.join(' and ')}, so it cannot be listed.`);

  const pools = (await findPools([{ contractAddress, pools: pinned }])).map(({ address }) => address);
  const stray = pinned.find((address) => !pools.includes(address));
  if (stray) throw refusal(`${stray} is not a Raydium pool of this token with USDC or SOL.`);
  if (pools.length === 0)
    throw refusal('That token has no Raydium CPMM pool with USDC or SOL. Pin an AMM v4 pool with --pool.');
  return { contractAddress, decimals: mint.decimals, pools, symbol: null, name: null };
}

export async function diagnose(
  rpc: Rpc,
  { feeAddress, sponsorAddress }: Pick<Chain, 'feeAddress' | 'sponsorAddress'>,
  tokens: readonly ListedToken[],
): Promise<Finding[]> {
  const listed = tokens.filter(({ contractAddress }) => contractAddress !== NATIVE);
  const venues = Object.values(SOLANA_VENUES);
  const [known, tariff] = await Promise.all([
    readAccounts(rpc, [
      ...venues.map(({ program }) => program),
      ...listed.map(({ contractAddress }) => contractAddress),
    ]),
    readTariff(rpc),
  ]);
  const feeAccountOf = ({ contractAddress: mint }: ListedToken): string =>
    tokenAccountOf(feeAddress, mint, known.get(mint)?.program);
  const sponsorAccounts =
    sponsorAddress === null ? [] : [sponsorAddress, tokenAccountOf(sponsorAddress, USDC.mint)];
  const held = await readAccounts(rpc, [feeAddress, ...listed.map(feeAccountOf), ...sponsorAccounts]);

  const lacking = (check: string, names: readonly string[]): Finding => ({
    check,
    ok: names.length === 0,
    detail: names.length ? `wrong or missing: ${names.join(', ')}` : 'as expected',
  });
  const symbolsWhere = (isWrong: (token: ListedToken) => boolean): string[] =>
    listed.filter(isWrong).map(({ symbol }) => symbol);
  function funded(check: string, address: string, least: bigint): Finding {
    const lamports = held.get(address)?.lamports ?? 0n;
    return { check, ok: lamports >= least, detail: `${toDecimal(lamports, WRAPPED_SOL.decimals)} SOL` };
  }
  const [sponsor, sponsorUsdc = ''] = sponsorAccounts;
  return [
    lacking(
      'contract code',
      venues.filter(({ program }) => !known.get(program)?.executable).map(({ name }) => name),
    ),
    lacking(
      'token decimals',
      symbolsWhere((token) => readMint(known.get(token.contractAddress))?.decimals !== token.decimals),
    ),
    lacking(
      "fee address's token accounts",
      symbolsWhere((token) => !readTokenAccount(held.get(feeAccountOf(token)))),
    ),
    funded("fee address's SOL", feeAddress, tariff.floor),
    ...(sponsor
      ? [
          funded('sponsor balance', sponsor, reserveFor(tariff)),
          lacking("sponsor's token account", held.has(sponsorUsdc) ? [] : ['USDC']),
        ]
      : []),
  ];
}
