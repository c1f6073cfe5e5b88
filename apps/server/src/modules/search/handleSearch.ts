import type { Author } from '@shortroll/contracts/users';
import { and, between } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { isActorVisible } from '../../db/visibility.ts';
import { authorColumn } from '../users/authorColumn.ts';

const MAX_SEARCH_RESULTS = 20;
const MAX_CODE_POINT = '\u{10FFFF}';

export function searchByHandlePrefix(db: Database, viewerId: number, prefix: string): Author[] {
    // A range uses the handle index and, unlike LIKE, gives "%" and "_" no special meaning.
    const hasPrefix = between(actors.handle, prefix, prefix + MAX_CODE_POINT);
    return db
        .select({ user: authorColumn })
        .from(actors)
        .where(and(hasPrefix, isActorVisible(viewerId)))
        .orderBy(actors.handle)
        .limit(MAX_SEARCH_RESULTS)
        .all()
        .map((row) => row.user);
}
