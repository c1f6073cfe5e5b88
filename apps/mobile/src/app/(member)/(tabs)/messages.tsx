import type { ReactNode } from 'react';
import { StatusView } from '@/components/ui/StatusView';

export default function MessagesScreen(): ReactNode {
    return <StatusView icon="chatbubbles-outline" title="No messages yet" />;
}
