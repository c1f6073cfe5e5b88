import { zodResolver } from '@hookform/resolvers/zod';
import {
    MAX_BIO_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    profileFieldsSchema,
} from '@shortroll/contracts/users';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { getErrorCode, getErrorText } from '@/api/errors';
import { useSession } from '@/contexts/SessionContext';
import { useProfileUpdate } from '@/hooks/useCurrentUser';
import { useFormDismissal } from '@/hooks/useFormDismissal';
import { Button } from '../ui/Button';
import { FormError } from '../ui/FormError';
import { RowGroup } from '../ui/RowGroup';
import { TextField } from '../ui/TextField';
import { AVATAR_UPLOAD_MUTATION_KEY, AvatarPicker } from './AvatarPicker';
import { PrivateAccountSwitch } from './PrivateAccountSwitch';

const formSchema = profileFieldsSchema.omit({ federationEnabled: true });

/** Profile setup also asks for the handle, which is set once, and for the privacy setting. */
export function ProfileForm({ mode }: { mode: 'setup' | 'edit' }): ReactNode {
    const isSetup = mode === 'setup';
    const { user } = useSession();
    const update = useProfileUpdate();
    const isUploadingAvatar = useIsMutating({ mutationKey: AVATAR_UPLOAD_MUTATION_KEY }) > 0;
    const { control, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { ...user, handle: user.handle ?? '' },
    });
    const { isDirty } = useFormState({ control });
    const isHandleTaken = getErrorCode(update.error) === 'HANDLE_TAKEN';

    // After Profile setup, the root layout opens the Feed.
    useFormDismissal({ isDirty: !isSetup && isDirty, isSaved: !isSetup && update.isSuccess });

    useEffect(() => {
        if (isHandleTaken) {
            setError(
                'handle',
                { type: 'server', message: getErrorText(update.error) },
                { shouldFocus: true },
            );
        }
    }, [isHandleTaken, setError, update.error]);

    const submitForm = handleSubmit((values) => {
        const { displayName, bio, avatarKey } = values;
        update.mutate(isSetup ? values : { displayName, bio, avatarKey });
    });

    return (
        <>
            <Controller
                control={control}
                name="avatarKey"
                render={({ field }) => (
                    <AvatarPicker avatarKey={field.value} onChange={field.onChange} />
                )}
            />
            {isSetup && (
                <TextField
                    control={control}
                    name="handle"
                    label="Handle"
                    hint="Friends find you by it. You can't change it later."
                    invalidText="Use 3 to 30 letters (a–z), numbers or underscores."
                    autoComplete="username-new"
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('displayName')}
                />
            )}
            <TextField
                control={control}
                name="displayName"
                label="Name"
                invalidText={`Names can be up to ${MAX_DISPLAY_NAME_LENGTH} characters.`}
                autoComplete="name"
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('bio')}
            />
            <TextField
                control={control}
                name="bio"
                label="Bio"
                placeholder="Optional"
                invalidText={`Bios can be up to ${MAX_BIO_LENGTH} characters.`}
                multiline
            />
            {isSetup && (
                <RowGroup>
                    <Controller
                        control={control}
                        name="isPrivate"
                        render={({ field }) => (
                            <PrivateAccountSwitch value={field.value} onChange={field.onChange} />
                        )}
                    />
                </RowGroup>
            )}
            {!isHandleTaken && <FormError error={update.error} />}
            <Button
                label={isSetup ? 'Continue' : 'Save'}
                isLoading={update.isPending}
                isDisabled={isUploadingAvatar}
                onPress={submitForm}
            />
        </>
    );
}
