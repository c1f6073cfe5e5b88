import type { Post, PostPage } from '@shortroll/contracts/posts';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { posts } from '../../db/schema/posts.ts';
import { createParameter } from '../../db/statements.ts';
import { areRemoteReactionsVisible } from '../../db/visibility.ts';
import { createPage } from '../../http/pagination.ts';
import { authorColumn, convertToJsonBoolean } from '../users/authorColumn.ts';

export const viewerIdParameter = createParameter('viewerId');

const isLiked = sql`EXISTS (
    SELECT 1 FROM likes WHERE likes.actor_id = ${viewerIdParameter} AND likes.post_id = posts.id
)`;

function countVisibleReactions(localCount: SQLWrapper, remoteCount: SQLWrapper): SQL {
    const isRemoteCounted = sql`${remoteCount} > 0 AND ${areRemoteReactionsVisible(viewerIdParameter)}`;
    return sql`${localCount} + iif(${isRemoteCounted}, ${remoteCount}, 0)`;
}

// One JSON column costs about half the CPU of 23 columns mapped by the driver and by Drizzle.
const postColumn = sql`json_object(
    'id', posts.public_id,
    'author', ${authorColumn},
    'createdAt', strftime('%FT%R:%fZ', posts.created_at / 1000.0, 'unixepoch'),
    'caption', posts.caption,
    'altText', posts.alt_text,
    'imageKey', posts.image_key,
    'width', posts.width,
    'height', posts.height,
    'thumbhash', posts.thumbhash,
    'filterId', posts.filter_id,
    'filterIntensity', posts.filter_intensity,
    'originVerified', ${convertToJsonBoolean(sql`posts.origin_verified`)},
    'ambientAudioKey', posts.ambient_audio_key,
    'voiceNoteKey', posts.voice_note_key,
    'visibility', posts.visibility,
    'remoteInfo', json(posts.remote_info),
    'likeCount', ${countVisibleReactions(posts.localLikeCount, posts.remoteLikeCount)},
    'commentCount', ${countVisibleReactions(posts.localCommentCount, posts.remoteCommentCount)},
    'isLiked', ${convertToJsonBoolean(isLiked)},
    'isHidden', ${convertToJsonBoolean(sql`posts.status = 'hidden'`)}
)`.mapWith((json: string): Post => JSON.parse(json));

/** Select from `posts` joined with its author in `actors`, and bind `viewerId`. */
export const postProjection = { post: postColumn, rowId: posts.id, createdAt: posts.createdAt };
type ProjectedPost = { post: Post; rowId: number; createdAt: number };

export const postPreviewColumns = {
    id: posts.publicId,
    imageKey: posts.imageKey,
    thumbhash: posts.thumbhash,
};

export function createPostPage(rows: ProjectedPost[], pageSize: number): PostPage {
    const page = createPage(rows, pageSize, (row) => ({ sortValue: row.createdAt, id: row.rowId }));
    return { posts: page.rows.map((row) => row.post), nextPageToken: page.nextPageToken };
}
