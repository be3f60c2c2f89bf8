import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const CLI = `${ROOT}dist/cli.mjs`;

/** Runs a program with these settings alone. `npm run build` must have made the command's bundle. */
export function runProgram(program: string, args: string[], env: Record<string, string | undefined> = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const orphaned = () => child.kill('SIGKILL');
  process.once('exit', orphaned).setMaxListeners(0);
  /** Its exit code, or the signal that ended it, once everything that shares its output has ended too. */
  const exited = new Promise<number | string>((resolve) => {
    child.once('close', (code, signal) => (process.off('exit', orphaned), resolve(code ?? String(signal))));
  });
  return {
    pid: Number(child.pid),
    exited,
    /** Standard output and standard error so far. */
    output: () => output,
    printed: (pattern: RegExp) =>
      new Promise<RegExpMatchArray>((resolve, reject) => {
        function look() {
          const match = output.match(pattern);
          if (!match) return;
          child.stdout.off('data', look);
          resolve(match);
        }
        child.stdout.on('data', look);
        look();
        void exited.then((code) => reject(new Error(`It ended with ${code} before ${pattern}:\n${output}`)));
      }),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
}

export function runCommand(args: string[], env?: Record<string, string | undefined>) {
  return runProgram(process.execPath, [CLI, ...args], env);
}

/** The real `sandbox` command, on free ports and with still prices unless `env` says otherwise. */
export async function startSandbox(dataDir: string, env: Record<string, string> = {}) {
  const command = runCommand(['sandbox'], { PORT: '0', DATA_DIR: dataDir, SANDBOX_MARKET: 'off', ...env });
  const [, url = ''] = await command.printed(/^Ready: (\S+)$/m);
  return { ...command, url };
}
