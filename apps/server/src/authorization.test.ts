import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, it } from 'vitest';
import { setActorStatus } from './modules/users/actorStatus.ts';
import { uploadTestAudio } from './testing/audio.ts';
import { uploadTestImage } from './testing/media.ts';
import { sendTestMessage } from './testing/messages.ts';
import { publishTestPost } from './testing/posts.ts';
import { createTestApp } from './testing/testApp.ts';
import { createClient, createTestUser, followUser } from './testing/users.ts';

const PUBLIC_ROUTES = [
    'GET /health',
    'GET /openapi.json',
    'GET /realtime',
    'GET /auth/providers',
    'POST /auth/signup',
    'POST /auth/login',
    'POST /auth/platform',
    'POST /auth/password-reset',
    'POST /crash-reports',
    // Authorized by HTTP signatures or unguessable URLs.
    'GET /.well-known/*',
    'GET /nodeinfo/2.1',
    'GET /actors/*',
    'GET /actors/{id}/outbox',
    'GET /actors/{id}/notes/{id}',
    'POST /inbox',
    'POST /actors/{id}/inbox',
    'GET /federation/media/{token}/{fileName}',
    'GET /federation/avatars/{id}/{fileName}',
];

const ROLES = [
    'noSession',
    'stranger',
    'pending',
    'follower',
    'removed',
    'blocked',
    'suspended',
    'moderator',
    'owner',
];

// The resources belong to a private account, the owner. The columns are the statuses for ROLES.
// A "*" marks each response that may reveal the owner's post.
const EXPECTED_STATUSES = `
    GET    /me                                  401 200 200 200  200 200 200 200 200
    PATCH  /me                                  401 200 200 200  200 200 403 200 200
    DELETE /me                                  401 400 400 400  400 400 400 400 204
    GET    /me/export                           401 200 200 200  200 200 200 200 200*
    GET    /me/followers                        401 200 200 200  200 200 403 200 200
    GET    /me/following                        401 200 200 200  200 200 403 200 200
    GET    /me/blocks                           401 200 200 200  200 200 403 200 200
    DELETE /me/followers/{follower}             401 204 204 204  204 204 403 204 204
    POST   /auth/logout                         401 204 204 204  204 204 204 204 204
    GET    /users?query=owner                   401 200 200 200  200 200 403 200 200
    GET    /users/{owner}                       401 200 200 200  200 404 403 200 200
    GET    /users/{owner}/posts                 401 200 200 200* 200 404 403 200 200*
    PUT    /users/{owner}/follow                401 200 200 200  200 404 403 200 400
    DELETE /users/{owner}/follow                401 204 204 204  204 204 403 204 204
    PUT    /users/{owner}/block                 401 204 204 204  204 204 403 204 400
    DELETE /users/{owner}/block                 401 204 204 204  204 204 403 204 204
    GET    /follow-requests                     401 200 200 200  200 200 403 200 200
    POST   /follow-requests/{pending}/accept    401 404 404 404  404 404 403 404 204
    POST   /follow-requests/{pending}/decline   401 204 204 204  204 204 403 204 204
    POST   /media                               401 400 400 400  400 400 403 400 400
    GET    /media/{avatar}                      401 200 200 200  200 200 403 200 200
    GET    /media/{image}                       401 404 404 200  404 404 403 404 200
    GET    /media/{image}?size=thumbnail        401 404 404 200  404 404 403 404 200
    GET    /media/{audio}                       401 404 404 200  404 404 403 404 200
    GET    /media/{reportedImage}               401 404 404 200  404 404 403 200 200
    GET    /media/{unattachedImage}             401 404 404 404  404 404 403 404 200
    POST   /posts                               401 404 404 404  404 404 403 404 201
    GET    /posts/{post}                        401 404 404 200* 404 404 403 404 200*
    PATCH  /posts/{post}                        401 404 404 403  404 404 403 404 200*
    DELETE /posts/{post}                        401 404 404 403  404 404 403 404 204
    PUT    /posts/{post}/like                   401 404 404 204  404 404 403 404 204
    DELETE /posts/{post}/like                   401 404 404 204  404 404 403 404 204
    GET    /posts/{post}/comments               401 404 404 200  404 404 403 404 200
    POST   /posts/{post}/comments               401 404 404 201  404 404 403 404 201
    DELETE /comments/{comment}                  401 404 404 403  404 404 403 404 204
    POST   /posts/{post}/reports                401 404 404 204  404 404 403 404 204
    GET    /reports                             401 403 403 403  403 403 403 200 403
    POST   /reports/{report}/{action}           401 403 403 403  403 403 403 204 403
    GET    /feed                                401 200 200 200* 200 200 403 200 200
    POST   /feed/seen                           401 200 200 200  200 200 403 200 200
    POST   /feed/seen-all                       401 200 200 200  200 200 403 200 200
    POST   /feed/status                         401 200 200 200  200 200 403 200 200
    GET    /notifications                       401 200 200 200  200 200 403 200 200
    GET    /notifications/unread-count          401 200 200 200  200 200 403 200 200
    POST   /notifications/read                  401 204 204 204  204 204 403 204 204
    POST   /conversations                       401 200 200 200  200 403 403 200 403
    GET    /conversations                       401 200 200 200  200 200 403 200 200
    GET    /conversations/unread-count          401 200 200 200  200 200 403 200 200
    GET    /conversations/{thread}              401 404 404 200  404 404 403 404 200
    GET    /conversations/{thread}/messages     401 404 404 200  404 404 403 404 200`;

