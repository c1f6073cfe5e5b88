import type { FeedCursor, FeedSummary } from '@shortroll/contracts/feed';
import type { Post, PostPage } from '@shortroll/contracts/posts';
import { FINAL_KEY_PREFIX } from './finalItem';

const MAX_CACHED_PAGES = 10;

type PostRow = { type: 'post'; key: string; post: Post; hasUnseenLabel: boolean };
type RemovedRow = { type: 'removed'; key: string; height: number };

/** The key of a row is its post's id. */
export type FeedRow = PostRow | RemovedRow;
type ListPage = { rows: FeedRow[]; nextPageToken: string | null };

/** The loaded pages, and the summary that came with the first. */
export type FeedList = { pages: ListPage[]; summary: FeedSummary | null };

export function getRows(list: FeedList): FeedRow[] {
    return list.pages.flatMap((page) => page.rows);
}

export function getPosts(list: FeedList): Post[] {
    return getRows(list).flatMap((row) => (row.type === 'post' ? [row.post] : []));
}

export function getNextPageToken(list: FeedList): string | null {
    return list.pages.at(-1)?.nextPageToken ?? null;
}

/** UTC timestamps and UUIDv7 ids both sort chronologically as strings. */
function isOlderThanCursor(post: Post, cursor: FeedCursor): boolean {
    return post.createdAt === cursor.lastSeenPostAt
        ? post.id < cursor.lastSeenPostId
        : post.createdAt < cursor.lastSeenPostAt;
}

/** Omits `seenPostIds`, which the server may not have confirmed yet. */
export function appendPage(list: FeedList, page: PostPage, seenPostIds: string[]): FeedList {
    const cursor = list.summary?.cursor;
    const rows = page.posts
        .filter((post) => !seenPostIds.includes(post.id))
        .map((post): PostRow => ({
            type: 'post',
            key: post.id,
            post,
            hasUnseenLabel: cursor ? isOlderThanCursor(post, cursor) : false,
        }));
    return { ...list, pages: [...list.pages, { rows, nextPageToken: page.nextPageToken }] };
}

/** `replaceRow` returns the row that takes the given row's position, or null to drop it. */
function replaceRows(list: FeedList, replaceRow: (row: FeedRow) => FeedRow | null): FeedList {
    const pages = list.pages.map((page) => ({
        ...page,
        rows: page.rows.map(replaceRow).filter((row) => row !== null),
    }));
    return { ...list, pages };
}

export function updateListedPost(list: FeedList, postId: string, fields: Partial<Post>): FeedList {
    return replaceRows(list, (row) =>
        row.type === 'post' && row.key === postId
            ? { ...row, post: { ...row.post, ...fields } }
            : row,
    );
}

export function clearUnseenLabels(list: FeedList, postIds: string[]): FeedList {
    return replaceRows(list, (row) =>
        row.type === 'post' && postIds.includes(row.key) ? { ...row, hasUnseenLabel: false } : row,
    );
}

/** Index of the last visible row: `rows.length` for the final item, -1 if nothing is visible. */
export function getLastVisibleIndex(rows: FeedRow[], visibleKeys: string[]): number {
    return visibleKeys.some((key) => key.startsWith(FINAL_KEY_PREFIX))
        ? rows.length
        : rows.findLastIndex((row) => visibleKeys.includes(row.key));
}

/**
 * Drops each removed post that is below the viewport. Any other becomes a placeholder of the same
 * height, so the post on screen keeps its position.
 */
export function removePosts(
    list: FeedList,
    removedPostIds: string[],
    { visibleKeys, cardHeights }: { visibleKeys: string[]; cardHeights: Record<string, number> },
): FeedList {
    const rows = getRows(list);
    const lastVisibleIndex = getLastVisibleIndex(rows, visibleKeys);
    // Without a visible row the viewport's position is unknown, so no row counts as below it.
    const rowsBelowViewport = lastVisibleIndex === -1 ? [] : rows.slice(lastVisibleIndex + 1);
    const summary = list.summary && {
        ...list.summary,
        recentlySeenPosts: list.summary.recentlySeenPosts.filter(
            (post) => !removedPostIds.includes(post.id),
        ),
    };
    return replaceRows({ ...list, summary }, (row) => {
        if (!removedPostIds.includes(row.key)) {
            return row;
        }
        const height = cardHeights[row.key];
        return height === undefined || rowsBelowViewport.includes(row)
            ? null
            : { type: 'removed', key: row.key, height };
    });
}

/** The part of the list that is persisted for offline reading. */
export function selectCachedList(list: FeedList): FeedList {
    const pages = list.pages.slice(0, MAX_CACHED_PAGES);
    return replaceRows({ ...list, pages }, (row) => (row.type === 'post' ? row : null));
}
