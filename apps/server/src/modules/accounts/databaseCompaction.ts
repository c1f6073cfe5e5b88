import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { jobs } from '../../db/schema/jobs.ts';
import type { JobType } from '../../jobs/JobQueue.ts';

/** VACUUM blocks every request, so a database over this size (32 MB) is compacted at night. */
const MAX_IMMEDIATE_PAGE_COUNT = 8192;
const NIGHTLY_COMPACTION_HOUR = 3;

export const compactDatabaseJob: JobType<object> = {
    name: 'database.compact',
    payloadSchema: z.object({}),
};

/** The write-ahead log holds copies of deleted rows until it is truncated. */
export function truncateWriteAheadLog(db: Database): void {
    const isBusy = db.$client.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
    if (isBusy) {
        throw new Error('wal_checkpoint(TRUNCATE) was blocked by another connection');
    }
}

/**
 * `secure_delete` overwrites a deleted row, but not the copies that earlier page rebalancing left
 * in unused parts of other pages. Only rewriting the file removes those.
 */
export function compactDatabase(db: Database): void {
    db.$client.exec('VACUUM');
    truncateWriteAheadLog(db);
}

/** Enqueues a compaction within 24 hours, unless one is already waiting. */
export function scheduleCompaction({ db, clock, jobQueue }: AppContext): void {
    if (db.select().from(jobs).where(eq(jobs.type, compactDatabaseJob.name)).get()) {
        return;
    }
    const now = clock.now();
    const nightlyDelayMs =
        (new Date(now).setHours(NIGHTLY_COMPACTION_HOUR, 0, 0, 0) - now + DAY_MS) % DAY_MS;
    const pageCount = Number(db.$client.pragma('page_count', { simple: true }));
    jobQueue.enqueueJob(
        compactDatabaseJob,
        {},
        { delayMs: pageCount > MAX_IMMEDIATE_PAGE_COUNT ? nightlyDelayMs : 0 },
    );
}
