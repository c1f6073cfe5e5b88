import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@shortroll/contracts/auth';

export const EMAIL_FIELD_PROPS = {
    label: 'Email',
    invalidText: 'Enter an email address, like name@example.com.',
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
    label: 'Password',
    invalidText: 'Enter your password.',
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    secureTextEntry: true,
    returnKeyType: 'go',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
    ...CURRENT_PASSWORD_FIELD_PROPS,
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
    invalidText: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    autoComplete: 'new-password',
} as const;
