import type { Author } from '@shortroll/contracts/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createBlock } from '@/api/blocks';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useUserAction } from '@/hooks/useUserAction';
import { IconButton } from '../ui/IconButton';

export function BlockMenuButton({ user }: { user: Author }): ReactNode {
    const { dialogs } = useDeviceServices();
    const block = useUserAction(createBlock, "Couldn't block this account");
    const confirmBlock = useConfirmation({
        title: `Block ${user.displayName}?`,
        message: "You'll stop following each other and won't see each other's photos or comments.",
        confirmLabel: 'Block',
        onConfirm: () => block.mutate(user.id, { onSuccess: () => router.back() }),
    });

    function openMenu(): void {
        dialogs.showOptions({
            title: `@${user.handle}`,
            options: [{ label: 'Block account', isDestructive: true, onSelect: confirmBlock }],
        });
    }

    return <IconButton icon="ellipsis-horizontal" label="Account options" onPress={openMenu} />;
}
