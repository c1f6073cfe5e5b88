import type { ReactNode } from 'react';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SessionBoundary } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/useSignOut';

function SignOutButton(): ReactNode {
    const { requestSignOut, isSigningOut } = useSignOut();
    return (
        <Button
            label="Sign out"
            variant="plain"
            isLoading={isSigningOut}
            onPress={requestSignOut}
        />
    );
}

export default function ProfileSetupScreen(): ReactNode {
    return (
        <SessionBoundary>
            <ScrollScreen>
                <ProfileForm mode="setup" />
                <SignOutButton />
            </ScrollScreen>
        </SessionBoundary>
    );
}
