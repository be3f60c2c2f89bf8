// Rebuilds built.json from the C sources. From the project's root: npx tsx sandbox/solana/programs/build.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { linkProgram } from './elf';

const FOLDER = 'sandbox/solana/programs';
const FLAGS = [
  ['-target', 'bpfel', '-mcpu=v2', '-O2', '-ffreestanding', '-mllvm', '-bpf-stack-size=4096'],
  ['-fno-builtin', '-fno-strict-aliasing', '-fno-jump-tables', '-Wall', '-Werror'],
].flat();

function build(source: string): string {
  const object = execFileSync(process.env['CLANG'] ?? 'clang-19', [
    ...FLAGS,
    '-c',
    `${FOLDER}/${source}`,
    '-o',
    '-',
  ]);
  return linkProgram(object).toString('base64');
}

const programs = { cpmm: build('cpmm.c'), ammV4: build('amm-v4.c') };
writeFileSync(`${FOLDER}/built.json`, `${JSON.stringify(programs, null, 2)}\n`);
