import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export type StatusViewProps = {
    icon: IconName;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void };
};

/** An empty, error or offline state, with at most one action. */
export function StatusView({ icon, title, message, action }: StatusViewProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`grow items-center justify-center gap-2 px-8 py-10`}>
            <View style={tw`mb-2 h-16 w-16 items-center justify-center rounded-full bg-surface`}>
                <Icon name={icon} size={30} color="accent" />
            </View>
            <Typography role="heading" variant="headline" style={tw`text-center`}>
                {title}
            </Typography>
            {message !== undefined && (
                <Typography color="secondaryText" style={tw`text-center`}>
                    {message}
                </Typography>
            )}
            {action && <Button {...action} style={tw`mt-3`} />}
        </View>
    );
}

export function LoadingView(): ReactNode {
    const { tw, colors } = useTheme();
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={tw`grow py-10`} />;
}
