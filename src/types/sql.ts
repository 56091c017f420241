export type SqlValue = string | number | null;

export type SqlReader = {
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type SqlTransaction = SqlReader & {
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
};

export type SqlConnection = SqlTransaction & {
  /** Runs several statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
};

/** "inUse" means that another browser tab holds the database. */
export type OpenConnectionResult = { status: "opened"; connection: SqlConnection } | { status: "inUse" };

export type PageRange = { limit: number; offset: number };
