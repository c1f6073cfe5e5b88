import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsForeground } from '@/hooks/useDeviceState';
import { useTheme } from '@/hooks/useTheme';
import type { CameraHandle } from '@/services/types';
import { IconButton } from '../ui/IconButton';
import { StatusView } from '../ui/StatusView';
import { Touchable } from '../ui/Touchable';

type CameraPanelProps = {
    isBusy: boolean;
    /** Receives the pending URI of the photo. */
    onCapture: (pendingUri: Promise<string>) => void;
    onLibraryPress: () => void;
};

export function CameraPanel({ isBusy, onCapture, onLibraryPress }: CameraPanelProps): ReactNode {
    const { tw, colors } = useTheme();
    const { camera, dialogs } = useDeviceServices();
    const hasPermission = useCameraPermission();
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const cameraRef = useRef<CameraHandle>(null);
    const [isFrontCamera, setIsFrontCamera] = useState(false);
    const [isFlashOn, setIsFlashOn] = useState(false);
    const [isUnavailable, setIsUnavailable] = useState(false);
    const isReady = hasPermission === true && !isUnavailable;

    function handleShutterPress(): void {
        if (cameraRef.current) {
            onCapture(cameraRef.current.capturePhoto({ isFlashOn }));
        }
    }

    return (
        <>
            <View style={tw`flex-1`}>
                {isReady && (
                    <camera.CameraView
                        ref={cameraRef}
                        facing={isFrontCamera ? 'front' : 'back'}
                        isActive={isFocused && isForeground}
                        onUnavailable={() => setIsUnavailable(true)}
                    />
                )}
                {hasPermission === false && (
                    <StatusView
                        icon="camera-outline"
                        title="Camera access is off"
                        message="Allow it in Settings to take photos here, or choose one from your library."
                        action={{ label: 'Open Settings', onPress: dialogs.openSystemSettings }}
                    />
                )}
                {isUnavailable && (
                    <StatusView
                        icon="camera-outline"
                        title="The camera isn't available"
                        message="Another app may be using it."
                        action={{ label: 'Retry', onPress: () => setIsUnavailable(false) }}
                    />
                )}
            </View>
            <View style={tw`flex-row items-center p-4`}>
                <View style={tw`flex-1 items-center`}>
                    <IconButton
                        icon="images-outline"
                        label="Choose from library"
                        size={28}
                        isDisabled={isBusy}
                        onPress={onLibraryPress}
                    />
                </View>
                <Touchable
                    aria-label="Take photo"
                    disabled={!isReady || isBusy}
                    onPress={handleShutterPress}
                    style={[
                        tw`rounded-full border-4 border-accent p-1`,
                        !isReady && tw`opacity-40`,
                    ]}>
                    <View style={tw`h-15 w-15 justify-center rounded-full bg-accent`}>
                        {isBusy && <ActivityIndicator color={colors.onAccent} />}
                    </View>
                </Touchable>
                <View style={tw`flex-1 flex-row justify-evenly`}>
                    <IconButton
                        icon={isFlashOn ? 'flash' : 'flash-off-outline'}
                        label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
                        isDisabled={!isReady}
                        onPress={() => setIsFlashOn(!isFlashOn)}
                    />
                    <IconButton
                        icon="camera-reverse-outline"
                        label="Switch camera"
                        size={28}
                        isDisabled={!isReady}
                        onPress={() => setIsFrontCamera(!isFrontCamera)}
                    />
                </View>
            </View>
        </>
    );
}
