import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { blocks } from '../../db/schema/follows.ts';
import { ApiError } from '../../http/ApiError.ts';
import { removeFollow } from './follows.ts';

/** Idempotent. Also removes the follows in both directions. */
export function blockActor(context: AppContext, blockerId: number, blockedId: number): void {
    if (blockerId === blockedId) {
        throw new ApiError(400, 'INVALID_INPUT', "id must differ from the caller's own id");
    }
    runInTransaction(context.db, () => {
        context.db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing().run();
        removeFollow(context, { followerId: blockerId, followeeId: blockedId });
        removeFollow(context, { followerId: blockedId, followeeId: blockerId });
    });
}

export function unblockActor(db: Database, blockerId: number, blockedId: number): void {
    db.delete(blocks)
        .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
        .run();
}
