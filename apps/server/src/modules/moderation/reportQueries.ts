import type { ReportPage } from '@shortroll/contracts/reports';
import { and, desc, eq, lt, ne, type SQL } from 'drizzle-orm';
import { formatTimestamp } from '../../clock.ts';
import type { Database } from '../../db/database.ts';
import { type Actor, actors } from '../../db/schema/actors.ts';
import { posts } from '../../db/schema/posts.ts';
import { reports } from '../../db/schema/reports.ts';
import { createIdPage, decodePageToken, LIST_PAGE_SIZE } from '../../http/pagination.ts';
import { postColumn } from '../posts/postProjection.ts';

const isReportedPost = and(
    eq(reports.state, 'open'),
    eq(posts.id, reports.postId),
    ne(posts.status, 'deleted'),
);
const isExistingAuthor = and(eq(actors.id, posts.authorId), ne(actors.status, 'deleting'));

export function findOpenReport(
    db: Database,
    condition: SQL,
): { id: number; postId: number; author: Actor } | undefined {
    return db
        .select({ id: reports.id, postId: reports.postId, author: actors })
        .from(reports)
        .innerJoin(posts, isReportedPost)
        .innerJoin(actors, isExistingAuthor)
        .where(condition)
        .get();
}

export function hasOpenReport(db: Database, postId: number): boolean {
    return findOpenReport(db, eq(reports.postId, postId)) !== undefined;
}

/** Includes each post whatever its visibility, so the viewer must be a moderator. */
export function listOpenReports(
    db: Database,
    viewerId: number,
    pageToken: string | undefined,
): ReportPage {
    const rows = db
        .select({ id: reports.id, report: reports, post: postColumn })
        .from(reports)
        .innerJoin(posts, isReportedPost)
        .innerJoin(actors, isExistingAuthor)
        .where(lt(reports.id, decodePageToken(pageToken).id))
        .orderBy(desc(reports.id))
        .limit(LIST_PAGE_SIZE + 1)
        .all({ viewerId });
    const page = createIdPage(rows);
    return {
        reports: page.rows.map(({ report, post }) => ({
            id: report.publicId,
            post,
            reason: report.reason,
            createdAt: formatTimestamp(report.createdAt),
        })),
        nextPageToken: page.nextPageToken,
    };
}
