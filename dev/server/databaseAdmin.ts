import { createConnection, escapeId } from 'mysql2/promise';
import { StartupError } from '../../src/server/config';

export const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/reliefmark_dev';

/** Runs `statement` followed by the URL's database name, on the URL's server. */
async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '/';
  const connection = await createConnection(serverUrl.href).catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot connect to MySQL at ${serverUrl.host} (${error.code}). Start it, or set DATABASE_URL.`,
      );
    },
  );
  try {
    await connection.query(`${statement} ${escapeId(databaseName, true)}`);
  } finally {
    await connection.end();
  }
}

export function ensureDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, 'DROP DATABASE IF EXISTS');
}
