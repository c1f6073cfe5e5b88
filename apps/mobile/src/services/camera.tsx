import { type ReactNode, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
    Camera as NativeCameraView,
    useCameraDevice,
    usePhotoOutput,
    VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from './types';

function CameraView({ ref, facing, isActive, onUnavailable }: CameraViewProps): ReactNode {
    // Undefined until the devices are enumerated, and on a phone without this camera.
    const device = useCameraDevice(facing);
    const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

    useImperativeHandle(ref, () => ({
        async capturePhoto({ isFlashOn }) {
            const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
            const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
            return `file://${filePath}`;
        },
    }));

    return (
        device && (
            <NativeCameraView
                device={device}
                outputs={[photoOutput]}
                isActive={isActive}
                onError={onUnavailable}
                resizeMode="contain"
                enableNativeTapToFocusGesture
                style={StyleSheet.absoluteFill}
            />
        )
    );
}

export const camera: Camera = {
    hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
    requestPermission: () => VisionCamera.requestCameraPermission(),
    CameraView,
};
