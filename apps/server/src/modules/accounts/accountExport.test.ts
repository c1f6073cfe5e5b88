import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { passwordCredentials } from '../../db/schema/auth.ts';
import { createActiveMember, findFilesContaining } from '../../testing/accountData.ts';
import { createTemporaryDirectory, createTestApp } from '../../testing/testApp.ts';

let app, member, post, outputDirectory;
beforeEach(async () => {
    app = await createTestApp();
    const fixture = await createActiveMember(app);
    ({ member, post } = fixture);
    const friendCredentials = {
        actorId: fixture.friend.actor.id,
        email: 'friend@example.com',
        passwordHash: '',
    };
    app.context.db.insert(passwordCredentials).values(friendCredentials).run();

    const archivePath = path.join(createTemporaryDirectory(), 'export.zip');
    writeFileSync(archivePath, (await member.get('/me/export')).rawPayload);
    outputDirectory = createTemporaryDirectory();
    execFileSync('unzip', ['-q', archivePath, '-d', outputDirectory]);
});

const readEntry = (name) => readFileSync(path.join(outputDirectory, name));

it.each([
    ['profile.json', { handle: 'canary', email: 'canary@example.com' }],
    ['posts.json', [{ caption: 'canary caption', createdAt: '2027-03-01T10:00:00.000Z' }]],
    ['details.json', [{ cameraModel: 'canary camera' }]],
    ['comments.json', [{ text: 'canary comment' }, { text: 'canary comment' }]],
    ['likes.json', [{ postId: expect.any(String) }, { postId: expect.any(String) }]],
    ['following.json', [{ state: 'accepted' }]],
    ['followers.json', [{ state: 'accepted' }]],
    ['blocks.json', [{ handle: expect.any(String) }]],
    [
        'messages.json',
        [
            { body: 'canary message', direction: 'sent' },
            { kind: 'voice' },
            { kind: 'photo', direction: 'received' },
        ],
    ],
])('contains %s', (name, expectedContent) => {
    expect(JSON.parse(readEntry(name))).toMatchObject(expectedContent);
});

it("contains a post's photo unchanged", async () => {
    expect(readEntry(`media/${post.imageKey}.jpg`)).toEqual(
        (await member.get(`/media/${post.imageKey}`)).rawPayload,
    );
});

it('contains the avatar, the media of the post and the media of both messages', () => {
    expect(readdirSync(path.join(outputDirectory, 'media'))).toHaveLength(5);
});

it("contains no password hash, token or other member's email", () => {
    const secrets = ['$argon2', member.token, 'friend@example.com'];

    expect(secrets.flatMap((text) => findFilesContaining(outputDirectory, text))).toEqual([]);
});
