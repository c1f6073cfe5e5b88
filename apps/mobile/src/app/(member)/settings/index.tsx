import type { ReactNode } from 'react';
import { ActionRow } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSignOut } from '@/hooks/useSignOut';

export default function SettingsScreen(): ReactNode {
    const { requestSignOut, isSigningOut } = useSignOut();
    return (
        <ScrollScreen>
            <RowGroup title="Account">
                <ActionRow
                    icon="log-out-outline"
                    label="Sign out"
                    isLoading={isSigningOut}
                    onPress={requestSignOut}
                />
            </RowGroup>
        </ScrollScreen>
    );
}
