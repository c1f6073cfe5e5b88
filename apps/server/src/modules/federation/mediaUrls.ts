import { hash } from 'node:crypto';
import type { Actor } from '../../db/schema/actors.ts';

// Other servers do not sign media downloads, so these URLs are unguessable instead.

export const POST_MEDIA_COLUMNS = {
    'photo.jpg': 'imageKey',
    sound: 'ambientAudioKey',
    'voice-note': 'voiceNoteKey',
} as const;

export function getPostMediaUrl(
    origin: string,
    mediaToken: string,
    fileName: keyof typeof POST_MEDIA_COLUMNS,
): URL {
    return new URL(`/federation/media/${mediaToken}/${fileName}`, origin);
}

export function getAvatarFileName(avatarKey: string): string {
    return `${hash('sha256', avatarKey)}.jpg`;
}

export function getAvatarUrl(origin: string, { publicId, avatarKey }: Actor): URL | null {
    return avatarKey === null
        ? null
        : new URL(`/federation/avatars/${publicId}/${getAvatarFileName(avatarKey)}`, origin);
}
