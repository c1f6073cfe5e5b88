import { z } from 'zod';
import { createTextSchema, idSchema, nextPageTokenSchema, timestampSchema } from './common.ts';
import { authorSchema } from './users.ts';

export const MAX_COMMENT_LENGTH = 500;

const commentTextSchema = createTextSchema(MAX_COMMENT_LENGTH).min(1);
export const commentRequestSchema = z.object({ text: commentTextSchema });

export const commentSchema = z.object({
    id: idSchema,
    author: authorSchema,
    text: z.string(),
    createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = z.object({
    comments: z.array(commentSchema),
    nextPageToken: nextPageTokenSchema,
});
export type CommentPage = z.infer<typeof commentPageSchema>;
