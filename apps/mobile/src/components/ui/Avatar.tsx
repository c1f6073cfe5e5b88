import type { Author } from '@shortroll/contracts/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { MediaImage } from './MediaImage';

type AvatarProps = { avatarKey: Author['avatarKey']; size: number };

export function Avatar({ avatarKey, size }: AvatarProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View
            aria-hidden
            style={[
                tw`items-center justify-center overflow-hidden rounded-full bg-border`,
                { width: size, height: size },
            ]}>
            {avatarKey ? (
                <MediaImage mediaKey={avatarKey} size="thumbnail" style={tw`h-full w-full`} />
            ) : (
                <Icon name="person" size={size / 2} color="secondaryText" />
            )}
        </View>
    );
}
