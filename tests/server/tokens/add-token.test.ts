import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { NETWORKS } from '@core/networks';
import { startSolanaChain } from '@sandbox/solana';
import { createSolanaChain } from '@server/chains/solana';
import { addToken } from '@server/tokens/add-token';
import { readCatalogue, shippedCatalogue, writeCatalogue } from '@server/tokens/catalogue';

const folder = mkdtempSync(join(tmpdir(), 'add-token-'));
const path = join(folder, 'tokens.json');
let local;
let chain;
beforeAll(async () => {
  local = await startSolanaChain({ dataDir: join(folder, 'solana'), port: 0 });
  chain = createSolanaChain({ ...local, pollMs: 50 });
});
beforeEach(() => rmSync(path, { force: true }));
afterAll(async () => {
  await local.stop();
  rmSync(folder, { recursive: true });
});

const sample = (symbol) => local.tokens.find((token) => token.symbol === symbol);
const add = ({ contractAddress, pools = [], symbol, name }) =>
  addToken(path, chain, { contractAddress, pools, symbol, name });

it('starts a new file from the shipped catalogue, and takes the decimals from the chain', async () => {
  const bonk = sample('BONK');
  await add({ ...bonk, contractAddress: ` ${bonk.contractAddress}\n` });
  const tokens = await readCatalogue(path);
  expect(tokens.slice(0, -1)).toEqual(shippedCatalogue());
  expect(tokens.at(-1)).toMatchObject({ contractAddress: bonk.contractAddress, symbol: 'BONK', decimals: 5 });
});

it('refuses a token with a permanent delegate, and writes nothing', async () => {
  await expect(add(sample('AAPLx'))).rejects.toThrow(/permanent delegate/);
  expect(existsSync(path)).toBe(false);
});

it('leaves the file as it was after any refusal', async () => {
  await writeCatalogue(path, [sample('SOL'), sample('JUP'), sample('AAPLx')]);
  const before = readFileSync(path, 'utf8');
  await expect(add(sample('JUP'))).rejects.toThrow('JUP is already listed on Solana.');
  await expect(add({ contractAddress: NETWORKS.solana.wrappedNative })).rejects.toThrow(
    'SOL is already listed',
  );
  await expect(add(sample('AAPLx'))).rejects.toThrow('marked as a tokenized stock');
  await expect(add({ contractAddress: '0x123' })).rejects.toThrow('"0x123" is not an address on Solana.');
  await expect(add({ contractAddress: sample('BONK').contractAddress })).rejects.toThrow(
    'Pass --symbol and --name.',
  );
  await expect(add({ ...sample('BONK'), name: ' ' })).rejects.toThrow('name: is empty');
  expect(readFileSync(path, 'utf8')).toBe(before);
});
