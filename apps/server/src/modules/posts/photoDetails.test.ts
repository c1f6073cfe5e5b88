import { beforeEach, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../clock.ts';
import { photoDetails } from '../../db/schema/photoDetails.ts';
import { publishTestPost } from '../../testing/posts.ts';
import { advanceTime, createTestApp, waitForJobs } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

const cameraFields = { cameraMake: 'Google', cameraModel: 'Pixel 9', exposure: '1/640 s' };
const location = {
    includeLocation: true,
    lat: 46.47681,
    lng: 11.77012,
    placeName: 'Canazei, Italy',
};

let app, user, lookup;
beforeEach(async () => {
    lookup = vi.fn().mockResolvedValue({ summary: 'Snow', temperatureC: 0 });
    app = await createTestApp({ weatherSource: { lookup } });
    user = createTestUser(app);
});

function publishWithDetails(fields = {}) {
    const details = {
        ...cameraFields,
        ...location,
        takenAt: '2026-07-07T13:48:00-04:00',
        ...fields,
    };
    return publishTestPost(user, { details });
}

async function getDetails(post) {
    await waitForJobs(app);
    return (await user.get(`/posts/${post.id}`)).json().details;
}

it('returns the details without coordinates or a UTC offset', async () => {
    expect(await getDetails(await publishWithDetails())).toEqual({
        ...cameraFields,
        takenAt: '2026-07-07T13:48:00',
        placeName: 'Canazei, Italy',
        weatherSummary: 'Snow',
        temperatureC: 0,
    });
});

it('returns null for every unknown field', async () => {
    const details = await getDetails(await publishTestPost(user));

    expect(Object.values(details)).toEqual(Array(7).fill(null));
});

it('stores no coordinates, place or weather without includeLocation', async () => {
    await publishWithDetails({ includeLocation: false });
    await waitForJobs(app);

    expect(app.context.db.select().from(photoDetails).get()).toMatchObject({
        lat: null,
        lng: null,
        placeName: null,
        weatherSummary: null,
    });
});

it.each([
    ['2026-07-07T13:48:00-04:00', '2026-07-07T17:48:00Z'],
    ['2026-07-07T13:48:00', '2026-07-07T11:48:00Z'],
])('looks up rounded coordinates in Italy for takenAt %s at %s', async (takenAt, expectedTime) => {
    await publishWithDetails({ takenAt });
    await waitForJobs(app);

    expect(lookup).toHaveBeenCalledExactlyOnceWith(46.48, 11.77, new Date(expectedTime));
});

it('publishes while the weather lookup is pending', async () => {
    const pendingLookup = Promise.withResolvers();
    lookup.mockReturnValue(pendingLookup.promise);

    const post = await publishWithDetails();
    pendingLookup.resolve(null);

    expect(post.author.id).toBe(user.id);
});

it.each([
    [MINUTE_MS, 'Snow'],
    [DAY_MS + 1, null],
])('has, %i ms after a failed lookup, the weather %s', async (durationMs, expectedSummary) => {
    lookup.mockRejectedValueOnce(new Error('connection refused'));
    const post = await publishWithDetails();

    await advanceTime(app, durationMs);

    expect((await getDetails(post)).weatherSummary).toBe(expectedSummary);
});
