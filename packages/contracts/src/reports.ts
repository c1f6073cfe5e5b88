import { z } from 'zod';
import { createTextSchema, idSchema, nextPageTokenSchema, timestampSchema } from './common.ts';
import { postSchema } from './posts.ts';

export const MAX_REPORT_REASON_LENGTH = 500;

export const reportRequestSchema = z.object({
    reason: createTextSchema(MAX_REPORT_REASON_LENGTH).min(1),
});

export const reportActionSchema = z.enum(['hide-post', 'suspend-user', 'dismiss']);
export type ReportAction = z.infer<typeof reportActionSchema>;

const reportSchema = z.object({
    id: idSchema,
    post: postSchema,
    reason: z.string(),
    createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportPageSchema = z.object({
    reports: z.array(reportSchema),
    nextPageToken: nextPageTokenSchema,
});
export type ReportPage = z.infer<typeof reportPageSchema>;
