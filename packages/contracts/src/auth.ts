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

export const passwordResetSchema = z.object({
    code: z
        .string()
        .toUpperCase()
        .overwrite((code) => code.replace(/[^A-Z0-9]/g, ''))
        .min(1)
        .max(100),
    password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const identityProviderSchema = z.enum(['apple', 'google']);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const providerListSchema = z.object({ providers: z.array(identityProviderSchema) });
export type ProviderList = z.infer<typeof providerListSchema>;

export const platformLoginSchema = z.object({
    provider: identityProviderSchema,
    identityToken: z.string().max(10_000),
    /** The token's `nonce` claim is the hex SHA-256 of this value, so a leaked token is unusable. */
    nonce: z.string().min(1).max(200),
});
export type PlatformLogin = z.infer<typeof platformLoginSchema>;

export const sessionSchema = z.object({
    token: z.string(),
    sessionId: idSchema,
    user: currentUserSchema,
});
export type Session = z.infer<typeof sessionSchema>;
