import type { KvKey, KvStore, KvStoreListEntry, KvStoreSetOptions } from '@fedify/fedify';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { federationCache } from '../../db/schema/federation.ts';

/** Fedify's cache of public keys, documents and processed activity ids. */
export class DatabaseKvStore implements KvStore {
    readonly #db: Database;
    readonly #clock: Clock;

    constructor(db: Database, clock: Clock) {
        this.#db = db;
        this.#clock = clock;
    }

    async get<TValue>(key: KvKey): Promise<TValue | undefined> {
        const isCurrent = gt(federationCache.expiresAt, this.#clock.now());
        const row = this.#db
            .select()
            .from(federationCache)
            .where(and(eq(federationCache.key, JSON.stringify(key)), isCurrent))
            .get();
        return row && JSON.parse(row.value);
    }

    async set(key: KvKey, value: unknown, { ttl }: KvStoreSetOptions = {}): Promise<void> {
        const now = this.#clock.now();
        const expiresAt = ttl ? now + ttl.total('milliseconds') : Number.MAX_SAFE_INTEGER;
        const row = { key: JSON.stringify(key), value: JSON.stringify(value), expiresAt };
        this.#db.delete(federationCache).where(lte(federationCache.expiresAt, now)).run();
        this.#db
            .insert(federationCache)
            .values(row)
            .onConflictDoUpdate({ target: federationCache.key, set: row })
            .run();
    }

    async delete(key: KvKey): Promise<void> {
        this.#db
            .delete(federationCache)
            .where(eq(federationCache.key, JSON.stringify(key)))
            .run();
    }

    async *list(prefix: readonly string[] = []): AsyncIterable<KvStoreListEntry> {
        const isCurrent = gt(federationCache.expiresAt, this.#clock.now());
        for (const row of this.#db.select().from(federationCache).where(isCurrent).all()) {
            const key: KvKey = JSON.parse(row.key);
            if (prefix.every((segment, index) => key[index] === segment)) {
                yield { key, value: JSON.parse(row.value) };
            }
        }
    }
}
