import type { Profile } from '@shortroll/contracts/users';
import { and, count, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { posts } from '../../db/schema/posts.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { requireFound } from '../../http/ApiError.ts';
import {
    getFolloweeRelation,
    getFollowerRelation,
    getFollowState,
} from '../follows/followQueries.ts';
import { authorColumn } from './authorColumn.ts';
import { countUsers } from './userPages.ts';

function countPublishedPosts(db: Database, authorId: number): number {
    const row = db
        .select({ postCount: count() })
        .from(posts)
        .where(and(eq(posts.authorId, authorId), eq(posts.status, 'published')))
        .get();
    return row?.postCount ?? 0;
}

export function getProfile(db: Database, viewerId: number, publicId: string): Profile {
    const row = db
        .select({ actor: actors, author: authorColumn })
        .from(actors)
        .where(and(eq(actors.publicId, publicId), isActorVisible(viewerId)))
        .get();
    const { actor, author } = requireFound(row, `user ${publicId}`);
    return {
        ...author,
        bio: actor.bio,
        isPrivate: actor.isPrivate,
        postCount: countPublishedPosts(db, actor.id),
        followerCount: countUsers(db, getFollowerRelation(actor.id)),
        followingCount: countUsers(db, getFolloweeRelation(actor.id)),
        followState: getFollowState(db, { followerId: viewerId, followeeId: actor.id }),
    };
}
