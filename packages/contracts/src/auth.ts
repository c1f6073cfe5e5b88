import { z } from 'zod';
import { countCodePoints, idSchema } from './common.ts';
import { currentUserSchema } from './users.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

// Keyboards differ in whether they emit composed or decomposed accents.
const passwordSchema = z.string().normalize('NFKC');

const newPasswordSchema = passwordSchema.refine((password) => {
    const length = countCodePoints(password);
    return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}, `must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} code points`);

export const signupRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({
    email: emailSchema,
    password: passwordSchema.min(1).max(1024),
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({
    token: z.string(),
    sessionId: idSchema,
    user: currentUserSchema,
});
export type Session = z.infer<typeof sessionSchema>;
