#!/usr/bin/env node
import { readFile } from 'node:fs/promises';
import { parseArgs, parseEnv } from 'node:util';

import { StartError } from '@server/platform/start-error';
import type { Environment } from '@server/settings/reader';

import { version } from '../package.json';

const USAGE = `Usage: crypto-social-trading <command> [--settings <file>]

  sandbox     Run everything on this computer, with local chains and play money
  serve       Run the server against your database, nodes, mail server and wallet provider
  doctor      Check the configuration, and everything that serve depends on
  add-token <network> <contract> [--pool <address>]... [--symbol <text>] [--name <text>]
              Read a token from its chain and add it to CATALOGUE_FILE

Settings come from the environment, and then from the file, which holds NAME=value lines.`;

const OPTIONS = {
  settings: { type: 'string' },
  pool: { type: 'string', multiple: true },
  symbol: { type: 'string' },
  name: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean' },
} as const;

async function readEnvironment(file: string | undefined): Promise<Environment> {
  if (file === undefined) return process.env;
  try {
    return {
      ...parseEnv(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file))),
      ...process.env,
    };
  } catch (error) {
    throw new StartError(`${file} could not be read as UTF-8 text: ${(error as Error).message}`);
  }
}

/** Each command is loaded on demand, so that `serve` never loads the sandbox's code. */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, ...operands] = positionals;
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(version);
  const env = await readEnvironment(values.settings);
  if (command === 'add-token') return (await import('./add-token')).addTokenCommand(env, operands, values);
  if (operands.length > 0) throw new StartError(`Unexpected "${operands[0]}".\n\n${USAGE}`);
  if (command === 'sandbox') return (await import('./sandbox')).sandbox(env);
  if (command === 'serve') return (await import('./serve')).serve(env);
  if (command === 'doctor') return (await import('./doctor')).doctor(env);
  throw new StartError(command ? `There is no command "${command}".\n\n${USAGE}` : USAGE);
}

main()
  .catch((error: NodeJS.ErrnoException) => {
    const expected = error instanceof StartError || String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(expected ? error.message : error);
    process.exitCode = 1;
  })
  .finally(() => process.stdout.write('', () => process.exit()));
