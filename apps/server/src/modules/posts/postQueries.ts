import type { Post } from '@shortroll/contracts/posts';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { posts } from '../../db/schema/posts.ts';
import { cacheStatement, createLiteralLimit, createParameter } from '../../db/statements.ts';
import { isPostVisible } from '../../db/visibility.ts';
import { requireFound } from '../../http/ApiError.ts';
import {
    decodePageToken,
    isAfterPageKey,
    LIST_PAGE_SIZE,
    pageKeyParameters,
} from '../../http/pagination.ts';
import {
    postColumn,
    postPageColumns,
    serializePostPage,
    viewerIdParameter,
} from './postProjection.ts';

const isVisibleWithAuthor = and(eq(actors.id, posts.authorId), isPostVisible(viewerIdParameter));

const getPostStatement = cacheStatement((db) =>
    db
        .select({ post: postColumn })
        .from(posts)
        .innerJoin(actors, isVisibleWithAuthor)
        .where(eq(posts.publicId, createParameter('publicId')))
        .prepare(),
);

const getAuthorPostsStatement = cacheStatement((db) =>
    db
        .select(postPageColumns)
        .from(posts)
        .innerJoin(actors, isVisibleWithAuthor)
        .where(
            and(
                eq(posts.authorId, createParameter('authorId')),
                isAfterPageKey(posts.createdAt, posts.id, pageKeyParameters),
            ),
        )
        .orderBy(desc(posts.createdAt), desc(posts.id))
        .limit(createLiteralLimit(LIST_PAGE_SIZE + 1))
        .prepare(),
);

export function getPost(db: Database, viewerId: number, publicId: string): Post {
    const row = getPostStatement(db).get({ viewerId, publicId });
    return requireFound(row, `post ${publicId}`).post;
}

/** Returns a serialized `PostPage`. */
export function getAuthorPostsJson(
    db: Database,
    viewerId: number,
    authorId: number,
    pageToken: string | undefined,
): string {
    const pageKey = decodePageToken(pageToken);
    const rows = getAuthorPostsStatement(db).all({ viewerId, authorId, ...pageKey });
    return serializePostPage(rows, LIST_PAGE_SIZE);
}
