import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { notifications } from '../../db/schema/notifications.ts';
import type { FollowPair } from '../../events.ts';
import { getActorById } from '../users/actors.ts';
import { findNotification } from './notificationQueries.ts';

type NewNotification = Omit<typeof notifications.$inferInsert, 'publicId' | 'createdAt'>;

function createNotification(
    { db, clock, realtime }: AppContext,
    newNotification: NewNotification,
): void {
    const { userId, actorId } = newNotification;
    if (userId === actorId || getActorById(db, userId).isRemote) {
        return;
    }
    // A like's notification outlives an unlike, so the conflict also covers liking again.
    const [row] = db
        .insert(notifications)
        .values({ ...newNotification, publicId: createUuidV7(), createdAt: clock.now() })
        .onConflictDoNothing()
        .returning({ id: notifications.id })
        .all();
    const notification = row && findNotification(db, userId, row.id);
    if (notification) {
        realtime.sendToActor(userId, { type: 'notification.new', notification });
    }
}

function matchFollowNotification({ followerId, followeeId }: FollowPair): SQL | undefined {
    return and(
        eq(notifications.actorId, followerId),
        eq(notifications.userId, followeeId),
        inArray(notifications.kind, ['follow', 'request']),
    );
}

export function subscribeNotificationsToEvents(context: AppContext): void {
    const { db, events } = context;

    events.on('follow.created', ({ followerId, followeeId, state }) => {
        const kind = state === 'pending' ? 'request' : 'follow';
        createNotification(context, { kind, userId: followeeId, actorId: followerId });
    });
    events.on('follow.accepted', (pair) => {
        db.update(notifications)
            .set({ kind: 'follow', isRead: true })
            .where(matchFollowNotification(pair))
            .run();
    });
    events.on('follow.removed', (pair) => {
        db.delete(notifications).where(matchFollowNotification(pair)).run();
    });
    events.on('like.created', ({ actorId, post }) => {
        createNotification(context, {
            kind: 'like',
            userId: post.authorId,
            actorId,
            postId: post.id,
        });
    });
    events.on('comment.created', ({ comment, post }) => {
        createNotification(context, {
            kind: 'comment',
            userId: post.authorId,
            actorId: comment.authorId,
            postId: post.id,
            commentId: comment.id,
        });
    });
}

/** A notification newer than `throughId`, which the member has not seen yet, stays unread. */
export function markNotificationsRead(db: Database, userId: number, throughId: string): void {
    db.update(notifications)
        .set({ isRead: true })
        .where(
            and(
                eq(notifications.userId, userId),
                eq(notifications.isRead, false),
                lte(notifications.publicId, throughId),
            ),
        )
        .run();
}
