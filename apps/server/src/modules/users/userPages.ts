import type { UserPage } from '@shortroll/contracts/users';
import { and, count, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../../db/database.ts';
import { actors } from '../../db/schema/actors.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { authorColumn } from './authorColumn.ts';

/** The rows of `table` that match `condition`, each of which names an actor in `actorColumn`. */
export type ActorRelation = {
    table: SQLiteTable;
    actorColumn: SQLiteColumn;
    condition: SQL | undefined;
};

export function listUsers(
    db: Database,
    { table, actorColumn, condition }: ActorRelation,
    pageToken: string | undefined,
): UserPage {
    const rows = db
        .select({ id: actors.id, user: authorColumn })
        .from(table)
        .crossJoin(actors)
        .where(
            and(
                condition,
                eq(actors.id, actorColumn),
                lt(actorColumn, decodePageToken(pageToken).id),
            ),
        )
        .orderBy(desc(actorColumn))
        .limit(LIST_PAGE_SIZE + 1)
        .all();
    const page = createIdPage(rows);
    return { users: page.rows.map((row) => row.user), nextPageToken: page.nextPageToken };
}

export function countUsers(db: Database, { table, actorColumn, condition }: ActorRelation): number {
    const row = db
        .select({ userCount: count() })
        .from(table)
        .crossJoin(actors)
        .where(and(condition, eq(actors.id, actorColumn)))
        .get();
    return row?.userCount ?? 0;
}
