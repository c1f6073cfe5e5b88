import type { Frame, FrameSchema } from '@shortroll/contracts/realtime';
import { useEffect, useEffectEvent } from 'react';
import { connectRealtime, subscribeToFrames } from '@/api/realtime';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from './useDeviceState';

export function useRealtimeConnection(): void {
    const { token } = useSession();
    const isOnline = useIsOnline();
    useEffect(() => (isOnline ? connectRealtime(token) : undefined), [isOnline, token]);
}

export function useRealtimeFrame<TFrame extends Frame>(
    schema: FrameSchema<TFrame>,
    onFrame: (frame: TFrame) => void,
): void {
    const handleFrame = useEffectEvent(onFrame);
    useEffect(() => subscribeToFrames(schema, (frame) => handleFrame(frame)), [schema]);
}
