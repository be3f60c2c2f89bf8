import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NETWORKS } from '@core/networks';
import { usdcIdOf } from '@core/token-id';
import { shippedCatalogue } from '@server/tokens/catalogue';
import { createTokenDirectory } from '@server/tokens/directory';

const entry = (index, symbol, name, rest = {}) => ({
  networkId: 'base',
  contractAddress: `0x${(index + 1).toString().padStart(40, '0')}`,
  symbol,
  name,
  decimals: 18,
  isTokenizedStock: false,
  pools: [],
  ...rest,
});
const STOCK = entry(0, 'AAPL', 'Apple', { isTokenizedStock: true });
const LOOK_ALIKE = entry(1, 'USDC', 'USD Coin');
const directory = createTokenDirectory([...shippedCatalogue(), STOCK, LOOK_ALIKE], () => new Date());
const found = (query, networkId = undefined) =>
  directory.search(query, networkId, 0, 100).tokens.map((token) => `${token.symbol} ${token.networkId}`);

describe('search', () => {
  it('puts an exact symbol before a longer one, and both before a name', () => {
    const listed = [
      entry(0, 'ZZZ', 'Sun Coin'),
      entry(1, 'SUNNY', 'B'),
      entry(2, 'WSUN', 'C'),
      entry(3, 'SUN', 'A'),
    ];
    const { tokens } = createTokenDirectory(listed, () => new Date()).search('sun', 'base', 0, 10);
    expect(tokens.map(({ symbol }) => symbol)).toEqual(['SUN', 'SUNNY', 'ZZZ', 'WSUN']);
  });

  it.each(['shiba inu', '  SHIBA   Inu ', '$shib', 'inu', 'ＳＨＩＢ'])('finds Shiba Inu by %j', (query) => {
    expect(found(query)).toEqual(['SHIB ethereum']);
  });

  it('finds a pasted contract in any case, with spaces or invisible characters', () => {
    const { address } = NETWORKS.base.usdc;
    const spaced = address.replace(/.{8}/g, '$& ');
    for (const query of [
      address.toUpperCase(),
      `\u200B${address}\n`,
      spaced,
      address.slice(2),
      `base:${address}`,
    ]) {
      expect(found(query)).toEqual(['USDC base']);
    }
    expect(found(NETWORKS.solana.usdc.address.toLowerCase())).toEqual(['USDC solana']);
    expect(found(NETWORKS.base.wrappedNative)).toEqual(['ETH base']);
    expect(found(address, 'ethereum')).toEqual([]);
  });

  it('treats pattern characters as text', () => {
    for (const query of ['%', '.*', '(', '__proto__', '$']) expect(found(query)).toEqual([]);
  });

  it('pages through every match exactly once', () => {
    const word = fc.stringMatching(/^[ab]{1,4}$/);
    const tokens = fc.array(fc.tuple(word, fc.array(word, { minLength: 1, maxLength: 3 })), {
      maxLength: 40,
    });
    fc.assert(
      fc.property(tokens, word, fc.integer({ min: 1, max: 7 }), (drawn, query, limit) => {
        const listed = drawn.map(([symbol, words], index) => entry(index, symbol, words.join(' ')));
        const { search } = createTokenDirectory(listed, () => new Date());
        const paged = [];
        for (let from = 0; from !== null;) {
          const page = search(query, 'base', from, limit);
          paged.push(...page.tokens.map((token) => token.contractAddress));
          from = page.next;
        }
        const expected = listed.filter(
          ({ symbol, name }) =>
            symbol.includes(query) ||
            name.split(' ').some((_, at, words) => words.slice(at).join('').startsWith(query)),
        );
        expect(paged.sort()).toEqual(expected.map((token) => token.contractAddress));
      }),
      { seed: 12, numRuns: 200 },
    );
  });
});

describe('the directory', () => {
  it('leads a network with USDC and its native token, listed or not', () => {
    const tokens = createTokenDirectory([entry(0, 'AAA', 'A')], () => new Date()).onNetwork('base');
    expect(tokens.map(({ symbol }) => symbol)).toEqual(['USDC', 'ETH', 'AAA']);
  });

  it('ignores case in an EVM address, and keeps it in a Solana one', () => {
    expect(directory.find(usdcIdOf('base').toLowerCase()).id).toBe(usdcIdOf('base'));
    expect(directory.find(usdcIdOf('solana').toLowerCase())).toBeUndefined();
  });

  it('never gives out a tokenized stock, and says why', () => {
    const id = `base:${STOCK.contractAddress}`;
    expect([found('aapl'), found('apple'), found(STOCK.contractAddress)]).toEqual([[], [], []]);
    expect(directory.find(id)).toBeUndefined();
    expect(() => directory.require(id, 'toTokenId')).toThrow('toTokenId: Tokenized stocks are not offered.');
  });

  it("does not lend USDC's logo or its price to a look-alike", () => {
    const present = (id) => directory.present(directory.find(id));
    expect(present(usdcIdOf('base'))).toMatchObject({ logoUrl: '/logos/USDC.svg', priceUsd: '1' });
    expect(present(`base:${LOOK_ALIKE.contractAddress}`)).toMatchObject({ logoUrl: null, priceUsd: null });
  });
});
