import { hash } from 'node:crypto';
import { type UploadReceipt, uploadReceiptSchema } from '@shortroll/contracts/media';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { sessions } from '../../db/schema/auth.ts';
import { media } from '../../db/schema/media.ts';
import { usedOriginHashes } from '../../db/schema/photoDetails.ts';
import { isDecodableImage } from './imageProcessing.ts';

export type OriginProof = { originalFile?: Buffer; receipt?: string };

function parseReceipt(receiptJson: string): UploadReceipt | null {
    try {
        return uploadReceiptSchema.parse(JSON.parse(receiptJson));
    } catch {
        return null;
    }
}

/** Returns the original's hash if the proof is valid. An invalid proof costs only the badge. */
export async function verifyOrigin(
    db: Database,
    uploaderId: number,
    proof: OriginProof,
): Promise<string | null> {
    const { originalFile } = proof;
    const receipt = proof.receipt ? parseReceipt(proof.receipt) : null;
    if (!originalFile || !receipt || receipt.imageHash !== hash('sha256', originalFile)) {
        return null;
    }
    const session = db
        .select({ id: sessions.id })
        .from(sessions)
        .where(and(eq(sessions.publicId, receipt.sessionId), eq(sessions.actorId, uploaderId)))
        .get();
    return session && (await isDecodableImage(originalFile)) ? receipt.imageHash : null;
}

/** Returns true if `imageKey` has a verified original that no earlier post has used. */
export function claimOriginBadge(db: Database, imageKey: string): boolean {
    const upload = db.select().from(media).where(eq(media.key, imageKey)).get();
    if (!upload?.originHash) {
        return false;
    }
    const claim = { originHash: upload.originHash, authorId: upload.ownerId };
    return db.insert(usedOriginHashes).values(claim).onConflictDoNothing().run().changes > 0;
}
