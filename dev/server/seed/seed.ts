import { runAdminCommand } from '@shortroll/server/admin/commands';
import { MINUTE_MS } from '@shortroll/server/clock';
import type { Config } from '@shortroll/server/config';
import { markPostsSeen } from '@shortroll/server/modules/feed/seenState';
import { buildDevApp } from '../devApp.ts';
import { seedMembers } from './members.ts';
import { seedMessages } from './messages.ts';
import { seedPost } from './posts.ts';

const POST_COUNT = 42;
const SEEN_POST_COUNT = 14;
const POST_INTERVAL_MS = 127 * MINUTE_MS;
const NEWEST_POST_AGE_MS = 12 * MINUTE_MS;

/** Fills an empty data directory through the real services, with a clock that starts in the past. */
export async function seedDataDirectory(config: Config): Promise<void> {
    let currentTime = Date.now() - NEWEST_POST_AGE_MS - POST_COUNT * POST_INTERVAL_MS;
    await using app = await buildDevApp(config, { now: () => currentTime });
    const { context } = app;

    const members = await seedMembers(context);
    await runAdminCommand(context, ['grant-moderator', members.mainMember.handle ?? '']);
    for (let postIndex = 0; postIndex < POST_COUNT; postIndex++) {
        currentTime += POST_INTERVAL_MS;
        const post = await seedPost(context, members, postIndex);
        if (postIndex < SEEN_POST_COUNT) {
            markPostsSeen(context.db, members.mainMember.id, [post.publicId]);
        }
    }
    await seedMessages(context, members);
    await context.jobQueue.waitUntilIdle();
}
