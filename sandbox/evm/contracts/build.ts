// Compiles Samples.sol into samples.json: npx tsx sandbox/evm/contracts/build.ts
import { readFileSync, writeFileSync } from 'node:fs';

import solc from 'solc';

interface CompilerOutput {
  errors?: { severity: string; formattedMessage: string }[];
  contracts: Record<string, Record<string, { evm: { bytecode: { object: string } } }>>;
}

const FOLDER = 'sandbox/evm/contracts';
const SOURCE = 'Samples.sol';

const input = {
  language: 'Solidity',
  sources: { [SOURCE]: { content: readFileSync(`${FOLDER}/${SOURCE}`, 'utf8') } },
  settings: {
    evmVersion: 'cancun',
    optimizer: { enabled: true, runs: 200 },
    metadata: { appendCBOR: false },
    outputSelection: { '*': { '*': ['evm.bytecode.object'] } },
  },
};
const output: CompilerOutput = JSON.parse(solc.compile(JSON.stringify(input)));
const errors = output.errors?.filter(({ severity }) => severity === 'error') ?? [];
if (errors.length > 0) throw new Error(errors.map((error) => error.formattedMessage).join('\n'));

const initCodes = Object.entries(output.contracts[SOURCE] ?? {})
  .filter(([, { evm }]) => evm.bytecode.object !== '')
  .map(([name, { evm }]) => [name, `0x${evm.bytecode.object}`]);
writeFileSync(`${FOLDER}/samples.json`, `${JSON.stringify(Object.fromEntries(initCodes), null, 2)}\n`);
