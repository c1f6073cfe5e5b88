import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getActor } from '../modules/users/actors.ts';
import { uploadTestAudio } from './audio.ts';
import { uploadTestImage } from './media.ts';
import { sendTestMessage } from './messages.ts';
import { publishTestPost } from './posts.ts';
import { createClient, createDevice, createTestUser, followUser } from './users.ts';

/** A member with a row in nearly every table. All of the member's text contains "canary". */
export async function createActiveMember(app) {
    const credentials = { email: 'canary@example.com', password: 'correct horse' };
    const { user } = (await createClient(app).post('/auth/signup', credentials)).json();
    const member = createDevice({ app, actor: getActor(app.context.db, user.id) });
    await member.patch('/me', {
        handle: 'canary',
        displayName: 'canary name',
        bio: 'canary bio',
        avatarKey: await uploadTestImage(member),
    });

    const friend = createTestUser(app);
    await followUser(member, friend);
    await followUser(friend, member);
    await member.put(`/users/${createTestUser(app).id}/block`);

    const post = await publishTestPost(member, {
        caption: 'canary caption',
        voiceNoteKey: await uploadTestAudio(member),
        details: { cameraModel: 'canary camera' },
    });
    const friendPost = await publishTestPost(friend);
    for (const { id } of [post, friendPost]) {
        await member.put(`/posts/${id}/like`);
        await friend.put(`/posts/${id}/like`);
        await member.post(`/posts/${id}/comments`, { text: 'canary comment' });
        await friend.post(`/posts/${id}/comments`, { text: 'Reply' });
    }
    await member.post(`/posts/${friendPost.id}/reports`, { reason: 'canary reason' });
    await sendTestMessage(member, friend, { body: 'canary message' });
    await sendTestMessage(member, friend, {
        kind: 'voice',
        mediaKey: await uploadTestAudio(member),
    });
    await sendTestMessage(friend, member, {
        kind: 'photo',
        mediaKey: await uploadTestImage(friend),
    });
    return { member, friend, post, friendPost };
}

/** Returns the names of the files below `directory` whose bytes contain `text`. */
export function findFilesContaining(directory, text) {
    return readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter(
            (entry) =>
                entry.isFile() &&
                readFileSync(path.join(entry.parentPath, entry.name)).includes(text),
        )
        .map((entry) => entry.name);
}
