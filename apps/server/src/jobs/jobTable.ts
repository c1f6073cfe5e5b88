import { and, eq, inArray, lt, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../db/database.ts';
import { type JobRow, jobs } from '../db/schema/jobs.ts';
import { cacheStatement, createParameter } from '../db/statements.ts';

const getDueJobsStatement = cacheStatement((db) => {
    const earlierJobs = alias(jobs, 'earlier_jobs');
    const predecessors = db
        .select({ id: earlierJobs.id })
        .from(earlierJobs)
        .where(and(eq(earlierJobs.orderingKey, jobs.orderingKey), lt(earlierJobs.id, jobs.id)));
    return db
        .select()
        .from(jobs)
        .where(
            and(
                eq(jobs.type, createParameter('type')),
                eq(jobs.isLeased, false),
                lte(jobs.runAt, createParameter('now')),
                notExists(predecessors),
            ),
        )
        .orderBy(jobs.runAt, jobs.id)
        .limit(sql.placeholder('limit'))
        .prepare();
});

export function leaseDueJobs(db: Database, type: string, now: number, limit: number): JobRow[] {
    const dueJobs = getDueJobsStatement(db).all({ type, now, limit });
    if (dueJobs.length > 0) {
        const jobIds = dueJobs.map((job) => job.id);
        db.update(jobs).set({ isLeased: true }).where(inArray(jobs.id, jobIds)).run();
    }
    return dueJobs;
}

export function releaseAllLeases(db: Database): void {
    db.update(jobs).set({ isLeased: false }).where(eq(jobs.isLeased, true)).run();
}

export function rescheduleJob(db: Database, job: JobRow, runAt: number): void {
    db.update(jobs)
        .set({ isLeased: false, attemptCount: job.attemptCount + 1, runAt })
        .where(eq(jobs.id, job.id))
        .run();
}

export function deleteJob(db: Database, jobId: number): void {
    db.delete(jobs).where(eq(jobs.id, jobId)).run();
}
