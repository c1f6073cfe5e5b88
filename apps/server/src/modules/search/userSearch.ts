import {
    type Author,
    isFederatedAddress,
    type LookupFailure,
    type SearchResult,
} from '@shortroll/contracts/users';
import { and, between, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { authorColumn } from '../users/authorColumn.ts';

const MAX_SEARCH_RESULTS = 20;
const MAX_CODE_POINT = '\u{10FFFF}';

export type RemoteLookup = (address: string) => Promise<Actor | LookupFailure>;

function selectUsers(db: Database, viewerId: number, condition: SQL): Author[] {
    const rows = db
        .select({ user: authorColumn })
        .from(actors)
        .where(and(condition, isActorVisible(viewerId)))
        .orderBy(actors.handle)
        .limit(MAX_SEARCH_RESULTS)
        .all();
    return rows.map((row) => row.user);
}

/** `query` is a handle prefix, or a full address for `lookUpRemote`. */
export async function searchUsers(
    { db, config }: AppContext,
    viewer: Actor,
    query: string,
    lookUpRemote: RemoteLookup,
): Promise<SearchResult> {
    const [username = '', host] = query.split('@');
    if (host === new URL(config.PUBLIC_URL).host) {
        return { users: selectUsers(db, viewer.id, eq(actors.handle, username)) };
    }
    if (!isFederatedAddress(query)) {
        // A range uses the handle index and, unlike LIKE, gives "%" and "_" no special meaning.
        return {
            users: selectUsers(
                db,
                viewer.id,
                between(actors.handle, query, query + MAX_CODE_POINT),
            ),
        };
    }
    const result = viewer.federationEnabled ? await lookUpRemote(query) : 'federationOff';
    return typeof result === 'string'
        ? { users: [], lookupFailure: result }
        : { users: selectUsers(db, viewer.id, eq(actors.id, result.id)) };
}
