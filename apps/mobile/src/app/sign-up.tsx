import type { ReactNode } from 'react';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Typography } from '@/components/ui/Typography';

export default function SignUpScreen(): ReactNode {
    return (
        <ScrollScreen>
            <Typography color="secondaryText">
                Your email is only for signing in. Other members never see it.
            </Typography>
            <CredentialsForm mode="signUp" />
        </ScrollScreen>
    );
}
