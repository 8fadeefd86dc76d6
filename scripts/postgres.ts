import {execFile, execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';

/** A throwaway PostgreSQL on loopback, with stock settings, for tests and benchmarks. */
export interface LocalPostgres {
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder that holds the server's programs, on PATH or where Debian keeps it. */
export function findPostgres(): string | undefined {
  const debianFolders = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME)
        .reverse()
        .map(version => join(DEBIAN_HOME, version, 'bin'))
    : [];
  return [...(process.env.PATH ?? '').split(delimiter), ...debianFolders].find(
    folder =>
      ['initdb', 'pg_dump'].every(name => existsSync(join(folder, name))),
  );
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): {uid: number; gid: number} | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody']));
  return {uid: idOf('-u'), gid: idOf('-g')};
}

export async function startLocalPostgres(): Promise<LocalPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'vms-postgres-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();

  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(
      join(programs, program),
      ['-D', folder, ...args],
      {...owner, cwd: folder},
    );
  };
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const postgres: LocalPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () =>
      run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options),
    stop: (mode = 'fast') => run('pg_ctl', 'stop', '-m', mode),
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid')))
        await postgres.stop('immediate');
      rmSync(folder, {recursive: true, force: true});
    },
  };
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await postgres.start();
  return postgres;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createScratchDatabase(
  serverUrl: string,
): Promise<ScratchDatabase> {
  const name = `vms_scratch_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
