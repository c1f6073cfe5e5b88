import type { FollowState, UserPage } from '@shortroll/contracts/users';
import { and, count, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { follows } from '../../db/schema/follows.ts';
import { isActorVisible } from '../../db/visibility.ts';
import type { FollowPair } from '../../events.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { authorColumn } from '../users/authorColumn.ts';

const INCOMING = { ownerColumn: follows.followeeId, relatedColumn: follows.followerId };
const OUTGOING = { ownerColumn: follows.followerId, relatedColumn: follows.followeeId };
const RELATIONS = {
    followers: { ...INCOMING, state: 'accepted' },
    incomingRequests: { ...INCOMING, state: 'pending' },
    following: { ...OUTGOING, state: 'accepted' },
} as const;
type Relation = keyof typeof RELATIONS;

export function matchFollow({ followerId, followeeId }: FollowPair): SQL | undefined {
    return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

export function getFollowState(db: Database, pair: FollowPair): FollowState | null {
    const follow = db.select({ state: follows.state }).from(follows).where(matchFollow(pair)).get();
    return follow?.state ?? null;
}

/** SQL condition on `follows` and `actors`: the actor is in `relation` to `ownerId`. */
function isRelatedActor(ownerId: number, relation: Relation): SQL | undefined {
    const { ownerColumn, relatedColumn, state } = RELATIONS[relation];
    return and(
        eq(ownerColumn, ownerId),
        eq(follows.state, state),
        eq(actors.id, relatedColumn),
        isActorVisible(ownerId),
    );
}

export function countRelatedActors(db: Database, ownerId: number, relation: Relation): number {
    const row = db
        .select({ actorCount: count() })
        .from(follows)
        .innerJoin(actors, isRelatedActor(ownerId, relation))
        .get();
    return row?.actorCount ?? 0;
}

export function listRelatedActors(
    db: Database,
    ownerId: number,
    relation: Relation,
    pageToken: string | undefined,
): UserPage {
    const { relatedColumn } = RELATIONS[relation];
    const rows = db
        .select({ id: actors.id, user: authorColumn })
        .from(follows)
        .innerJoin(actors, isRelatedActor(ownerId, relation))
        .where(lt(relatedColumn, decodePageToken(pageToken).id))
        .orderBy(desc(relatedColumn))
        .limit(LIST_PAGE_SIZE + 1)
        .all();
    const page = createIdPage(rows);
    return { users: page.rows.map((row) => row.user), nextPageToken: page.nextPageToken };
}
