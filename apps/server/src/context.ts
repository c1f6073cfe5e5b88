import type { EventEmitter } from 'node:events';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { DomainEvents } from './events.ts';
import type { JobQueue } from './jobs/JobQueue.ts';
import type { IdentityVerifiers } from './modules/auth/identityVerifier.ts';
import type { MediaStorage } from './modules/media/MediaStorage.ts';
import type { RealtimeHub } from './modules/realtime/RealtimeHub.ts';
import type { WeatherSource } from './modules/weather/WeatherSource.ts';

/** What an entry point passes to `buildApp`. */
export interface AppDependencies {
    config: Config;
    db: Database;
    mediaStorage: MediaStorage;
    clock: Clock;
    identityVerifiers: IdentityVerifiers;
    /** Without a source, the weather of every post stays empty. */
    weatherSource?: WeatherSource;
}

/** The first parameter of every service function that needs more than the database. */
export interface AppContext extends AppDependencies {
    events: EventEmitter<DomainEvents>;
    jobQueue: JobQueue;
    realtime: RealtimeHub;
}

declare module 'fastify' {
    interface FastifyInstance {
        context: AppContext;
    }
}
