import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { type Clock, HOUR_MS } from '../clock.ts';
import type { Database } from '../db/database.ts';
import { type JobRow, jobs } from '../db/schema/jobs.ts';
import { deleteJob, leaseDueJobs, releaseAllLeases, rescheduleJob } from './jobTable.ts';

const POLL_INTERVAL_MS = 1000;
const INITIAL_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

export interface JobType<TPayload> {
    name: string;
    payloadSchema: z.ZodType<TPayload>;
    /** Number of jobs of this type that run at once. Defaults to 1. */
    concurrency?: number;
    /** A job older than this is deleted without running. By default it is retried indefinitely. */
    maxAgeMs?: number;
}

type EnqueueOptions = {
    delayMs?: number;
    /** Jobs with the same key run one at a time, in insertion order, including their retries. */
    orderingKey?: string;
};

type Worker = {
    jobType: JobType<unknown>;
    handlePayload: (payload: unknown) => void | Promise<void>;
    runningJobs: Set<Promise<void>>;
};

/** Durable queue with at-least-once execution. Handlers must be idempotent. */
export class JobQueue {
    readonly #db: Database;
    readonly #clock: Clock;
    readonly #logger: FastifyBaseLogger;
    readonly #workers: Worker[] = [];
    #pollTimer: NodeJS.Timeout | undefined;

    constructor(db: Database, clock: Clock, logger: FastifyBaseLogger) {
        this.#db = db;
        this.#clock = clock;
        this.#logger = logger;
    }

    /** A job whose `handler` throws is retried with exponential backoff. */
    registerHandler<TPayload>(
        jobType: JobType<TPayload>,
        handler: (payload: TPayload) => void | Promise<void>,
    ): void {
        this.#workers.push({
            jobType,
            handlePayload: (payload) => handler(jobType.payloadSchema.parse(payload)),
            runningJobs: new Set(),
        });
    }

    /** Call inside the transaction that causes the job, so that both commit or neither does. */
    enqueueJob<TPayload>(
        jobType: JobType<TPayload>,
        payload: TPayload,
        { delayMs = 0, orderingKey }: EnqueueOptions = {},
    ): void {
        const createdAt = this.#clock.now();
        const runAt = createdAt + delayMs;
        this.#db
            .insert(jobs)
            .values({ type: jobType.name, payload, orderingKey, createdAt, runAt })
            .run();
        setImmediate(() => this.#startDueJobs(jobType.name));
    }

    start(): void {
        // One process serves a database, so an existing lease belongs to a process that exited.
        releaseAllLeases(this.#db);
        this.#pollTimer = setInterval(() => this.#startDueJobs(), POLL_INTERVAL_MS);
        this.#startDueJobs();
    }

    /** Starts no further job and waits for the running ones. */
    async stop(): Promise<void> {
        clearInterval(this.#pollTimer);
        this.#pollTimer = undefined;
        await this.waitUntilIdle();
    }

    /** Resolves when no job is running or due. */
    async waitUntilIdle(): Promise<void> {
        this.#startDueJobs();
        const runningJobs = this.#workers.flatMap((worker) => [...worker.runningJobs]);
        if (runningJobs.length > 0) {
            await Promise.all(runningJobs);
            await this.waitUntilIdle();
        }
    }

    /** Starts due jobs of the type `typeName`, or of every type if it is omitted. */
    #startDueJobs(typeName?: string): void {
        if (this.#pollTimer === undefined) {
            return;
        }
        try {
            this.#workers
                .filter((worker) => typeName === undefined || worker.jobType.name === typeName)
                .forEach((worker) => this.#fillWorker(worker));
        } catch (error) {
            this.#logger.error({ err: error }, 'leasing jobs failed');
        }
    }

    #fillWorker(worker: Worker): void {
        const { name, concurrency = 1 } = worker.jobType;
        const freeSlotCount = concurrency - worker.runningJobs.size;
        for (const job of leaseDueJobs(this.#db, name, this.#clock.now(), freeSlotCount)) {
            const runningJob = this.#runJob(worker, job).finally(() => {
                worker.runningJobs.delete(runningJob);
                this.#startDueJobs(name);
            });
            worker.runningJobs.add(runningJob);
        }
    }

    async #runJob({ jobType, handlePayload }: Worker, job: JobRow): Promise<void> {
        // Lets pending requests run between consecutive synchronous jobs.
        await yieldToEventLoop();
        try {
            if (this.#clock.now() - job.createdAt <= (jobType.maxAgeMs ?? Infinity)) {
                await handlePayload(job.payload);
            }
            deleteJob(this.#db, job.id);
        } catch (error) {
            this.#logger.warn({ err: error, jobType: job.type }, 'job failed');
            const retryDelayMs = Math.min(
                INITIAL_RETRY_DELAY_MS * 2 ** job.attemptCount,
                MAX_RETRY_DELAY_MS,
            );
            rescheduleJob(this.#db, job, this.#clock.now() + retryDelayMs);
        }
    }
}
