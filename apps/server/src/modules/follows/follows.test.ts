import { beforeEach, describe, expect, it } from 'vitest';
import { countRows, createTestApp } from '../../testing/testApp.ts';
import { createTestUser, followUser, getIds } from '../../testing/users.ts';

let app, viewer, owner;
beforeEach(async () => {
    app = await createTestApp();
    viewer = createTestUser(app);
    owner = createTestUser(app, { isPrivate: true });
});

const requestFollow = () => viewer.put(`/users/${owner.id}/follow`);
const getFollowState = async () => (await viewer.get(`/users/${owner.id}`)).json().followState;

describe('follows', () => {
    it('accepts a follow of a public account immediately', async () => {
        expect((await owner.put(`/users/${viewer.id}/follow`)).json()).toEqual({
            state: 'accepted',
        });
    });

    it('starts a follow of a private account as pending', async () => {
        expect((await requestFollow()).json()).toEqual({ state: 'pending' });
    });

    it('keeps an accepted follow when the request is repeated', async () => {
        await followUser(viewer, owner);

        expect((await requestFollow()).json()).toEqual({ state: 'accepted' });
    });

    it('refuses a follow of the own account', async () => {
        expect((await viewer.put(`/users/${viewer.id}/follow`)).statusCode).toBe(400);
    });
});

describe('follow requests', () => {
    it('pages through every pending request once', async () => {
        const requesters = Array.from({ length: 35 }, () => createTestUser(app));
        await Promise.all(requesters.map((user) => user.put(`/users/${owner.id}/follow`)));

        const firstPage = (await owner.get('/follow-requests')).json();
        const lastPage = (
            await owner.get(`/follow-requests?pageToken=${firstPage.nextPageToken}`)
        ).json();

        expect(getIds([...firstPage.users, ...lastPage.users])).toEqual(
            getIds(requesters).reverse(),
        );
        expect(lastPage.nextPageToken).toBeNull();
    });

    it.each([
        ['accept', 'accepted'],
        ['decline', null],
    ])('sets the state after %s to %s', async (action, expectedState) => {
        await requestFollow();

        await owner.post(`/follow-requests/${viewer.id}/${action}`);

        expect(await getFollowState()).toBe(expectedState);
    });

    it('cannot accept a cancelled request', async () => {
        await requestFollow();
        await viewer.delete(`/users/${owner.id}/follow`);

        expect((await owner.post(`/follow-requests/${viewer.id}/accept`)).statusCode).toBe(404);
    });

    it('cannot be accepted by the requester', async () => {
        await requestFollow();

        await viewer.post(`/follow-requests/${owner.id}/accept`);

        expect(await getFollowState()).toBe('pending');
    });
});

describe('blocks', () => {
    it('removes the follows in both directions', async () => {
        await followUser(viewer, owner);
        await followUser(owner, viewer);

        await owner.put(`/users/${viewer.id}/block`);

        expect(countRows(app, 'follows')).toBe(0);
    });

    it('refuses a follow from the blocked member', async () => {
        await owner.put(`/users/${viewer.id}/block`);

        expect((await requestFollow()).statusCode).toBe(404);
    });

    it('restores no follow after unblocking', async () => {
        await followUser(viewer, owner);
        await owner.put(`/users/${viewer.id}/block`);

        await owner.delete(`/users/${viewer.id}/block`);

        expect(await getFollowState()).toBeNull();
    });
});
