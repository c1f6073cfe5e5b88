import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { uploadFile } from '@/api/media';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useTheme } from '@/hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';

const MAX_AVATAR_SIZE = { width: 800, height: 800 };

export const AVATAR_UPLOAD_MUTATION_KEY = ['avatarUpload'];

type AvatarPickerProps = { avatarKey: string | null; onChange: (avatarKey: string | null) => void };

export function AvatarPicker({ avatarKey, onChange }: AvatarPickerProps): ReactNode {
    const { tw } = useTheme();
    const { photoLibrary, files } = useDeviceServices();

    const upload = useMutation({
        mutationKey: AVATAR_UPLOAD_MUTATION_KEY,
        mutationFn: async () => {
            const uri = await photoLibrary.pickPhoto();
            if (uri !== null) {
                const jpeg = await photoLibrary.convertToJpeg(uri, MAX_AVATAR_SIZE);
                onChange((await uploadFile(files, jpeg.uri)).key);
            }
        },
        onError: useErrorDialog("Couldn't use that photo"),
    });

    return (
        <View style={tw`items-center`}>
            <Avatar avatarKey={avatarKey} size={92} />
            <View style={tw`flex-row flex-wrap justify-center`}>
                <Button
                    variant="plain"
                    label={avatarKey ? 'Change photo' : 'Add a photo'}
                    isLoading={upload.isPending}
                    onPress={upload.mutate}
                />
                {avatarKey && (
                    <Button variant="plain" label="Remove" onPress={() => onChange(null)} />
                )}
            </View>
        </View>
    );
}
