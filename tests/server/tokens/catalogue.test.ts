import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { NETWORK_IDS, NETWORKS } from '@core/networks';
import { CatalogueError, parseCatalogue, readCatalogue, shippedCatalogue } from '@server/tokens/catalogue';

const DEGEN = {
  networkId: 'base',
  contractAddress: '0x4ed4E862860beD51a9570b96d89aF5E1B0Efefed',
  symbol: 'DEGEN',
  name: 'Degen',
  decimals: 18,
};
const parse = (...tokens) => parseCatalogue({ tokens }, 'tokens.json');
const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe('the shipped catalogue', () => {
  const tokens = shippedCatalogue();

  it.each(NETWORK_IDS)('lists USDC, the native token and at least four more on %s', (networkId) => {
    const contracts = tokens.filter((t) => t.networkId === networkId).map((t) => t.contractAddress);
    expect(contracts.slice(0, 2)).toEqual([NETWORKS[networkId].usdc.address, 'native']);
    expect(contracts.length).toBeGreaterThanOrEqual(6);
  });

  it('pins a pool for every Solana token but USDC', () => {
    const unpinned = tokens.filter((t) => t.networkId === 'solana' && t.pools.length === 0);
    expect(unpinned.map((t) => t.symbol)).toEqual(['USDC']);
  });

  it("names BNB Chain's USDC as Binance-pegged", () => {
    expect(tokens.find((t) => t.networkId === 'bnb' && t.symbol === 'USDC').name).toMatch(/^Binance-pegged/);
  });
});

describe('a catalogue file', () => {
  it('reads the same with outer spaces, and with an address in one case', () => {
    for (const contractAddress of [
      DEGEN.contractAddress.toLowerCase(),
      DEGEN.contractAddress.toUpperCase(),
    ]) {
      const typed = {
        ...DEGEN,
        networkId: ' Base',
        symbol: 'DEGEN ',
        contractAddress: ` ${contractAddress}`,
      };
      expect(parse(typed)).toEqual([{ ...DEGEN, isTokenizedStock: false, pools: [] }]);
    }
  });

  it('reads a file that Windows saved, with a byte order mark and CRLF', async () => {
    const path = join(folder, 'windows.json');
    writeFileSync(path, `\uFEFF${JSON.stringify({ tokens: [DEGEN] }, null, 2).replaceAll('\n', '\r\n')}`);
    expect(await readCatalogue(path)).toEqual(parse(DEGEN));
  });

  it('names the file that is missing or not JSON', async () => {
    const path = join(folder, 'cut.json');
    await expect(readCatalogue(path)).rejects.toThrow(`${path} could not be read`);
    writeFileSync(path, readFileSync('server/tokens/live-tokens.json').subarray(0, 300));
    await expect(readCatalogue(path)).rejects.toThrow(`${path} could not be read as JSON`);
  });

  it.each([
    [{ decimals: '18' }, 'decimals: must be a whole number'],
    [{ networkId: 'polygon' }, 'networkId: must be one of solana, ethereum, base, bnb'],
    [
      { contractAddress: DEGEN.contractAddress.replace('4E8', '4e8') },
      'contractAddress: must be 0x and 40 hex',
    ],
    [{ contractAddress: NETWORKS.base.wrappedNative }, 'contractAddress: is wrapped ETH'],
    [{ contractAddress: NETWORKS.base.usdc.address }, 'decimals: must be 6 for this token on Base'],
    [{ networkId: 'solana' }, 'contractAddress: must be 32 bytes in base58'],
    [{ name: undefined }, 'name: is missing'],
    [{ name: 'USD\u202ECoin' }, 'name: holds an invisible or control character'],
    [{ pools: [DEGEN.contractAddress, '0x12'] }, 'pools, item 2: must be 0x'],
    [{ contractAddress: 'native' }, 'contractAddress: repeats entry 1'],
  ])('names the entry and the field for %j', (change, problem) => {
    const ether = { ...DEGEN, contractAddress: 'native', symbol: 'ETH' };
    expect(() => parse(ether, { ...DEGEN, ...change })).toThrow(`entry 2 ("DEGEN"), ${problem}`);
  });

  it('refuses a misspelt stock flag rather than list the stock', () => {
    expect(() => parse({ ...DEGEN, isTokenisedStock: true })).toThrow(/entry 1 .*isTokenisedStock/);
  });

  it('either accepts a value or explains itself, whatever the value is', () => {
    const field = fc.constantFrom(...Object.keys(DEGEN), 'pools', 'isTokenizedStock');
    const content = fc.oneof(
      fc.jsonValue(),
      fc.array(fc.jsonValue()).map((tokens) => ({ tokens })),
      fc.tuple(field, fc.jsonValue()).map(([name, value]) => ({ tokens: [{ ...DEGEN, [name]: value }] })),
    );
    fc.assert(
      fc.property(content, (value) => {
        try {
          expect(parseCatalogue(value, 'tokens.json')).toBeInstanceOf(Array);
        } catch (error) {
          expect(error).toBeInstanceOf(CatalogueError);
        }
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});
