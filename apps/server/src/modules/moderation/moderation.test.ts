import { UNAUTHORIZED_CLOSE_CODE } from '@shortroll/contracts/realtime';
import { beforeEach, describe, expect, it } from 'vitest';
import { runAdminCommand } from '../../admin/commands.ts';
import { getFeedPostIds } from '../../testing/feed.ts';
import { publishTestPost } from '../../testing/posts.ts';
import { connectSocket } from '../../testing/sockets.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createFollowFixture, createTestUser } from '../../testing/users.ts';

let app, viewer, author, moderator, post;
beforeEach(async () => {
    app = await createTestApp();
    ({ viewer, author } = await createFollowFixture(app, { isPrivate: true }));
    moderator = createTestUser(app);
    await runAdminCommand(app.context, ['grant-moderator', `@${moderator.handle}`]);
    post = await publishTestPost(author);
    await viewer.post(`/posts/${post.id}/reports`, { reason: 'Spam' });
});

const listReports = async () => (await moderator.get('/reports')).json().reports;

async function resolveReport(action) {
    const [report] = await listReports();
    await moderator.post(`/reports/${report.id}/${action}`);
}

it('lists a repeated report of a private post once', async () => {
    await viewer.post(`/posts/${post.id}/reports`, { reason: 'Spam' });

    expect(await listReports()).toMatchObject([{ reason: 'Spam', post }]);
});

it.each([
    ['hide-post', 0],
    ['suspend-user', 0],
    ['dismiss', 1],
])('closes the report on %s and leaves %i post(s) in the feed', async (action, expectedCount) => {
    await resolveReport(action);

    expect(await listReports()).toEqual([]);
    expect(await getFeedPostIds(viewer)).toHaveLength(expectedCount);
});

it("ends the moderator's access to the image with the report", async () => {
    await resolveReport('dismiss');

    expect((await moderator.get(`/media/${post.imageKey}`)).statusCode).toBe(404);
});

it("closes a suspended member's socket", async () => {
    const socket = await connectSocket(author);

    await resolveReport('suspend-user');

    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});

describe('npm run admin', () => {
    it('revokes the moderator role', async () => {
        await runAdminCommand(app.context, ['revoke-moderator', moderator.handle]);

        expect((await moderator.get('/reports')).statusCode).toBe(403);
    });

    it("returns an unsuspended member's posts to the feed", async () => {
        await resolveReport('suspend-user');

        await runAdminCommand(app.context, ['unsuspend', author.handle]);

        expect(await getFeedPostIds(viewer)).toEqual([post.id]);
    });

    it('unhides the post that list-hidden prints', async () => {
        await resolveReport('hide-post');
        const output = await runAdminCommand(app.context, ['list-hidden', author.handle]);

        await runAdminCommand(app.context, ['unhide', output.split(' ')[0]]);

        expect(await getFeedPostIds(viewer)).toEqual([post.id]);
    });

    it('names an unknown handle', async () => {
        await expect(runAdminCommand(app.context, ['unsuspend', 'absent'])).rejects.toThrow(
            'handle absent',
        );
    });
});
