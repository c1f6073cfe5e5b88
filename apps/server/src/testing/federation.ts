import { onTestFinished } from 'vitest';
import { startHttpsServer } from './httpsServer.ts';
import { getActorUri, RemoteServer } from './RemoteServer.ts';
import { createTestApp, waitForJobs } from './testApp.ts';
import { createTestUser } from './users.ts';

/** The real app behind loopback HTTPS. Assign `listener.app` after a restart. */
export async function startFederatedApp(environment = {}) {
    const listener = await startHttpsServer((request, response) =>
        listener.app.routing(request, response),
    );
    onTestFinished(listener.close);
    listener.app = await createTestApp({
        environment: {
            PUBLIC_URL: listener.origin,
            FEDERATION_ALLOW_PRIVATE_ADDRESSES: 'true',
            ...environment,
        },
    });
    return listener;
}

export async function startRemoteServer() {
    const remote = await RemoteServer.start();
    onTestFinished(remote.listener.close);
    return remote;
}

export async function searchAddress(user, address) {
    return (await user.get(`/users?query=${encodeURIComponent(address)}`)).json();
}

/** A member and a remote actor, alice, who follow each other. */
export async function createMutualFollowFixture() {
    const { app } = await startFederatedApp();
    const remote = await startRemoteServer();
    const member = createTestUser(app, { federationEnabled: true });
    const alice = remote.createActor('alice');
    const incomingFollow = {
        id: `${alice.id}#follow`,
        type: 'Follow',
        actor: alice.id,
        object: getActorUri(member),
    };
    await remote.sendActivity(app, alice, incomingFollow);

    const [{ id: aliceId }] = (await member.get('/me/followers')).json().users;
    await member.put(`/users/${aliceId}/follow`);
    await waitForJobs(app);
    const outgoingFollow = remote.listReceivedActivities().at(-1);
    await remote.sendActivity(app, alice, { type: 'Accept', object: outgoingFollow });
    return { app, remote, member, alice, aliceId, incomingFollow, outgoingFollow };
}

export function getNoteUri(user, post) {
    return `${getActorUri(user)}/notes/${post.id}`;
}
