import { hash } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createImage, listMediaFiles, uploadFile } from '../../testing/media.ts';
import { publishTestPost } from '../../testing/posts.ts';
import { createTestApp, waitForJobs } from '../../testing/testApp.ts';
import { createDevice, createTestUser } from '../../testing/users.ts';

const cameraJpeg = await createImage({ background: 'green' }).jpeg().toBuffer();

let app, user;
beforeEach(async () => {
    app = await createTestApp();
    user = createTestUser(app);
});

async function uploadCapture({ originalFile = cameraJpeg, ...receiptFields } = {}) {
    const receipt = JSON.stringify({
        imageHash: hash('sha256', originalFile),
        capturedAt: '2027-03-01T09:00:00Z',
        sessionId: user.sessionId,
        ...receiptFields,
    });
    const renderedJpeg = await createImage().jpeg().toBuffer();
    return (await uploadFile(user, renderedJpeg, { originalFile, receipt })).json().key;
}

async function publishCapture(fields?) {
    return publishTestPost(user, { imageKey: await uploadCapture(fields) });
}

it('sets the badge for a valid receipt', async () => {
    expect((await publishCapture()).originVerified).toBe(true);
});

it('accepts the receipt of a session that has ended', async () => {
    const earlierDevice = createDevice(user);
    await earlierDevice.post('/auth/logout');

    expect((await publishCapture({ sessionId: earlierDevice.sessionId })).originVerified).toBe(
        true,
    );
});

it('sets the badge although an unattached upload has the same hash', async () => {
    await uploadCapture();

    expect((await publishCapture()).originVerified).toBe(true);
});

it.each([
    ['a hash of other bytes', () => ({ imageHash: hash('sha256', 'other') })],
    ["another member's session", () => ({ sessionId: createTestUser(app).sessionId })],
    ['an original that is not an image', () => ({ originalFile: Buffer.from('text') })],
    ['a malformed receipt', () => ({ capturedAt: 'yesterday' })],
])('publishes without the badge for %s', async (_description, createFields) => {
    expect((await publishCapture(createFields())).originVerified).toBe(false);
});

it('sets no badge for the original of an earlier, deleted post', async () => {
    await user.delete(`/posts/${(await publishCapture()).id}`);
    await waitForJobs(app);

    expect((await publishCapture()).originVerified).toBe(false);
});

it('does not store the original', async () => {
    const key = await uploadCapture();

    expect(listMediaFiles(app).sort()).toEqual([`${key}.full`, `${key}.thumbnail`]);
});
