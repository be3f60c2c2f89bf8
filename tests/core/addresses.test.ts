import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readDestination } from '@core/addresses';
import { NETWORKS } from '@core/networks';

import addresses from '../cases/addresses.json';

const EVM = '0xaB29CD686aD1cF85EEB6478dD49DF85eba901D98';
const SOLANA = '7Va2eMRy2JUJz5BQsMAdS3HxYiUcVFGvjukufZq51igD';

describe('readDestination', () => {
  it.each(addresses.cases)('reads $input on $network', (sample) => {
    const reading = readDestination(sample.network, sample.input);
    if (sample.address)
      expect(reading).toEqual({ ok: true, address: sample.address, amount: sample.amount ?? null });
    else expect(reading.message.toLowerCase()).toContain(sample.refused.toLowerCase());
  });

  it.each([`\u202a${EVM}\u202c`, `${EVM.slice(0, 20)}\n${EVM.slice(20)}`, EVM.toUpperCase()])(
    'cleans %j',
    (input) => {
      expect(readDestination('bnb', input)).toMatchObject({ ok: true, address: EVM });
    },
  );

  it("reads a link's amount in exponent form, with the network's own decimals", () => {
    const link = `ethereum:${NETWORKS.bnb.usdc.address}@56/transfer?address=${EVM}&uint256=2.5e18`;
    expect(readDestination('bnb', link)).toEqual({ ok: true, address: EVM, amount: '2.5' });
  });

  it.each([
    ['base', `ethereum:${EVM}@8453?value=1e18`, 'another token'],
    ['base', `ethereum:${NETWORKS.base.wrappedNative}/transfer?address=${EVM}&uint256=1`, 'another token'],
    ['base', NETWORKS.ethereum.usdc.address, 'token contract'],
    ['base', `solana:${SOLANA}`, 'another network'],
    ['solana', `solana:${SOLANA}?amount=2`, 'another token'],
    ['solana', '11111111111111111111111111111111', 'zero address'],
  ])('on %s refuses %s', (network, input, cause) => {
    expect(readDestination(network, input)).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  it("refuses the user's own address in any case", () => {
    expect(readDestination('base', EVM.toLowerCase(), EVM).message).toContain('your own address');
  });

  it('gives a message for any other text', () => {
    const prefixes = fc.constantFrom('', '0x', 'ethereum:', 'solana:');
    fc.assert(
      fc.property(
        fc.constantFrom('base', 'solana'),
        prefixes,
        fc.string({ unit: 'binary' }),
        (network, start, text) => {
          expect(readDestination(network, start + text)).toEqual({ ok: false, message: expect.any(String) });
        },
      ),
      { seed: 3, numRuns: 1000 },
    );
  });
});
