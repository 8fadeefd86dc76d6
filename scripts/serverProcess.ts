import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

export type Env = Record<string, string | undefined>;

export interface Finished {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<Finished>;
}

const ROOT = join(import.meta.dirname, '..');
const FROM_SOURCE = ['--import', 'tsx', join(ROOT, 'server/src/main.ts')];

function spawnVms(
  args: string[],
  env: Env,
  program: string[],
): {child: ChildProcess; finished: Promise<Finished>} {
  // Only the given settings apply, so a developer's own DATABASE_URL is never touched.
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: ROOT,
    env: {PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, ...env},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout
    .setEncoding('utf8')
    .on('data', (text: string) => (output.stdout += text));
  child.stderr
    .setEncoding('utf8')
    .on('data', (text: string) => (output.stderr += text));
  return {
    child,
    finished: once(child, 'close').then(([code]) => ({code, ...output})),
  };
}

/** Runs a `vms` command to its end. */
export function runVms(
  args: string[],
  env: Env,
  program = FROM_SOURCE,
): Promise<Finished> {
  return spawnVms(args, env, program).finished;
}

/** Starts `vms serve` in a process of its own, on a free port unless PORT is given. */
export function startServerProcess(
  env: Env,
  program = FROM_SOURCE,
): Promise<ServerProcess> {
  const {child, finished} = spawnVms(['serve'], {PORT: '0', ...env}, program);
  const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<Finished> => {
    child.kill(signal);
    return finished;
  };
  return new Promise((resolve, reject) => {
    child.stdout?.on('data', (text: string) => {
      const url = /running at (\S+)/.exec(text)?.[1];
      if (url) resolve({url, pid: child.pid ?? 0, stop});
    });
    void finished.then(({stderr}) =>
      reject(new Error(`The server did not start: ${stderr}`)),
    );
  });
}
