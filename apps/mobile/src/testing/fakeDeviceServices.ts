import { useImperativeHandle } from 'react';
import { createId } from './factories';
import { createJpeg } from './photos';

function FakeCameraView({ ref }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/camera.jpg' }));
    return null;
}

function FakeRecorder({ ref, onFinish }) {
    useImperativeHandle(ref, () => ({ stopRecording: () => onFinish('file:///cache/clip.m4a') }));
    return null;
}

function createFakeFiles() {
    const storedFileIds = new Set();
    return {
        storedFileIds,
        readBytes: async () => createJpeg(),
        deleteDownloads: jest.fn(),
        hashBytes: async () => 'hash',
        getStoredUri: (fileId) => `file:///documents/${fileId}`,
        deleteStoredFile: (fileId) => storedFileIds.delete(fileId),
        appendToForm: async (form, fieldName, uri) => form.append(fieldName, uri),
        async storeBytes(_bytes, extension) {
            const fileId = `${createId()}.${extension}`;
            storedFileIds.add(fileId);
            return fileId;
        },
    };
}

export function createFakeDeviceServices() {
    const secureItems = new Map();
    const deviceState = {
        isOnline: true,
        subscribeToConnectivity(listener) {
            deviceState.onConnectivityChange = listener;
            listener(deviceState.isOnline);
            return () => {};
        },
        subscribeToForeground(listener) {
            deviceState.onForegroundChange = listener;
            listener(true);
            return () => {};
        },
    };
    return {
        deviceState,
        secureStorage: {
            getItem: async (key) => secureItems.get(key) ?? null,
            setItem: async (key, value) => void secureItems.set(key, value),
            removeItem: async (key) => void secureItems.delete(key),
        },
        files: createFakeFiles(),
        camera: {
            hasPermission: () => true,
            requestPermission: jest.fn(async () => true),
            CameraView: jest.fn(FakeCameraView),
        },
        audio: {
            requestMicrophonePermission: jest.fn(async () => true),
            Recorder: FakeRecorder,
            playClip: jest.fn(() => jest.fn()),
        },
        photoLibrary: {
            pickPhoto: async () => 'file:///cache/library.heic',
            convertToJpeg: async () => ({ uri: 'file:///cache/converted.jpg' }),
        },
        dialogs: { showMessage: jest.fn(), showOptions: jest.fn(), openSystemSettings: jest.fn() },
        platformSignIn: {},
        localNotifications: {
            requestPermission: jest.fn(),
            showNotification: jest.fn(),
            clearNotifications: jest.fn(),
            subscribeToPresses: jest.fn(() => () => {}),
        },
        haptics: { playSelection: jest.fn(), playLightImpact: jest.fn() },
        imageCache: { prefetchImage: jest.fn(async () => true), clearImages: jest.fn() },
    };
}
