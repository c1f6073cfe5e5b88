import type { ReportAction } from '@shortroll/contracts/reports';
import { and, eq } from 'drizzle-orm';
import { v7 as createUuidV7 } from 'uuid';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { reports } from '../../db/schema/reports.ts';
import { requireFound } from '../../http/ApiError.ts';
import { setPostHidden } from '../posts/postUpdates.ts';
import { setActorStatus } from '../users/actorStatus.ts';
import { findOpenReport } from './reportQueries.ts';

/** A member has at most one open report per post. */
export function createReport(
    { db, clock }: AppContext,
    report: { postId: number; reporterId: number; reason: string },
): void {
    db.insert(reports)
        .values({ ...report, publicId: createUuidV7(), createdAt: clock.now() })
        .onConflictDoNothing()
        .run();
}

/** Hiding or suspending closes every open report of the post; dismissing closes only this one. */
export function resolveReport(context: AppContext, publicId: string, action: ReportAction): void {
    const { db } = context;
    const report = requireFound(
        findOpenReport(db, eq(reports.publicId, publicId)),
        `report ${publicId}`,
    );
    if (action === 'dismiss') {
        db.update(reports).set({ state: 'dismissed' }).where(eq(reports.id, report.id)).run();
        return;
    }
    runInTransaction(db, () => {
        if (action === 'hide-post') {
            setPostHidden(context, report.postId, true);
        } else {
            setActorStatus(context, report.author, 'suspended');
        }
        db.update(reports)
            .set({ state: 'actioned' })
            .where(and(eq(reports.postId, report.postId), eq(reports.state, 'open')))
            .run();
    });
}
