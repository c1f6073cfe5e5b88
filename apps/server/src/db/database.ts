import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** Opens or creates the database at `filePath` and applies pending migrations. */
export function openDatabase(filePath: string): Database {
    const client = new Sqlite(filePath);
    client.pragma('journal_mode = WAL');
    client.pragma('synchronous = FULL');
    client.pragma('secure_delete = ON');
    const db = drizzle({ client, casing: 'snake_case' });

    // With foreign keys on, a migration that rebuilds a table would cascade to its child rows.
    client.pragma('foreign_keys = OFF');
    migrate(db, { migrationsFolder: path.join(import.meta.dirname, 'migrations') });
    client.pragma('foreign_keys = ON');
    return db;
}

/** Runs the synchronous `operation` atomically. A nested call becomes a savepoint. */
export function runInTransaction<TResult>(db: Database, operation: () => TResult): TResult {
    return db.$client.transaction(operation).immediate();
}