const ROWS = EXPECTED_STATUSES.trim()
    .split('\n')
    .map((line) => line.trim().split(/ +/))
    .map(([method, url, ...statuses]) => ({ method, url, statuses }));

async function createCallers(app) {
    const owner = createTestUser(app, { handle: 'owner', isPrivate: true });
    const [stranger, pending, follower, removed, blocked, suspended] = Array.from(
        { length: 6 },
        () => createTestUser(app),
    );
    await pending.put(`/users/${owner.id}/follow`);
    await Promise.all(
        [follower, removed, blocked, suspended].map((user) => followUser(user, owner)),
    );
    const moderator = createTestUser(app, { role: 'moderator' });
    return {
        noSession: createClient(app),
        stranger,
        pending,
        follower,
        removed,
        blocked,
        suspended,
        moderator,
        owner,
    };
}

async function createResources({ owner, follower, pending, moderator }) {
    const post = await publishTestPost(owner, { voiceNoteKey: await uploadTestAudio(owner) });
    const reportedPost = await publishTestPost(owner);
    await follower.post(`/posts/${reportedPost.id}/reports`, { reason: 'Spam' });
    return {
        owner: owner.id,
        follower: follower.id,
        pending: pending.id,
        post: post.id,
        image: post.imageKey,
        audio: post.voiceNoteKey,
        reportedImage: reportedPost.imageKey,
        unattachedImage: await uploadTestImage(owner),
        avatar: (await owner.patch('/me', { avatarKey: await uploadTestImage(owner) })).json()
            .avatarKey,
        comment: (await owner.post(`/posts/${post.id}/comments`, { text: 'Text' })).json().id,
        report: (await moderator.get('/reports')).json().reports[0].id,
        action: 'hide-post',
        thread: (await sendTestMessage(owner, follower)).conversationId,
    };
}

async function revokeAccess({ owner, removed, blocked, suspended }) {
    await owner.delete(`/me/followers/${removed.id}`);
    await owner.put(`/users/${blocked.id}/block`);
    setActorStatus(owner.app.context, suspended.actor, 'suspended');
}

function createBodies(resources) {
    return {
        'PATCH /me': { bio: 'Text' },
        'DELETE /me': { handle: 'owner' },
        'POST /posts': { clientId: 'client-id', imageKey: resources.unattachedImage },
        'PATCH /posts/{post}': { caption: 'Text' },
        'POST /posts/{post}/comments': { text: 'Text' },
        'POST /posts/{post}/reports': { reason: 'Text' },
        'POST /feed/seen': { postIds: [resources.post] },
        'POST /feed/seen-all': { throughCreatedAt: '2030-01-01T00:00:00Z' },
        'POST /feed/status': { postIds: [resources.post], nextPageToken: null },
        'POST /notifications/read': { throughId: resources.post },
        'POST /conversations': { userId: resources.owner },
    };
}

async function listRegisteredRoutes() {
    const routes = [];
    function recordRoutes({ fastify }) {
        fastify.addHook('onRoute', ({ method, url }) => {
            routes.push(`${method} ${url}`);
        });
    }
    subscribe('fastify.initialization', recordRoutes);
    await createTestApp();
    unsubscribe('fastify.initialization', recordRoutes);
    // Fastify derives each HEAD route from a GET route.
    return routes.filter((route) => !route.startsWith('HEAD'));
}

it.each(ROWS)('$method $url answers each role as listed', async ({ method, url, statuses }) => {
    const callers = await createCallers(await createTestApp());
    const resources = await createResources(callers);
    await revokeAccess(callers);
    const resourceUrl = url.replace(/{(\w+)}/g, (_match, name) => resources[name]);
    const body = createBodies(resources)[`${method} ${url}`];

    const results = [];
    for (const role of ROLES) {
        const response = await callers[role][method.toLowerCase()](resourceUrl, body);
        const isPostRevealed = response.statusCode < 400 && response.body.includes(resources.image);
        results.push(`${role} ${response.statusCode}${isPostRevealed ? '*' : ''}`);
    }

    expect(results).toEqual(ROLES.map((role, index) => `${role} ${statuses[index]}`));
});

it('has every route either in the table or on the public list', async () => {
    const normalizeRoute = (route) => route.replace(/{\w+}|:\w+/g, '{}').replace(/\?.*/, '');
    const coveredRoutes = [...PUBLIC_ROUTES, ...ROWS.map(({ method, url }) => `${method} ${url}`)];

    const routes = await listRegisteredRoutes();

    expect(new Set(routes.map(normalizeRoute))).toEqual(new Set(coveredRoutes.map(normalizeRoute)));
});
