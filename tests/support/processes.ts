import { execFileSync, spawnSync } from 'node:child_process';

/** Every running process as its id and its parent's. One that has ended but is not yet reaped is left out. */
function running(): [pid: number, parent: number][] {
  return execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .flatMap(([pid, parent, state]) => (state?.startsWith('Z') ? [] : [[Number(pid), Number(parent)]]));
}

/** A process and all its descendants. */
export function processTree(root: number): number[] {
  const all = running();
  const tree = [root];
  for (const pid of tree) tree.push(...all.filter(([, parent]) => parent === pid).map(([child]) => child));
  return tree;
}

export function stillRunning(pids: number[]): number[] {
  return running().flatMap(([pid]) => (pids.includes(pid) ? [pid] : []));
}

/** A process's command line, or nothing once it has ended. */
export function commandOf(pid: number): string {
  return spawnSync('ps', ['-o', 'args=', '-p', String(pid)], { encoding: 'utf8' }).stdout.trim();
}
