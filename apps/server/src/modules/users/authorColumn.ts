import type { Author } from '@shortroll/contracts/users';
import { type SQL, sql } from 'drizzle-orm';

/** Converts SQLite's 0 or 1 to a JSON boolean inside `json_object`. */
export function convertToJsonBoolean(condition: SQL): SQL {
    return sql`json(iif(${condition}, 'true', 'false'))`;
}

/** The `Author` of the current row of `actors`. */
export const authorColumn = sql`json_object(
    'id', actors.public_id,
    'handle', actors.handle,
    'displayName', iif(actors.display_name = '', actors.handle, actors.display_name),
    'avatarKey', actors.avatar_key,
    'isRemote', ${convertToJsonBoolean(sql`actors.is_remote`)}
)`.mapWith((json: string): Author => JSON.parse(json));
