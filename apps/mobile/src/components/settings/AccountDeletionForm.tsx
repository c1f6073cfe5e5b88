import { normalizeHandle } from '@shortroll/contracts/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { deleteAccount } from '@/sync/session';
import { Button } from '../ui/Button';
import { FormError } from '../ui/FormError';
import { TextField } from '../ui/TextField';

export function AccountDeletionForm(): ReactNode {
    const services = useDeviceServices();
    const { user } = useSession();
    const { control, handleSubmit, setError } = useForm({ defaultValues: { handle: '' } });
    const deletion = useMutation({
        mutationFn: (handle: string) => deleteAccount(services, user.id, handle),
    });

    const submitForm = handleSubmit(({ handle }) => {
        if (normalizeHandle(handle) === user.handle) {
            deletion.mutate(handle);
        } else {
            setError('handle', { type: 'mismatch' });
        }
    });

    return (
        <>
            <TextField
                control={control}
                name="handle"
                label="Your handle"
                hint={`Type ${user.handle} to confirm.`}
                invalidText={`That isn't your handle. Type ${user.handle}.`}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
            />
            <FormError error={deletion.error} />
            <Button
                label="Delete my account"
                variant="destructive"
                isLoading={deletion.isPending}
                onPress={submitForm}
            />
        </>
    );
}
