import { readdirSync, readFileSync } from 'node:fs';

import router from '@uniswap/swap-router-contracts/artifacts/contracts/SwapRouter02.sol/SwapRouter02.json';
import { expect, it } from 'vitest';

it("keeps Uniswap's contracts in the sandbox's file, which no other file imports at load", () => {
  const files = readdirSync('dist').filter((name) => name.endsWith('.mjs'));
  const holding = (text: string) =>
    files.filter((name) => readFileSync(`dist/${name}`, 'utf8').includes(text));
  const [sandbox, ...others] = holding(router.bytecode);
  expect(sandbox).toMatch(/^sandbox-/);
  expect(others).toEqual([]);
  expect(holding('node_modules/@uniswap/')).toEqual([sandbox]);
  expect(holding(`from "./${sandbox}"`)).toEqual([]);
});
