export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement. Rejects with an `Error` whose message includes SQLite's. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens `fileName`, creating it when it is missing. */
  open(fileName: string): Promise<SqlConnection>;
}
