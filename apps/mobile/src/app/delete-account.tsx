import type { ReactNode } from 'react';
import { AccountDeletionForm } from '@/components/settings/AccountDeletionForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Typography } from '@/components/ui/Typography';
import { SessionBoundary } from '@/contexts/SessionContext';

export default function AccountDeletionScreen(): ReactNode {
    return (
        <SessionBoundary>
            <ScrollScreen>
                <Typography variant="headline">This can&apos;t be undone.</Typography>
                <Typography color="secondaryText">
                    Your profile, photos, comments, likes and conversations will be erased, and no
                    one can use your handle again. To keep a copy, go back and export your data
                    first.
                </Typography>
                <AccountDeletionForm />
            </ScrollScreen>
        </SessionBoundary>
    );
}
