import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import {
    MAX_IMAGE_BYTES,
    mediaKeySchema,
    mediaQuerySchema,
    uploadResponseSchema,
} from '@shortroll/contracts/media';
import { z } from 'zod';
import type { App } from '../../http/App.ts';
import { deleteMediaFilesJob } from './attachments.ts';
import { getVisibleMedia } from './mediaAccess.ts';
import { expireUpload, expireUploadJob, storeUpload } from './uploads.ts';

const filePartSchema = z.instanceof(Buffer, { error: 'must be a file part' });
const uploadFormSchema = z.object({
    file: filePartSchema,
    originalFile: filePartSchema.optional(),
    receipt: z.string().optional(),
});

export async function registerMediaModule(app: App): Promise<void> {
    const { context } = app;
    const { db, jobQueue, mediaStorage } = context;

    await app.register(multipart, {
        attachFieldsToBody: 'keyValues',
        limits: { fileSize: MAX_IMAGE_BYTES, files: 2, fields: 1, fieldSize: 1024 },
    });
    await app.register(fastifyStatic, {
        root: mediaStorage.rootDirectory,
        serve: false,
        cacheControl: false,
        contentType: false,
    });
    jobQueue.registerHandler(deleteMediaFilesJob, ({ key }) => mediaStorage.deleteFiles(key));
    jobQueue.registerHandler(expireUploadJob, ({ key }) => expireUpload(context, key));

    app.post(
        '/media',
        {
            config: { access: 'active', rateLimit: { max: 60, timeWindow: '1 minute' } },
            schema: {
                consumes: ['multipart/form-data'],
                body: uploadFormSchema,
                response: { 201: uploadResponseSchema },
            },
        },
        async ({ viewer, body: { file, ...originProof } }, reply) =>
            reply.code(201).send(await storeUpload(context, viewer.id, file, originProof)),
    );

    app.get(
        '/media/:key',
        {
            config: { access: 'session' },
            schema: { params: z.object({ key: mediaKeySchema }), querystring: mediaQuerySchema },
        },
        ({ viewer, params, query }, reply) => {
            const file = getVisibleMedia(db, viewer, params.key);
            const size = file.kind === 'image' && query.size ? query.size : 'full';
            return reply
                .type(file.contentType)
                .header('cache-control', 'private, max-age=31536000, immutable')
                .header('vary', 'Authorization')
                .sendFile(mediaStorage.getRelativePath(file.key, size));
        },
    );
}
