import type { ReactNode } from 'react';
import { AccountRows } from '@/components/settings/AccountRows';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';
import { SessionBoundary } from '@/contexts/SessionContext';

export default function SuspendedScreen(): ReactNode {
    return (
        <SessionBoundary>
            <ScrollScreen>
                <StatusView
                    icon="pause-circle-outline"
                    title="Your account is suspended"
                    message="A moderator has hidden your profile and photos. If you think that's a mistake, contact the person who runs your Shortroll."
                />
                <AccountRows />
            </ScrollScreen>
        </SessionBoundary>
    );
}
