import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Session } from '@reliefmark/domain';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { DEV_ENVIRONMENT } from '../../dev/server/environment';
import { PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import { startSmtpInbox } from './smtpInbox';
import { buildAccreditationRequest, createTestDatabase, sendJsonRequest } from './testServer';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

interface ServerProcessOptions {
  /** With `DATABASE_URL`, the process shares that database and leaves it in place. */
  environment?: Record<string, string>;
  /** `bundle` is what `npm start` runs, and needs `buildServer()` first. */
  entry?: 'source' | 'bundle';
}

const ENTRY_ARGUMENTS = {
  source: ['--import=tsx', 'src/server/main.ts'],
  bundle: ['src/server/dist/main.js'],
};

/** Overwrites `src/server/dist`, so only one test file may call it. */
export async function buildServer() {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: REPOSITORY_ROOT });
}

/**
 * Starts the production entry as a child process, with its own SMTP server. If the process exits
 * before it listens, rejects with an error that has `exitCode` and the output as its message.
 */
export async function startServerProcess({
  environment = {},
  entry = 'source',
}: ServerProcessOptions = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const inbox = await startSmtpInbox();
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...DEV_ENVIRONMENT,
      PUBLIC_URL: 'http://localhost',
      PORT: '0',
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      ...environment,
    },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(async ([exitCode]) => {
    process.off('exit', killChild);
    await inbox.stop();
    if (environment.DATABASE_URL === undefined) await dropDatabase(databaseUrl);
    return exitCode as number | null;
  });

  const outputLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        outputLines.push(line);
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      });
    }
    exit.then(
      exitCode => reject(Object.assign(new Error(outputLines.join('\n')), { exitCode })),
      reject,
    );
  });
  const url = `http://127.0.0.1:${port}`;

  function sendRequest(
    method: string,
    path: string,
    options?: Parameters<typeof sendJsonRequest>[2],
  ) {
    return sendJsonRequest(method, url + path, options);
  }

  async function postOrThrow(path: string, body: object, token?: string) {
    const { data, code } = await sendRequest('POST', path, { body, token });
    if (code) throw new Error(`POST ${path} failed with ${code}`);
    return data;
  }

  async function signIn(email: string): Promise<Session> {
    await postOrThrow('/auth/start', { email, method: 'code' });
    const { text } = await inbox.takeMessage(email, SIGN_IN_CODE_PATTERN);
    return postOrThrow('/auth/code/verify', { email, code: text!.match(SIGN_IN_CODE_PATTERN)![0] });
  }

  // Reused, because an email gets only five codes in 15 minutes.
  let platformAdminSignIn: Promise<Session> | undefined;

  return {
    url,
    port,
    pid: child.pid!,
    databaseUrl,
    inbox,
    /** Everything written to standard output and standard error. */
    outputLines,
    sendRequest,
    signIn,

    /** An approved body whose members are signed in, made through the API and the mailed codes. */
    async createTeam(responderCount = 1) {
      const { token } = await (platformAdminSignIn ??= signIn(PLATFORM_ADMIN_EMAIL));
      const request = buildAccreditationRequest();
      const { body } = await postOrThrow('/bodies', request);
      await postOrThrow(`/admin/bodies/${body.id}/approve`, {}, token);
      const admin = await signIn(request.contactEmail);
      const responders = await Promise.all(
        Array.from({ length: responderCount }, async (_, index) => {
          const email = `responder${index}@${request.allowedDomains[0]}`;
          await postOrThrow('/users/invite', { email, role: 'responder' }, admin.token);
          return signIn(email);
        }),
      );
      return { body: admin.body!, admin, responders };
    },

    /** Resolves to the exit code, which is null when the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
