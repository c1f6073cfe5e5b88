import { hash } from 'node:crypto';
import type { ProfileUpdate } from '@shortroll/contracts/users';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { type Database, runInTransaction } from '../../db/database.ts';
import { type Actor, actors, retiredHandles } from '../../db/schema/actors.ts';
import { ApiError } from '../../http/ApiError.ts';
import { attachMedia, deleteAttachedMedia } from '../media/attachments.ts';
import { getActor } from './actors.ts';

function assertCanSetHandle(db: Database, actor: Actor, handle: string): void {
    if (actor.handle !== null) {
        throw new ApiError(409, 'HANDLE_ALREADY_SET', 'handle can be set only once');
    }
    const owner = db.select().from(actors).where(eq(actors.handle, handle)).get();
    const retiredHandle = db
        .select()
        .from(retiredHandles)
        .where(eq(retiredHandles.handleHash, hash('sha256', handle)))
        .get();
    if (owner || retiredHandle) {
        throw new ApiError(409, 'HANDLE_TAKEN', `handle ${handle} is not available`);
    }
}

function replaceAvatar(context: AppContext, actorId: number, avatarKey: string | null): void {
    const attachment = { attachmentType: 'avatar', attachmentId: actorId } as const;
    deleteAttachedMedia(context, attachment);
    if (avatarKey !== null) {
        attachMedia(context.db, { key: avatarKey, ownerId: actorId, kind: 'image' }, attachment);
    }
}

export function updateProfile(context: AppContext, viewer: Actor, update: ProfileUpdate): Actor {
    const { db, events } = context;
    return runInTransaction(db, () => {
        // `viewer` was read before the request body arrived, so it can be stale.
        const previousActor = getActor(db, viewer.publicId);
        const actor = { ...previousActor, ...update };
        if (actor.handle !== null && actor.handle !== previousActor.handle) {
            assertCanSetHandle(db, previousActor, actor.handle);
        }
        if (actor.avatarKey !== previousActor.avatarKey) {
            replaceAvatar(context, actor.id, actor.avatarKey);
        }
        if (Object.keys(update).length > 0) {
            db.update(actors).set(update).where(eq(actors.id, actor.id)).run();
            events.emit('profile.updated', { previousActor, actor });
        }
        return actor;
    });
}
