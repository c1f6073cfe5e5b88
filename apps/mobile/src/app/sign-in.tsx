import type { ReactNode } from 'react';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function SignInScreen(): ReactNode {
    return (
        <ScrollScreen>
            <CredentialsForm mode="signIn" />
        </ScrollScreen>
    );
}
