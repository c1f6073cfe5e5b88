import { zodResolver } from '@hookform/resolvers/zod';
import {
    type Credentials,
    loginRequestSchema,
    signupRequestSchema,
} from '@shortroll/contracts/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { logIn, signUp } from '@/api/auth';
import { startSession } from '@/sync/session';
import { Button } from '../ui/Button';
import { FormError } from '../ui/FormError';
import { TextField } from '../ui/TextField';
import {
    CURRENT_PASSWORD_FIELD_PROPS,
    EMAIL_FIELD_PROPS,
    NEW_PASSWORD_FIELD_PROPS,
} from './fieldProps';

const MODES = {
    signIn: {
        schema: loginRequestSchema,
        createSession: logIn,
        passwordFieldProps: CURRENT_PASSWORD_FIELD_PROPS,
        submitLabel: 'Sign in',
    },
    signUp: {
        schema: signupRequestSchema,
        createSession: signUp,
        passwordFieldProps: NEW_PASSWORD_FIELD_PROPS,
        submitLabel: 'Create account',
    },
};

export function CredentialsForm({ mode }: { mode: keyof typeof MODES }): ReactNode {
    const { schema, createSession, passwordFieldProps, submitLabel } = MODES[mode];
    const { control, handleSubmit, setFocus } = useForm<Credentials>({
        resolver: zodResolver(schema),
        defaultValues: { email: '', password: '' },
    });
    const mutation = useMutation({
        mutationFn: (credentials: Credentials) => createSession(credentials).then(startSession),
    });
    const submitForm = handleSubmit((credentials) => mutation.mutate(credentials));

    return (
        <>
            <TextField
                {...EMAIL_FIELD_PROPS}
                control={control}
                name="email"
                onSubmitEditing={() => setFocus('password')}
            />
            <TextField
                {...passwordFieldProps}
                control={control}
                name="password"
                onSubmitEditing={() => submitForm()}
            />
            <FormError error={mutation.error} />
            <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitForm} />
        </>
    );
}
