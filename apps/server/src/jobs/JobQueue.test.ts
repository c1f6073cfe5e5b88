import { beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import { runInTransaction } from '../db/database.ts';
import { jobs } from '../db/schema/jobs.ts';
import {
    advanceTime,
    countRows,
    createTestApp,
    restartTestApp,
    waitForJobs,
} from '../testing/testApp.ts';

const testJob = { name: 'test', payloadSchema: z.string(), concurrency: 4, maxAgeMs: DAY_MS };

let app, jobQueue, handler;
beforeEach(async () => {
    app = await createTestApp();
    jobQueue = app.context.jobQueue;
    handler = vi.fn();
    jobQueue.registerHandler(testJob, handler);
});

const getHandledPayloads = () => handler.mock.calls.flat();

it('deletes a job after it succeeds', async () => {
    jobQueue.enqueueJob(testJob, 'first');

    await waitForJobs(app);

    expect(getHandledPayloads()).toEqual(['first']);
    expect(countRows(app, 'jobs')).toBe(0);
});

it('discards a job whose transaction rolls back', async () => {
    const enqueueAndFail = () => {
        jobQueue.enqueueJob(testJob, 'first');
        throw new Error('rollback');
    };

    expect(() => runInTransaction(app.context.db, enqueueAndFail)).toThrow('rollback');
    await waitForJobs(app);

    expect(handler).not.toHaveBeenCalled();
});

it('doubles the retry delay after each failure', async () => {
    handler.mockRejectedValue(new Error('failure'));
    jobQueue.enqueueJob(testJob, 'first');

    const attemptCounts = [];
    for (const durationMs of [9_999, 1, 19_999, 1]) {
        await advanceTime(app, durationMs);
        attemptCounts.push(handler.mock.calls.length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

it('drops a job older than maxAgeMs', async () => {
    handler.mockRejectedValue(new Error('failure'));
    jobQueue.enqueueJob(testJob, 'first');

    await advanceTime(app, DAY_MS + 1);

    expect(handler).toHaveBeenCalledOnce();
    expect(countRows(app, 'jobs')).toBe(0);
});

it('holds a job until the failed job with the same orderingKey succeeds', async () => {
    handler.mockRejectedValueOnce(new Error('failure'));
    jobQueue.enqueueJob(testJob, 'first', { orderingKey: 'a' });
    jobQueue.enqueueJob(testJob, 'second', { orderingKey: 'a' });
    jobQueue.enqueueJob(testJob, 'unrelated', { orderingKey: 'b' });

    await advanceTime(app, MINUTE_MS);

    expect(getHandledPayloads()).toEqual(['first', 'unrelated', 'first', 'second']);
});

it('runs a job that was leased when the previous process exited', async () => {
    const now = app.context.clock.now();
    const leasedJob = {
        type: 'test',
        payload: 'first',
        isLeased: true,
        runAt: now,
        createdAt: now,
    };
    app.context.db.insert(jobs).values(leasedJob).run();

    const restartedApp = await restartTestApp(app);
    restartedApp.context.jobQueue.registerHandler(testJob, handler);
    await waitForJobs(restartedApp);

    expect(getHandledPayloads()).toEqual(['first']);
});
