import { MAX_AUDIO_BYTES } from '@shortroll/contracts/media';
import { beforeEach, expect, it } from 'vitest';
import { createAudio } from '../../testing/audio.ts';
import { listMediaFiles, uploadFile } from '../../testing/media.ts';
import { createTestApp } from '../../testing/testApp.ts';
import { createTestUser } from '../../testing/users.ts';

let app, user;
beforeEach(async () => {
    app = await createTestApp();
    user = createTestUser(app);
});

it.each([
    ['mp4', 'audio/mp4'],
    ['fragmentedMp4', 'audio/mp4'],
    ['adts', 'audio/aac'],
])('serves a 30.3 s AAC clip in %s unchanged as %s', async (container, expectedContentType) => {
    const bytes = await createAudio({ container, durationSeconds: 30.3 });

    const { key } = (await uploadFile(user, bytes)).json();

    const response = await user.get(`/media/${key}`);
    expect(response.headers['content-type']).toBe(expectedContentType);
    expect(response.rawPayload).toEqual(bytes);
});

it.each([
    ['31 s of AAC', 413, () => createAudio({ durationSeconds: 31 })],
    ['AAC over 2 MB', 413, async () => Buffer.concat([await createAudio()], MAX_AUDIO_BYTES + 1)],
    ['MP3', 415, () => createAudio({ codec: 'mp3', container: 'mp3' })],
    ['MP3 in MP4', 415, () => createAudio({ codec: 'mp3' })],
    ['PCM in WAV', 415, () => createAudio({ codec: 'pcm-s16', container: 'wav' })],
    ['PCM in MP4', 415, () => createAudio({ codec: 'pcm-s16' })],
    ['truncated AAC', 415, async () => (await createAudio()).subarray(0, -100)],
])('answers %s with %i and stores no file', async (_description, expectedStatus, createBytes) => {
    const response = await uploadFile(user, await createBytes());

    expect(response.statusCode).toBe(expectedStatus);
    expect(listMediaFiles(app)).toEqual([]);
});
