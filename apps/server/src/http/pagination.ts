import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { createParameter } from '../db/statements.ts';
import { ApiError } from './ApiError.ts';

export const LIST_PAGE_SIZE = 30;

/** Keyset position of a row. It stays valid after the row is deleted. */
export type PageKey = { sortValue: number; id: number };

type Page<TRow> = { rows: TRow[]; nextPageToken: string | null };

/** Sorts after every row, so a descending list that starts here is complete. */
const MAX_PAGE_KEY: PageKey = { sortValue: Number.MAX_SAFE_INTEGER, id: Number.MAX_SAFE_INTEGER };

export function decodePageToken(pageToken: string | undefined): PageKey {
    if (pageToken === undefined) {
        return MAX_PAGE_KEY;
    }
    const match = /^(-?\d{1,15}):(\d{1,15})$/.exec(Buffer.from(pageToken, 'base64url').toString());
    if (!match) {
        throw new ApiError(400, 'INVALID_INPUT', 'pageToken is not a token issued by this server');
    }
    return { sortValue: Number(match[1]), id: Number(match[2]) };
}

function encodePageToken({ sortValue, id }: PageKey): string {
    return Buffer.from(`${sortValue}:${id}`).toString('base64url');
}

/** For a prepared statement; bind them by spreading the result of `decodePageToken`. */
export const pageKeyParameters = {
    sortValue: createParameter('sortValue'),
    id: createParameter('id'),
};

/** SQL condition: the row follows `pageKey` in a list sorted by both columns, descending. */
export function isAfterPageKey(
    sortColumn: SQLWrapper,
    idColumn: SQLWrapper,
    pageKey: Record<keyof PageKey, number | SQLWrapper>,
): SQL {
    return sql`(${sortColumn}, ${idColumn}) < (${pageKey.sortValue}, ${pageKey.id})`;
}

/** `rows` is the result of a query limited to `pageSize + 1`; the extra row signals a next page. */
export function createPage<TRow>(
    rows: TRow[],
    pageSize: number,
    getPageKey: (row: TRow) => PageKey,
): Page<TRow> {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return {
        rows: rows.slice(0, pageSize),
        nextPageToken: lastRow ? encodePageToken(getPageKey(lastRow)) : null,
    };
}

/** `createPage` for a list of LIST_PAGE_SIZE rows that is sorted by id alone. */
export function createIdPage<TRow extends { id: number }>(rows: TRow[]): Page<TRow> {
    return createPage(rows, LIST_PAGE_SIZE, (row) => ({ sortValue: 0, id: row.id }));
}
