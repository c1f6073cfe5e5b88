import type { Post } from '@shortroll/contracts/posts';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { posts } from '../../db/schema/posts.ts';
import { createParameter } from '../../db/statements.ts';
import { areRemoteReactionsVisible } from '../../db/visibility.ts';
import { createPage, type PageKey } from '../../http/pagination.ts';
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
const postJsonColumn = sql<string>`json_object(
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
)`;

// Select these from `posts` joined with its author in `actors`, and bind `viewerId`.
export const postColumn = sql`${postJsonColumn}`.mapWith((json: string): Post => JSON.parse(json));
export const postPageColumns = {
    postJson: postJsonColumn,
    id: posts.id,
    sortValue: posts.createdAt,
};

export const postPreviewColumns = {
    id: posts.publicId,
    imageKey: posts.imageKey,
    thumbhash: posts.thumbhash,
};

/** Returns a `PostPage` plus `otherFields` as JSON, without parsing the posts that SQLite serialized. */
export function serializePostPage(
    rows: (PageKey & { postJson: string })[],
    pageSize: number,
    otherFields: object = {},
): string {
    const page = createPage(rows, pageSize, (row) => row);
    const postsJson = page.rows.map((row) => row.postJson).join(',');
    const otherJson = JSON.stringify({ nextPageToken: page.nextPageToken, ...otherFields });
    return `{"posts":[${postsJson}],${otherJson.slice('{'.length)}`;
}
