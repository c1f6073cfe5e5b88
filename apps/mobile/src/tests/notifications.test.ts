import { screen } from '@testing-library/react-native';
import { createAuthor, createId, createPost } from '@/testing/factories';
import { runAndSettle, TestApp } from '@/testing/TestApp';

let app, post;
beforeEach(async () => {
    app = new TestApp();
    post = createPost({ caption: 'The liked post' });
    app.server.routes[`GET /posts/${post.id}`] = () => post;
    await app.launch();

    app.server.routes['GET /notifications/unread-count'] = () => ({ unreadCount: 1 });
    const notification = {
        id: createId(),
        kind: 'like',
        actor: createAuthor('theo'),
        post,
        commentText: null,
        isRead: false,
        createdAt: post.createdAt,
    };
    await app.receiveFrame({ type: 'notification.new', notification });
});

it("updates the bell's count", () => {
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

it('opens the post when its local notification is pressed', async () => {
    const { showNotification, subscribeToPresses } = app.services.localNotifications;
    const [{ href }] = showNotification.mock.lastCall;
    const [handlePress] = subscribeToPresses.mock.lastCall;

    await runAndSettle(() => handlePress(href));

    expect(screen.getByText('The liked post')).toBeOnTheScreen();
});
