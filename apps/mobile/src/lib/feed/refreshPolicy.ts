import { type FeedRow, getLastVisibleIndex } from './feedList';

const BACKGROUND_REFRESH_THRESHOLD_MS = 15 * 60_000;
const NEXT_PAGE_THRESHOLD_ROWS = 10;

/** A refresh discards the reading position, so it waits until no listed post is unseen. */
export function shouldRefreshOnForeground(
    backgroundDurationMs: number,
    unseenListedCount: number,
): boolean {
    return backgroundDurationMs >= BACKGROUND_REFRESH_THRESHOLD_MS && unseenListedCount === 0;
}

export function isNearListEnd(rows: FeedRow[], visibleKeys: string[]): boolean {
    return rows.length - getLastVisibleIndex(rows, visibleKeys) <= NEXT_PAGE_THRESHOLD_ROWS;
}
