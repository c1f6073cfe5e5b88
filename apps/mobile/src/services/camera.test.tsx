import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
    Camera: () => null,
    useCameraDevice: jest.fn(),
    usePhotoOutput: jest.fn(),
}));

async function captureWithFlash(device) {
    const capturePhotoToFile = jest.fn(async () => ({ filePath: '/cache/photo.jpg' }));
    const ref = createRef();
    useCameraDevice.mockReturnValue(device);
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    await render(<camera.CameraView ref={ref} facing="back" isActive onUnavailable={jest.fn()} />);
    const uri = await ref.current.capturePhoto({ isFlashOn: true });
    return { uri, settings: capturePhotoToFile.mock.lastCall[0] };
}

it("converts the library's file path to a URI", async () => {
    expect((await captureWithFlash({})).uri).toBe('file:///cache/photo.jpg');
});

it.each([
    [true, 'on'],
    [false, 'off'],
])('requests, when hasFlash is %s, the flash mode %s', async (hasFlash, flashMode) => {
    expect((await captureWithFlash({ hasFlash })).settings).toEqual({ flashMode });
});
