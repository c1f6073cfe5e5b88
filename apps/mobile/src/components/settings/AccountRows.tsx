import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getExportSource } from '@/api/users';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useErrorDialog } from '@/hooks/useErrorDialog';
import { useSignOut } from '@/hooks/useSignOut';
import { ActionRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** The actions that remain available to a suspended member. */
export function AccountRows(): ReactNode {
    const { files } = useDeviceServices();
    const { token } = useSession();
    const { requestSignOut, isSigningOut } = useSignOut();
    const dataExport = useMutation({
        mutationFn: () => files.shareDownload(getExportSource(token), 'shortroll-export.zip'),
        onError: useErrorDialog("Couldn't export your data"),
    });

    return (
        <RowGroup title="Account">
            <ActionRow
                icon="download-outline"
                label="Export data"
                isLoading={dataExport.isPending}
                onPress={dataExport.mutate}
            />
            <ActionRow
                icon="log-out-outline"
                label="Sign out"
                isLoading={isSigningOut}
                onPress={requestSignOut}
            />
            <ActionRow
                icon="trash-outline"
                label="Delete account"
                color="danger"
                onPress={() => router.push('/delete-account')}
            />
        </RowGroup>
    );
}
