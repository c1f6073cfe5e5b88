import { type SQL, sql } from 'drizzle-orm';

// Constants in these conditions are SQL literals: bound constants slow the feed query down.

type ViewerId = number | SQL;

/** SQL condition on `actors`: the viewer may see this account. */
export function isActorVisible(viewerId: ViewerId): SQL {
    return sql`(
        actors.status = 'active'
        AND actors.handle IS NOT NULL
        AND (
            actors.is_remote = 0
            OR (SELECT viewer.federation_enabled FROM actors viewer WHERE viewer.id = ${viewerId})
        )
        AND NOT EXISTS (
            SELECT 1 FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = actors.id
        )
        AND NOT EXISTS (
            SELECT 1 FROM blocks WHERE blocker_id = actors.id AND blocked_id = ${viewerId}
        )
    )`;
}

function isAuthorFollowed(viewerId: ViewerId): SQL {
    return sql`EXISTS (
        SELECT 1 FROM follows
        WHERE follower_id = ${viewerId} AND followee_id = posts.author_id AND state = 'accepted'
    )`;
}

function isPostAvailable(viewerId: ViewerId): SQL {
    return sql`(posts.status = 'published' AND ${isActorVisible(viewerId)})`;
}

/** SQL condition on `posts` joined with its author in `actors`: the viewer may see this post. */
export function isPostVisible(viewerId: ViewerId): SQL {
    const isOwnPost = sql`(posts.author_id = ${viewerId} AND posts.status <> 'deleted')`;
    const isPublicPost = sql`(posts.visibility = 'public' AND actors.is_private = 0)`;
    return sql`(
        ${isOwnPost}
        OR (${isPostAvailable(viewerId)} AND (${isPublicPost} OR ${isAuthorFollowed(viewerId)}))
    )`;
}

/** Like `isPostVisible`, restricted to authors that the viewer follows. */
export function isPostVisibleInFeed(viewerId: ViewerId): SQL {
    return sql`(${isPostAvailable(viewerId)} AND ${isAuthorFollowed(viewerId)})`;
}
