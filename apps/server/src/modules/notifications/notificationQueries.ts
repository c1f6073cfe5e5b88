import { MAX_UNREAD_COUNT } from '@shortroll/contracts/common';
import type { Notification, NotificationPage } from '@shortroll/contracts/notifications';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { formatTimestamp } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { comments } from '../../db/schema/comments.ts';
import { notifications } from '../../db/schema/notifications.ts';
import { posts } from '../../db/schema/posts.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { postPreviewColumns } from '../posts/postProjection.ts';
import { authorColumn } from '../users/authorColumn.ts';

/** Join condition of `notifications` and `actors`. */
function isVisibleNotification(userId: number): SQL | undefined {
    return and(
        eq(notifications.userId, userId),
        eq(actors.id, notifications.actorId),
        isActorVisible(userId),
    );
}

function selectNotifications(db: Database, userId: number, condition: SQL): NotificationPage {
    const { id, publicId, kind, isRead, createdAt } = notifications;
    const rows = db
        .select({
            id,
            publicId,
            kind,
            isRead,
            createdAt,
            actor: authorColumn,
            post: postPreviewColumns,
            commentText: comments.text,
        })
        .from(notifications)
        .innerJoin(actors, isVisibleNotification(userId))
        .leftJoin(posts, eq(posts.id, notifications.postId))
        .leftJoin(comments, eq(comments.id, notifications.commentId))
        .where(condition)
        .orderBy(desc(notifications.id))
        .limit(LIST_PAGE_SIZE + 1)
        .all();
    const page = createIdPage(rows);
    return {
        notifications: page.rows.map(({ publicId, ...row }) => ({
            ...row,
            id: publicId,
            createdAt: formatTimestamp(row.createdAt),
        })),
        nextPageToken: page.nextPageToken,
    };
}

export function findNotification(
    db: Database,
    userId: number,
    id: number,
): Notification | undefined {
    return selectNotifications(db, userId, eq(notifications.id, id)).notifications[0];
}

export function listNotifications(
    db: Database,
    userId: number,
    pageToken: string | undefined,
): NotificationPage {
    return selectNotifications(db, userId, lt(notifications.id, decodePageToken(pageToken).id));
}

export function countUnreadNotifications(db: Database, userId: number): number {
    return db
        .select({ id: notifications.id })
        .from(notifications)
        .innerJoin(actors, isVisibleNotification(userId))
        .where(eq(notifications.isRead, false))
        .limit(MAX_UNREAD_COUNT)
        .all().length;
}
