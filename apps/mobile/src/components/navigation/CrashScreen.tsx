import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { sendCrashReport } from '@/api/crashReports';
import { useTheme } from '@/hooks/useTheme';
import { StatusView } from '../ui/StatusView';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
    const { tw } = useTheme();
    useEffect(() => void sendCrashReport(error), [error]);

    return (
        <View style={tw`flex-1 bg-background`}>
            <StatusView
                icon="bandage-outline"
                title="Something went wrong"
                message="Your unsent posts and messages are safe."
                action={{ label: 'Try again', onPress: retry }}
            />
        </View>
    );
}
