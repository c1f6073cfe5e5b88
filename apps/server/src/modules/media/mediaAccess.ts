import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { media, type MediaRow } from '../../db/schema/media.ts';
import { requireFound } from '../../http/ApiError.ts';
import { assertAccess } from '../auth/accessControl.ts';
import { canViewConversation } from '../messages/threads.ts';
import { hasOpenReport } from '../moderation/reportQueries.ts';
import { canViewPost } from '../posts/postAccess.ts';

function canViewMedia(db: Database, viewer: Actor, file: MediaRow, owner: Actor): boolean {
    if (owner.id === viewer.id) {
        return true;
    }
    assertAccess(viewer, 'member');
    if (file.attachmentType === null || file.attachmentId === null) {
        return false;
    }
    switch (file.attachmentType) {
        case 'avatar':
            return owner.status === 'active';
        case 'post':
            return (
                canViewPost(db, viewer.id, file.attachmentId) ||
                (viewer.role === 'moderator' && hasOpenReport(db, file.attachmentId))
            );
        case 'conversation':
            return canViewConversation(db, viewer, file.attachmentId);
    }
}

/** Media is visible to its uploader and to those who may see what it is attached to. */
export function getVisibleMedia(db: Database, viewer: Actor, key: string): MediaRow {
    const row = db
        .select({ file: media, owner: actors })
        .from(media)
        .innerJoin(actors, eq(actors.id, media.ownerId))
        .where(eq(media.key, key))
        .get();
    const isVisible = row && canViewMedia(db, viewer, row.file, row.owner);
    return requireFound(isVisible ? row.file : undefined, `media ${key}`);
}
