import { userInfo } from 'node:os';
import { Client } from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres';

export function getDatabaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.toString();
}

export async function queryDatabase(name: string, statement: string, values: unknown[] = []) {
  const client = new Client(getDatabaseUrl(name));
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}
