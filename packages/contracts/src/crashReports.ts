import { z } from 'zod';

export const MAX_STACK_FRAMES = 50;
export const MAX_STACK_FRAME_LENGTH = 300;

/** Has no error message and no member id, because either could identify a member or their content. */
export const crashReportSchema = z.strictObject({
    errorClass: z.string().regex(/^[\w$. ]{1,100}$/),
    stackFrames: z
        .array(z.string().startsWith('at ').max(MAX_STACK_FRAME_LENGTH))
        .max(MAX_STACK_FRAMES),
    appVersion: z.string().max(30),
    platform: z.string().max(10),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
