import type { webcrypto } from 'node:crypto';
import { exportJwk, importJwk } from '@fedify/fedify';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { signingKeys } from '../../db/schema/federation.ts';

/** Fedify's own generator uses 4096 bits, which costs about ten times the CPU. */
const RSA_PARAMETERS = {
    name: 'RSASSA-PKCS1-v1_5',
    modulusLength: 2048,
    publicExponent: new Uint8Array([1, 0, 1]),
    hash: 'SHA-256',
};

export function findSigningKey(
    db: Database,
    identifier: string,
): typeof signingKeys.$inferSelect | undefined {
    return db.select().from(signingKeys).where(eq(signingKeys.identifier, identifier)).get();
}

/** Idempotent. Of two concurrent calls, the first stored key wins. */
export async function ensureSigningKey(db: Database, identifier: string): Promise<void> {
    if (findSigningKey(db, identifier)) {
        return;
    }
    const keyPair = await crypto.subtle.generateKey(RSA_PARAMETERS, true, ['sign', 'verify']);
    const privateKey = await exportJwk(keyPair.privateKey);
    const publicKey = await exportJwk(keyPair.publicKey);
    db.insert(signingKeys)
        .values({ identifier, privateKey, publicKey })
        .onConflictDoNothing()
        .run();
}

export async function loadKeyPairs(
    db: Database,
    identifier: string,
): Promise<webcrypto.CryptoKeyPair[]> {
    const row = findSigningKey(db, identifier);
    if (!row) {
        return [];
    }
    const privateKey = await importJwk(row.privateKey, 'private');
    return [{ privateKey, publicKey: await importJwk(row.publicKey, 'public') }];
}
