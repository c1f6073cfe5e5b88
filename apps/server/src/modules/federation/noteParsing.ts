import { Document, Image, Link, type Note, PUBLIC_COLLECTION } from '@fedify/vocab';
import {
    MAX_ALT_TEXT_LENGTH,
    MAX_CAPTION_LENGTH,
    type Post,
    postSchema,
    remotePostInfoSchema,
} from '@shortroll/contracts/posts';
import { z } from 'zod';
import { convertHtmlToText, truncateText } from './html.ts';

export const remotePostSchema = postSchema
    .pick({ caption: true, altText: true, visibility: true })
    .extend({
        imageUrl: z.string(),
        remoteInfo: remotePostInfoSchema,
    });
type RemotePost = z.infer<typeof remotePostSchema>;

/** Rejects other schemes, because the app opens such a URL and the server downloads from it. */
export function getHttpUrl(value: URL | Link | null | undefined): string | null {
    const url = value instanceof Link ? value.href : value;
    return url && ['https:', 'http:'].includes(url.protocol) ? url.href : null;
}

/** Returns null for a direct Note. */
export function getNoteVisibility(
    note: Note,
    followersUrl: string | null,
): Post['visibility'] | null {
    const audience = [...note.toIds, ...note.ccIds].map((uri) => uri.href);
    if (audience.includes(PUBLIC_COLLECTION.href)) {
        return 'public';
    }
    return followersUrl !== null && audience.includes(followersUrl) ? 'followers' : null;
}

function isImageAttachment(attachment: unknown): attachment is Document {
    return (
        attachment instanceof Image ||
        (attachment instanceof Document && attachment.mediaType?.startsWith('image/') === true)
    );
}

/** Returns null unless `note` has an image and is addressed to the public or to followers. */
export async function parseRemotePost(
    note: Note,
    followersUrl: string | null,
): Promise<RemotePost | null> {
    const attachments = await Array.fromAsync(note.getAttachments({ suppressError: true }));
    const [image, ...extraImages] = attachments.filter(isImageAttachment);
    const imageUrl = getHttpUrl(image?.url);
    const visibility = getNoteVisibility(note, followersUrl);
    const originalUrl = getHttpUrl(note.url) ?? getHttpUrl(note.id);
    if (!image || !imageUrl || !visibility || !originalUrl) {
        return null;
    }
    const altText = image.summary?.toString() || image.name?.toString() || '';
    const contentWarning = convertHtmlToText(note.summary, MAX_CAPTION_LENGTH);
    return {
        imageUrl,
        visibility,
        caption: convertHtmlToText(note.content, MAX_CAPTION_LENGTH),
        altText: truncateText(altText, MAX_ALT_TEXT_LENGTH) || null,
        remoteInfo: {
            originalUrl,
            extraImageCount: extraImages.length,
            isSensitive: note.sensitive === true || contentWarning !== '',
            contentWarning,
        },
    };
}
