import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { federatedPosts } from '../../db/schema/federation.ts';
import { media } from '../../db/schema/media.ts';
import { requireFound } from '../../http/ApiError.ts';
import type { App } from '../../http/App.ts';
import { findFederatingMember } from './localActors.ts';
import { getAvatarFileName, POST_MEDIA_COLUMNS } from './mediaUrls.ts';
import { findFederatedPost } from './noteLookup.ts';

const postMediaParamsSchema = z.object({
    token: z.string(),
    fileName: z.enum(['photo.jpg', 'sound', 'voice-note']),
});
const avatarParamsSchema = z.object({ identifier: z.string(), fileName: z.string() });

export function registerFederatedMediaRoutes(app: App): void {
    const { db, mediaStorage } = app.context;

    function sendMedia(reply: FastifyReply, key: string | null | undefined): FastifyReply {
        const file = requireFound(
            db
                .select()
                .from(media)
                .where(eq(media.key, key ?? ''))
                .get(),
            'media',
        );
        return reply
            .type(file.contentType)
            .header('cache-control', 'private, no-cache')
            .header('cross-origin-resource-policy', 'cross-origin')
            .sendFile(mediaStorage.getRelativePath(file.key, 'full'));
    }

    app.get(
        '/federation/media/:token/:fileName',
        { config: { access: 'public' }, schema: { hide: true, params: postMediaParamsSchema } },
        ({ params }, reply) => {
            const federatedPost = findFederatedPost(
                db,
                eq(federatedPosts.mediaToken, params.token),
            );
            return sendMedia(reply, federatedPost?.post[POST_MEDIA_COLUMNS[params.fileName]]);
        },
    );

    app.get(
        '/federation/avatars/:identifier/:fileName',
        { config: { access: 'public' }, schema: { hide: true, params: avatarParamsSchema } },
        ({ params }, reply) => {
            const avatarKey = findFederatingMember(db, params.identifier)?.avatarKey;
            const isCurrent = avatarKey && getAvatarFileName(avatarKey) === params.fileName;
            return sendMedia(reply, isCurrent ? avatarKey : null);
        },
    );
}
