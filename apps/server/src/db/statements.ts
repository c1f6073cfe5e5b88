import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Database } from './database.ts';

/** Returns a getter that calls `prepareStatement` once per database. */
export function cacheStatement<TStatement>(
    prepareStatement: (db: Database) => TStatement,
): (db: Database) => TStatement {
    const statements = new WeakMap<Database, TStatement>();
    return (db) => {
        const statement = statements.get(db) ?? prepareStatement(db);
        statements.set(db, statement);
        return statement;
    };
}

/**
 * A named parameter of a cached statement. When SQLite's planner inspects a bare parameter, as it
 * does in a join, it compiles the statement again on every execution. The unary plus prevents that.
 */
export function createParameter(name: string): SQL {
    return sql`+${sql.placeholder(name)}`;
}

/** A `limit()` argument that is an SQL literal, for the same reason. Drizzle renders any SQL there. */
export function createLiteralLimit(rowCount: number): Placeholder {
    return sql`${rowCount}`.inlineParams() as unknown as Placeholder;
}
