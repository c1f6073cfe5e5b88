import type { ReactNode } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SessionBoundary } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/useSignOut';

export default function ProfileSetupScreen(): ReactNode {
    const { requestSignOut, isSigningOut } = useSignOut();
    return (
        <SessionBoundary>
            <ScrollScreen>
                <ProfileForm mode="setup" />
                <Button
                    label="Sign out"
                    variant="plain"
                    isLoading={isSigningOut}
                    onPress={requestSignOut}
                />
            </ScrollScreen>
        </SessionBoundary>
    );
}
