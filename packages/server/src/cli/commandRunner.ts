// What a command's action uses: the database, the audit trail and the output.

import { userInfo } from 'node:os';
import type pg from 'pg';
import type { BaseSettings } from '../config/settings';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import type { ServiceContext } from '../services/context';
import { runAudited } from '../services/staff/auditTrail';
import { escapeControlCharacters, type Terminal } from './terminal';

/** What an entry point passes to `runCli`. */
export interface CliDependencies extends Pick<
  ServiceContext,
  'clock' | 'plainHttpSlipOrigins'
> {
  /** Called on first use, so that `--help` needs no settings. */
  readSettings(): BaseSettings;
  terminal: Terminal;
}

export class CommandRunner {
  private pool?: pg.Pool;
  private context?: ServiceContext;

  constructor(
    private readonly dependencies: CliDependencies,
    private readonly isJsonOutput: () => boolean
  ) {}

  /** Connects and migrates on the first call. */
  async getContext(): Promise<ServiceContext> {
    if (this.context) return this.context;
    const { clock, plainHttpSlipOrigins } = this.dependencies;
    const { databaseUrl, operator } = this.dependencies.readSettings();
    this.pool = createPool(databaseUrl);
    await migrateDatabase(this.pool);
    this.context = {
      db: createDatabase(this.pool),
      clock,
      operator,
      plainHttpSlipOrigins,
    };
    return this.context;
  }

  /** Runs a write in one transaction with its audit entry. */
  async runWrite<Result>(
    action: string,
    details: Record<string, unknown>,
    work: (context: ServiceContext) => Promise<Result>
  ): Promise<Result> {
    return runAudited(
      await this.getContext(),
      { actor: `ops:${userInfo().username}`, action, details },
      work
    );
  }

  /** Prints `result` to stdout: as JSON with `--json`, else by `formatText`. */
  printResult<Result>(
    result: Result,
    formatText: (result: Result) => string
  ): void {
    const text = this.isJsonOutput()
      ? JSON.stringify(result, null, 2)
      : formatText(result);
    this.dependencies.terminal.stdout.write(
      `${escapeControlCharacters(text)}\n`
    );
  }

  /** Prints progress, a warning or an error to stderr. */
  printDiagnostic(text: string): void {
    this.dependencies.terminal.stderr.write(
      `${escapeControlCharacters(text)}\n`
    );
  }

  async closeDatabase(): Promise<void> {
    await this.pool?.end();
  }
}
