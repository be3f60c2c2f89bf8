import { isAddress as isSolanaAddress } from '@solana/addresses';
import { getAddress, isAddress as isEvmAddress } from 'viem/utils';

import { toDecimal } from './money';
import { NETWORKS, type EvmNetwork, type Network, type NetworkId } from './networks';
import { stripInvisible } from './text';

/** `amount` is USDC as a decimal string, when a payment link carried one. */
export type DestinationReading =
  { ok: true; address: string; amount: string | null } | { ok: false; message: string };

const OTHER_NETWORK = 'The link is for another network.';
const OTHER_TOKEN = 'The link asks for another token. Only USDC can be withdrawn.';
const SOLANA_ZERO_ADDRESS = '11111111111111111111111111111111';

const refuse = (message: string): DestinationReading => ({ ok: false, message });
const looksEvm = (text: string): boolean => isEvmAddress(text.replace(/^0X/, '0x'), { strict: false });

/** Reads a withdrawal's destination as people paste it: an address, or an EIP-681 or Solana Pay link. */
export function readDestination(networkId: NetworkId, text: string, ownAddress?: string): DestinationReading {
  const network: Network = NETWORKS[networkId];
  const pasted = stripInvisible(text).replace(/\s+/g, '');
  if (pasted === '') return refuse('Enter the address to send to.');

  const link = /^(ethereum|solana):(?:pay-)?([^@/?]*)(?:@(\d+))?(?:\/(\w*))?(?:\?(.*))?$/i.exec(pasted);
  const reading = link ? readLink(network, link) : readAddress(network, pasted, null);
  return reading.ok && reading.address === ownAddress
    ? refuse('That is your own address. Enter the address to send to.')
    : reading;
}

function readLink(network: Network, link: RegExpExecArray): DestinationReading {
  const [, scheme = '', target = '', chainId, method, query = ''] = link;
  const field = (name: string): string | undefined => new RegExp(`(?:^|&)${name}=([^&]*)`).exec(query)?.[1];
  if ((scheme.toLowerCase() === 'solana') !== (network.chainFamily === 'solana'))
    return refuse(OTHER_NETWORK);

  if (network.chainFamily === 'solana') {
    const [mint, amount] = [field('spl-token'), field('amount')];
    // With no mint, a link's amount is in SOL.
    if (mint === undefined ? amount !== undefined : mint !== network.usdc.address) return refuse(OTHER_TOKEN);
    return readAddress(network, target, amount ?? null);
  }
  if (chainId !== undefined && Number(chainId) !== network.chainId) return refuse(OTHER_NETWORK);
  if (!method)
    return /[1-9]/.test(field('value') ?? '') ? refuse(OTHER_TOKEN) : readAddress(network, target, null);
  if (method !== 'transfer' || target.toLowerCase() !== network.usdc.address.toLowerCase())
    return refuse(OTHER_TOKEN);
  return readAddress(network, field('address') ?? '', linkAmount(network, field('uint256')));
}

/** EIP-681 allows base units in exponent form, such as `2.5e6`. */
function linkAmount(network: EvmNetwork, text = ''): string | null {
  const [, whole, fraction = '', exponent = '0'] =
    /^(\d{1,40})(?:\.(\d{1,40}))?(?:e(\d{1,2}))?$/i.exec(text) ?? [];
  if (whole === undefined || fraction.length > Number(exponent)) return null;
  return toDecimal(BigInt(whole + fraction.padEnd(Number(exponent), '0')), network.usdc.decimals);
}

function readAddress(network: Network, text: string, amount: string | null): DestinationReading {
  if (/^[^./:]+(\.[a-z]+)+$/i.test(text)) return refuse('Names are not supported: paste the address.');
  const problem = network.chainFamily === 'evm' ? evmProblem(network, text) : solanaProblem(text);
  if (problem) return refuse(problem);

  const address = network.chainFamily === 'evm' ? getAddress(text.toLowerCase()) : text;
  if (address === SOLANA_ZERO_ADDRESS || /^0x0+$/.test(address)) {
    return refuse('That is the zero address. Anything sent there is lost.');
  }
  const isKnownToken = Object.values(NETWORKS).some(
    (other) => other.usdc.address === address || other.wrappedNative === address,
  );
  return isKnownToken ? refuse(tokenAsDestination(network)) : { ok: true, address, amount };
}

/** The refusal for a token's own address, which the server also gives for every token in the catalogue. */
export function tokenAsDestination(network: Network): string {
  const what = network.chainFamily === 'evm' ? 'a token contract' : 'a token mint';
  return `That is ${what}, not a wallet. Anything sent there is lost.`;
}

function evmProblem(network: EvmNetwork, text: string): string | null {
  if (isSolanaAddress(text)) return `That is a Solana address. ${network.name} addresses start with 0x.`;
  if (!looksEvm(text)) return 'Invalid address. It should be 0x and 40 more characters, 0–9 and a–f.';
  const hex = text.slice(2);
  const carriesChecksum = /[a-f]/.test(hex) && /[A-F]/.test(hex);
  return carriesChecksum && !isEvmAddress(`0x${hex}`)
    ? 'The checksum does not match: probably a typo.'
    : null;
}

function solanaProblem(text: string): string | null {
  if (looksEvm(text)) return 'That is an EVM address. Solana addresses do not start with 0x.';
  return isSolanaAddress(text) ? null : 'Invalid address. It should be 32 to 44 letters and digits.';
}
