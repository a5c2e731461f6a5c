export type SqlValue = string | number | null;

export interface SqlExecutor {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs a script of several statements without parameters. */
  execute(script: string): Promise<void>;
}

/** One connection to a SQLite file. `SqlDatabase` adds ordering and transactions. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlDriver {
  open(fileName: string): Promise<SqlConnection>;
  /** The database must be closed. */
  delete(fileName: string): Promise<void>;
}
