import type { Post, PostPage } from '@shortroll/contracts/posts';
import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { formatTimestamp } from '../../clock.ts';
import { actors } from '../../db/schema/actors.ts';
import { posts } from '../../db/schema/posts.ts';
import { createPage } from '../../http/pagination.ts';
import { serializeAuthor } from '../users/actors.ts';

export const viewerIdParameter = sql.placeholder('viewerId');

/** Columns of a `Post`. Select them from `posts` joined with its author, and bind `viewerId`. */
export const postProjection = {
    rowId: posts.id,
    author: {
        publicId: actors.publicId,
        handle: actors.handle,
        displayName: actors.displayName,
        avatarKey: actors.avatarKey,
        isRemote: actors.isRemote,
    },
    createdAt: posts.createdAt,
    fields: {
        id: posts.publicId,
        caption: posts.caption,
        altText: posts.altText,
        imageKey: posts.imageKey,
        width: posts.width,
        height: posts.height,
        thumbhash: posts.thumbhash,
        filterId: posts.filterId,
        filterIntensity: posts.filterIntensity,
        originVerified: posts.originVerified,
        ambientAudioKey: posts.ambientAudioKey,
        voiceNoteKey: posts.voiceNoteKey,
        visibility: posts.visibility,
        likeCount: posts.likeCount,
        commentCount: posts.commentCount,
        isLiked: sql`EXISTS (
            SELECT 1 FROM likes WHERE actor_id = ${viewerIdParameter} AND post_id = posts.id
        )`.mapWith(Boolean),
        isHidden: sql`posts.status = 'hidden'`.mapWith(Boolean),
    },
};
type ProjectedPost = SelectResultFields<typeof postProjection>;

export function serializePost({ fields, author, createdAt }: ProjectedPost): Post {
    return { ...fields, author: serializeAuthor(author), createdAt: formatTimestamp(createdAt) };
}

export function serializePostPage(rows: ProjectedPost[], pageSize: number): PostPage {
    const page = createPage(rows, pageSize, (row) => ({ sortValue: row.createdAt, id: row.rowId }));
    return { posts: page.rows.map(serializePost), nextPageToken: page.nextPageToken };
}
