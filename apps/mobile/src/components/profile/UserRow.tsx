import type { Author } from '@shortroll/contracts/users';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type UserRowProps = PropsWithChildren<{
    user: Author;
    /** Defaults to the handle. */
    subtitle?: string;
    avatarSize?: number;
    /** Defaults to opening the profile. */
    onPress?: () => void;
}>;

/** An avatar and a name. The children are the row's trailing controls. */
export function UserRow({
    user,
    subtitle,
    avatarSize = 44,
    onPress,
    children,
}: UserRowProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row items-center gap-2 px-4 py-1.5`}>
            <Touchable
                onPress={onPress ?? (() => router.push(`/users/${user.id}`))}
                style={tw`flex-1 flex-row items-center gap-3`}>
                <Avatar avatarKey={user.avatarKey} size={avatarSize} />
                <View style={tw`flex-1`}>
                    <Typography variant="bodyBold" numberOfLines={1}>
                        {user.displayName}
                    </Typography>
                    <Typography variant="caption" color="secondaryText" numberOfLines={1}>
                        {subtitle ?? `@${user.handle}`}
                    </Typography>
                </View>
            </Touchable>
            {children}
        </View>
    );
}
