import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, realpathSync } from 'node:fs';
import { chown } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const READY_MESSAGE = 'database system is ready to accept connections';
const SUPERUSER = 'postgres';
const APPLICATION_ROLE = 'qistwar';

/** Debian keeps the server's programs off PATH, where pg_config finds them. */
function findProgramDirectory() {
  const initdbPath = process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, 'initdb'))
    .find(existsSync);
  if (initdbPath) return path.dirname(realpathSync(initdbPath));
  return execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function waitUntilReady(postmaster) {
  const logLines = [];
  return new Promise((resolve, reject) => {
    createInterface(postmaster.stderr).on('line', (line) => {
      logLines.push(line);
      if (line.includes(READY_MESSAGE)) resolve();
    });
    postmaster.on('close', () => reject(new Error(`PostgreSQL exited:\n${logLines.join('\n')}`)));
  });
}

/** Creates a stopped cluster of its own in the empty `directory`, for a free loopback port. */
export async function createPostgresCluster(directory) {
  const programDirectory = findProgramDirectory();
  const user = findUnprivilegedUser();
  const port = await findFreePort();
  // No other PG* variable is inherited, so that no program can reach another cluster.
  const env = {
    PATH: programDirectory + path.delimiter + process.env.PATH,
    LC_ALL: 'C',
    PGDATA: directory,
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: SUPERUSER,
  };
  const processOptions = { ...user, cwd: directory, env };
  let postmaster, postmasterExit;

  function runCommand(command, settings) {
    return promisify(execFile)('sh', ['-c', command], {
      ...processOptions,
      env: { ...env, ...settings },
    });
  }

  function start() {
    // fsync only matters if the operating system stops: its cache outlives a crashed PostgreSQL.
    const settings = ['--listen_addresses=127.0.0.1', '--unix_socket_directories=', '--fsync=off'];
    postmaster = spawn(path.join(programDirectory, 'postgres'), settings, processOptions);
    postmasterExit = once(postmaster, 'close');
    return waitUntilReady(postmaster);
  }

  /** SIGQUIT is the immediate shutdown mode: no checkpoint, and crash recovery at the next start. */
  async function stopImmediately() {
    postmaster?.kill('SIGQUIT');
    await postmasterExit;
  }

  const createRole = () => runCommand(`createuser ${APPLICATION_ROLE}`);

  /** Returns the URL of a new empty database, owned by a role that is not a superuser. */
  async function createDatabase(databaseName) {
    await runCommand(`createdb --owner ${APPLICATION_ROLE} ${databaseName}`);
    return `postgres://${APPLICATION_ROLE}@127.0.0.1:${port}/${databaseName}`;
  }

  await chown(directory, user.uid, user.gid);
  await runCommand(`initdb --username=${SUPERUSER} --auth=trust --encoding=UTF8 --no-sync`);
  return { port, start, stopImmediately, runCommand, createRole, createDatabase };
}
