import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { Client, type QueryResultRow } from "pg";

/** Debian's packages put the socket here; Homebrew and PostgreSQL's own builds use /tmp. */
const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";

export type TestDatabase = {
  url: string;
  /** Terminates this database's connections and refuses new ones. Other databases are not affected. */
  refuseConnections(): Promise<void>;
  allowConnections(): Promise<void>;
  drop(): Promise<void>;
};

function getAdminUrl(): string {
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : "/tmp";
  const parameters = new URLSearchParams({ host: socketDirectory, user: userInfo().username });
  return process.env.DATABASE_URL || `postgresql:///postgres?${parameters.toString()}`;
}

export async function runQuery<Row extends QueryResultRow>(databaseUrl: string, sql: string): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server of DATABASE_URL, by default the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = getAdminUrl();
  const name = `offhand_test_${randomBytes(6).toString("hex")}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    async refuseConnections() {
      await runQuery(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runQuery(
        adminUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    async allowConnections() {
      await runQuery(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
