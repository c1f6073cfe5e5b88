import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database.ts';

const BATCH_SIZE = 500;

/** Deletes the matching rows in short transactions, between which other requests run. */
export async function deleteInBatches(
    db: Database,
    table: SQLiteTable,
    condition: SQL,
): Promise<void> {
    while (db.delete(table).where(condition).limit(BATCH_SIZE).run().changes === BATCH_SIZE) {
        await yieldToEventLoop();
    }
}
