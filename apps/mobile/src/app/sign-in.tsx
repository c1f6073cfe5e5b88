import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function SignInScreen(): ReactNode {
    return (
        <ScrollScreen>
            <CredentialsForm mode="signIn" />
            <Button
                label="Forgot password?"
                variant="plain"
                onPress={() => router.push('/forgot-password')}
            />
        </ScrollScreen>
    );
}
