import type { SqlConnection, SqlDriver, SqlValue } from '@shelfroute/mobile/types/sql';

/** Wraps a driver so that a test can fail one statement, or end the process between two. */
export class FaultySqlDriver implements SqlDriver {
  /** The number of statements other than queries so far, BEGIN and COMMIT included. */
  writeCount = 0;
  hasCrashed = false;
  /** Receives the parameters of each statement that `run` has completed. */
  onRun?: (parameters: SqlValue[]) => void;

  private readonly connections = new Set<SqlConnection>();
  private fault: { writeIndex: number; type: 'error' | 'crash' } | null = null;

  constructor(private readonly driver: SqlDriver) {}

  /** Lets `count` writes succeed. The next fails once, or with `crash` ends every connection. */
  failAfterWrites(count: number, type: 'error' | 'crash'): void {
    this.fault = { writeIndex: this.writeCount + count, type };
  }

  clearFault(): void {
    this.fault = null;
  }

  /** Closes every connection, which discards an open transaction as the end of a process does. */
  async crash(): Promise<void> {
    this.hasCrashed = true;
    this.fault = null;
    const connections = [...this.connections];
    this.connections.clear();
    await Promise.all(connections.map((connection) => connection.close()));
  }

  async open(fileName: string): Promise<SqlConnection> {
    const connection = await this.driver.open(fileName);
    this.connections.add(connection);
    this.hasCrashed = false;
    return {
      run: async (sql, parameters = []) => {
        await this.write(connection, () => connection.run(sql, parameters));
        this.onRun?.(parameters);
      },
      execute: (script) => this.write(connection, () => connection.execute(script)),
      getAll: (sql, parameters) => connection.getAll(sql, parameters),
      close: async () => {
        if (this.connections.delete(connection)) await connection.close();
      },
    };
  }

  delete(fileName: string): Promise<void> {
    return this.driver.delete(fileName);
  }

  private async write(connection: SqlConnection, runStatement: () => Promise<void>) {
    if (!this.connections.has(connection)) throw new Error('the process has ended');
    if (this.fault?.writeIndex !== this.writeCount++) return runStatement();
    if (this.fault.type === 'error') throw new Error('database or disk is full');
    await this.crash();
    throw new Error('the process has ended');
  }
}
