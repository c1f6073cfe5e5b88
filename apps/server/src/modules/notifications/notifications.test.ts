import { beforeEach, expect, it } from 'vitest';
import { publishTestPost } from '../../testing/posts.ts';
import { connectSocket } from '../../testing/sockets.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

let owner, visitor, post;
beforeEach(async () => {
    const app = await createTestApp();
    owner = createTestUser(app);
    visitor = createTestUser(app);
    post = await publishTestPost(owner);
});

const listNotifications = async () => (await owner.get('/notifications')).json().notifications;
const getUnreadCount = async () =>
    (await owner.get('/notifications/unread-count')).json().unreadCount;

it('pushes notification.new for a comment', async () => {
    const socket = await connectSocket(owner);

    await visitor.post(`/posts/${post.id}/comments`, { text: 'Hello' });

    const { notification } = await socket.waitForFrame('notification.new');
    expect(notification).toMatchObject({
        kind: 'comment',
        actor: { id: visitor.id },
        post: { id: post.id },
        commentText: 'Hello',
        isRead: false,
    });
});

it('notifies once when a post is liked, unliked and liked again', async () => {
    const socket = await connectSocket(owner);

    for (const method of ['put', 'put', 'delete', 'put']) {
        await visitor[method](`/posts/${post.id}/like`);
    }

    expect(await socket.listFrames()).toHaveLength(1);
    expect(await listNotifications()).toMatchObject([{ kind: 'like' }]);
});

it('does not notify a member of their own like', async () => {
    await owner.put(`/posts/${post.id}/like`);

    expect(await listNotifications()).toEqual([]);
});

it.each([
    ['pending', () => {}, ['request']],
    ['accepted', () => owner.post(`/follow-requests/${visitor.id}/accept`), ['follow']],
    ['cancelled', () => visitor.delete(`/users/${owner.id}/follow`), []],
])('reflects a follow request that is %s', async (_state, answerRequest, expectedKinds) => {
    await owner.patch('/me', { isPrivate: true });
    await visitor.put(`/users/${owner.id}/follow`);

    await answerRequest();

    expect((await listNotifications()).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('hides the notifications from a blocked member', async () => {
    await visitor.put(`/posts/${post.id}/like`);

    await owner.put(`/users/${visitor.id}/block`);

    expect(await listNotifications()).toEqual([]);
    expect(await getUnreadCount()).toBe(0);
});

it('leaves a notification newer than throughId unread', async () => {
    await visitor.put(`/posts/${post.id}/like`);
    const [{ id: throughId }] = await listNotifications();
    await visitor.put(`/users/${owner.id}/follow`);

    await owner.post('/notifications/read', { throughId });

    expect(await getUnreadCount()).toBe(1);
});
