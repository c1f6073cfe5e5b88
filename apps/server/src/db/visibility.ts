import { type SQL, sql } from 'drizzle-orm';

type ViewerId = number | SQL;

function isActorAvailable(viewerId: ViewerId): SQL {
    return sql`(
        actors.status = 'active'
        AND actors.handle IS NOT NULL
        AND (
            actors.is_remote = 0
            OR (SELECT viewer.federation_enabled FROM actors viewer WHERE viewer.id = ${viewerId})
        )
    )`;
}

/** SQL condition on `actors`: the viewer may see this account. */
export function isActorVisible(viewerId: ViewerId): SQL {
    return sql`(
        ${isActorAvailable(viewerId)}
        AND NOT EXISTS (
            SELECT 1 FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = actors.id
        )
        AND NOT EXISTS (
            SELECT 1 FROM blocks WHERE blocker_id = actors.id AND blocked_id = ${viewerId}
        )
    )`;
}

/** SQL condition on `posts` joined with its author in `actors`: neither is hidden from the viewer. */
export function isPostAvailable(viewerId: ViewerId): SQL {
    return sql`(posts.status = 'published' AND ${isActorAvailable(viewerId)})`;
}

/**
 * SQL condition on `posts` joined with its author in `actors`: the viewer may see this post as a
 * follower. An accepted follow implies that no block exists, because a block removes the follows
 * in both directions and `followActor` refuses new ones.
 */
export function isPostVisibleInFeed(viewerId: ViewerId): SQL {
    return sql`(
        ${isPostAvailable(viewerId)}
        AND EXISTS (
            SELECT 1 FROM follows
            WHERE follower_id = ${viewerId} AND followee_id = posts.author_id AND state = 'accepted'
        )
    )`;
}

/** Like `isPostVisibleInFeed`, and also true for own posts and for public accounts' public posts. */
export function isPostVisible(viewerId: ViewerId): SQL {
    return sql`(
        (posts.author_id = ${viewerId} AND posts.status <> 'deleted')
        OR ${isPostVisibleInFeed(viewerId)}
        OR (
            posts.status = 'published'
            AND posts.visibility = 'public'
            AND actors.is_private = 0
            AND ${isActorVisible(viewerId)}
        )
    )`;
}

/** SQL condition on `posts`: neither the viewer nor a local author has federation off. */
export function areRemoteReactionsVisible(viewerId: ViewerId): SQL {
    return sql`NOT EXISTS (
        SELECT 1 FROM actors member
        WHERE (member.id = ${viewerId} OR member.id = posts.author_id)
            AND member.is_remote = 0 AND member.federation_enabled = 0
    )`;
}
