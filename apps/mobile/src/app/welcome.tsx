import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PlatformSignInButtons } from '@/components/auth/PlatformSignInButtons';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';

export default function WelcomeScreen(): ReactNode {
    const { tw } = useTheme();
    return (
        <SafeAreaView edges={['top']} style={tw`flex-1`}>
            <ScrollScreen>
                <View style={tw`grow items-center justify-center gap-2 py-6`}>
                    <Image
                        source={require('../../assets/icon.png')}
                        style={tw`mb-3 h-24 w-24 rounded-3xl`}
                    />
                    <Typography role="heading" variant="serifTitle">
                        Shortroll
                    </Typography>
                    <Typography color="secondaryText" style={tw`text-center`}>
                        Your friends&apos; photos, in order. Then you&apos;re done.
                    </Typography>
                </View>
                <RowGroup>
                    <Row icon="people-outline" label="Only the people you follow" />
                    <Row icon="time-outline" label="Newest first, with no ads or ranking" />
                    <Row
                        icon="checkmark-circle-outline"
                        label="A feed that ends, with nothing missed"
                    />
                </RowGroup>
                <View style={tw`gap-2.5`}>
                    <Button label="Create account" onPress={() => router.push('/sign-up')} />
                    <Button
                        label="Sign in"
                        variant="secondary"
                        onPress={() => router.push('/sign-in')}
                    />
                    <PlatformSignInButtons />
                </View>
            </ScrollScreen>
        </SafeAreaView>
    );
}
