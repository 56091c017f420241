import { createStatementCache, MAX_CACHED_STATEMENT_COUNT } from "./createStatementCache";

function createCache() {
  const finalizedSql: string[] = [];
  const prepareAsync = async (sql: string) => ({ finalizeAsync: async () => void finalizedSql.push(sql) });
  const withStatement = createStatementCache({ prepareAsync });
  const getStatement = (sql: string) => withStatement(sql, async (statement) => statement);
  return { withStatement, getStatement, finalizedSql };
}

test("a statement is prepared once", async () => {
  const { getStatement } = createCache();

  expect(await getStatement("SELECT 1")).toBe(await getStatement("SELECT 1"));
});

test("concurrent callers get a statement each, and one of them is kept", async () => {
  const { getStatement, finalizedSql } = createCache();
  await getStatement("SELECT 1");

  const [first, second] = await Promise.all([getStatement("SELECT 1"), getStatement("SELECT 1")]);

  expect(first).not.toBe(second);
  expect(finalizedSql).toEqual(["SELECT 1"]);
});

test("a statement that failed is finalized and not used again", async () => {
  const { withStatement, getStatement, finalizedSql } = createCache();
  const failed = await getStatement("SELECT 1");

  await expect(withStatement("SELECT 1", () => Promise.reject(new Error("Disk full.")))).rejects.toThrow();

  expect(finalizedSql).toEqual(["SELECT 1"]);
  expect(await getStatement("SELECT 1")).not.toBe(failed);
});

test("past the limit, the least recently used statement is finalized", async () => {
  const { getStatement, finalizedSql } = createCache();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) await getStatement(`SELECT ${index}`);
  await getStatement("SELECT 0");

  await getStatement("SELECT -1");

  expect(finalizedSql).toEqual(["SELECT 1"]);
});
