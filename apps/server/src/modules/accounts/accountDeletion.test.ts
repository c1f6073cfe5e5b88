import { UNAUTHORIZED_CLOSE_CODE } from '@shortroll/contracts/realtime';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../clock.ts';
import { createActiveMember, findFilesContaining } from '../../testing/accountData.ts';
import { getFeedPostIds, getFeedSummary } from '../../testing/feed.ts';
import { listMediaFiles } from '../../testing/media.ts';
import { connectSocket } from '../../testing/sockets.ts';
import { advanceTime, createTestApp, restartTestApp, waitForJobs } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

let app, member, friend, friendPost;
beforeEach(async () => {
    app = await createTestApp();
    ({ member, friend, friendPost } = await createActiveMember(app));
});

const deleteAccount = (handle = ' @Canary ') => member.delete('/me', { handle });

function findMemberData() {
    return ['canary', member.id].flatMap((text) =>
        findFilesContaining(app.context.config.DATA_DIRECTORY, text),
    );
}

it('refuses a different handle', async () => {
    expect((await deleteAccount('other')).statusCode).toBe(400);
    expect((await member.get('/me')).statusCode).toBe(200);
});

describe('before the purge runs', () => {
    beforeEach(() => app.context.jobQueue.stop());

    it('ends the sessions and sockets', async () => {
        const socket = await connectSocket(member);

        await deleteAccount();

        expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
        expect((await member.get('/me')).statusCode).toBe(401);
    });

    it('removes the posts from feeds', async () => {
        await deleteAccount();

        expect(await getFeedPostIds(friend)).toEqual([]);
    });

    it.each([
        '/notifications',
        '/conversations',
        '/me/followers',
        '/users?query=c',
        '/posts/:id/comments',
    ])('hides the member from %s', async (urlPattern) => {
        const url = urlPattern.replace(':id', friendPost.id);
        expect((await friend.get(url)).body).toContain('canary');

        await deleteAccount();

        expect((await friend.get(url)).body).not.toContain('canary');
    });
});

describe('after the purge', () => {
    beforeEach(async () => {
        expect(findMemberData()).not.toEqual([]);
        await deleteAccount();
        await waitForJobs(app);
    });

    it("leaves the member's id and text in no file of the data directory", () => {
        expect(findMemberData()).toEqual([]);
    });

    it("leaves only the media of the other member's post", () => {
        const { imageKey } = friendPost;

        expect(listMediaFiles(app).sort()).toEqual([`${imageKey}.full`, `${imageKey}.thumbnail`]);
    });

    it("corrects the like and comment counts of the other member's post", async () => {
        expect((await friend.get(`/posts/${friendPost.id}`)).json()).toMatchObject({
            likeCount: 1,
            commentCount: 1,
        });
    });

    it("corrects the other member's following count", async () => {
        expect((await getFeedSummary(friend)).followingCount).toBe(0);
    });

    it('does not reissue the handle', async () => {
        const response = await createTestUser(app, { handle: null }).patch('/me', {
            handle: 'canary',
        });

        expect(response.json().code).toBe('HANDLE_TAKEN');
    });
});

it('leaves no copy of rows that shared many database pages with other rows', async () => {
    for (let index = 0; index < 1500; index++) {
        const [user, word] = index % 3 === 0 ? [friend, 'other '] : [member, 'canary '];
        await user.post(`/posts/${friendPost.id}/comments`, {
            text: word.repeat(1 + ((index * 7) % 60)),
        });
    }

    await deleteAccount();
    await waitForJobs(app);

    expect(findMemberData()).toEqual([]);
});

it('completes a purge that a restart interrupts', async () => {
    vi.spyOn(app.context.mediaStorage, 'deleteFiles').mockRejectedValue(
        new Error('process exited'),
    );
    await deleteAccount();
    await waitForJobs(app);
    expect(findMemberData()).not.toEqual([]);

    await advanceTime(await restartTestApp(app), MINUTE_MS);

    expect(findMemberData()).toEqual([]);
});
