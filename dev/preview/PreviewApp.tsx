import type { ReactNode } from 'react';
import { AppRoot } from '@/AppRoot';
import { routeContext } from '@/routeContext';
import { previewDeviceServices } from './services/previewDeviceServices';

export function PreviewApp(): ReactNode {
    return <AppRoot services={previewDeviceServices} routes={routeContext} />;
}
