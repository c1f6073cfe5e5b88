import { beforeEach, expect, it } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import { uploadTestAudio } from '../../testing/audio.ts';
import { listMediaFiles, uploadTestImage } from '../../testing/media.ts';
import { publishTestPost, sendPublishRequest } from '../../testing/posts.ts';
import { advanceTime, countRows, createTestApp } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

let app, user;
beforeEach(async () => {
    app = await createTestApp();
    user = createTestUser(app);
});

it('deletes an upload that stays unattached for 7 days', async () => {
    await uploadTestImage(user);

    await advanceTime(app, 7 * DAY_MS);

    expect(countRows(app, 'media')).toBe(0);
    expect(listMediaFiles(app)).toEqual([]);
});

it('keeps an attached upload', async () => {
    const { voiceNoteKey } = await publishTestPost(user, {
        voiceNoteKey: await uploadTestAudio(user),
    });

    await advanceTime(app, 7 * DAY_MS);

    expect((await user.get(`/media/${voiceNoteKey}`)).statusCode).toBe(200);
});

it('publishes nothing if an audio field has an image key', async () => {
    const response = await sendPublishRequest(user, { voiceNoteKey: await uploadTestImage(user) });

    expect(response.statusCode).toBe(400);
    expect(countRows(app, 'posts')).toBe(0);
});
