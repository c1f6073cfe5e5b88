import { zodResolver } from '@hookform/resolvers/zod';
import { type PasswordReset, passwordResetSchema } from '@shortroll/contracts/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { resetPassword } from '@/api/auth';
import { NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/fieldProps';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { startSession } from '@/sync/session';

export default function ForgotPasswordScreen(): ReactNode {
    const { control, handleSubmit, setFocus } = useForm({
        resolver: zodResolver(passwordResetSchema),
        defaultValues: { code: '', password: '' },
    });
    const reset = useMutation({
        mutationFn: (values: PasswordReset) => resetPassword(values).then(startSession),
    });
    const submitForm = handleSubmit((values) => reset.mutate(values));

    return (
        <ScrollScreen>
            <Typography color="secondaryText">
                Ask the person who runs your Shortroll for a reset code. It works once, within an
                hour, and signs you out on your other devices.
            </Typography>
            <TextField
                control={control}
                name="code"
                label="Reset code"
                invalidText="Enter the code you were given."
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            <TextField
                {...NEW_PASSWORD_FIELD_PROPS}
                control={control}
                name="password"
                label="New password"
                onSubmitEditing={() => submitForm()}
            />
            <FormError error={reset.error} />
            <Button label="Set password" isLoading={reset.isPending} onPress={submitForm} />
        </ScrollScreen>
    );
}
