import type { IdentityProvider } from '@shortroll/contracts/auth';
import type { ComponentType, Ref } from 'react';

type ImageFile = { uri: string; width: number; height: number };
export type Size = { width: number; height: number };
export type RemoteFile = { uri: string; headers: Record<string, string> };

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface DeviceState {
    /** Calls `listener` with the current value and after each change. Returns the unsubscriber. */
    subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
    /** Calls `listener` after each change. Returns the unsubscriber. */
    subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}

type MenuOption = { label: string; isDestructive?: boolean; onSelect: () => void };

export interface Dialogs {
    openSystemSettings(): void;
    showMessage(title: string, message: string): void;
    /** Offers up to two options and Cancel; an Android alert has three buttons. */
    showOptions(dialog: { title: string; message?: string; options: MenuOption[] }): void;
}

export interface Haptics {
    playSelection(): void;
    playLightImpact(): void;
}

export interface ImageCache {
    /** Resolves to whether the image is now in the disk cache. */
    prefetchImage(image: RemoteFile): Promise<boolean>;
    clearImages(): Promise<void>;
}

export interface PhotoLibrary {
    /** Resolves to the URI of the unmodified file, or null if the member cancels. */
    pickPhoto(): Promise<string | null>;
    /** Decodes any format that the device supports to an upright JPEG within `maxSize`. */
    convertToJpeg(uri: string, maxSize: Size): Promise<ImageFile>;
}

export type CameraHandle = {
    /** Resolves to the URI of an unmodified JPEG with its EXIF. */
    capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
};

export type CameraViewProps = {
    ref: Ref<CameraHandle>;
    facing: 'front' | 'back';
    isActive: boolean;
    onUnavailable: () => void;
};

export interface Camera {
    hasPermission(): boolean;
    requestPermission(): Promise<boolean>;
    CameraView: ComponentType<CameraViewProps>;
}

export type RecorderHandle = { stopRecording(): void };

export type RecorderProps = {
    ref: Ref<RecorderHandle>;
    maxDurationSeconds: number;
    /** Receives the URI of an AAC clip, or null if the recording failed. */
    onFinish: (uri: string | null) => void;
};

export type AudioSource = { uri: string; headers?: Record<string, string> };

export interface Audio {
    requestMicrophonePermission(): Promise<boolean>;
    /** Renders nothing. Records from the moment it mounts. */
    Recorder: ComponentType<RecorderProps>;
    /** Returns a function that stops the playback and releases the player. */
    playClip(source: AudioSource, onEnd: (hasFailed: boolean) => void): () => void;
}

export type Coordinates = { lat: number; lng: number };

export interface Location {
    requestPermission(): Promise<boolean>;
    getPosition(): Promise<Coordinates>;
    /** Resolves to "Town, Country" from the device's geocoder. */
    getPlaceName(coordinates: Coordinates): Promise<string | null>;
}

export interface Files {
    readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
    /** Resolves to the hex SHA-256 of `bytes`. */
    hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
    /**
     * Writes to durable storage and resolves to a file id. Persist the id, not the URI: iOS moves
     * the app's directory on each update.
     */
    storeBytes(bytes: Uint8Array, extension: 'jpg' | 'm4a'): Promise<string>;
    getStoredUri(fileId: string): string;
    deleteStoredFile(fileId: string): void;
    appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
    /** Downloads `file` and opens the share sheet for it. */
    shareDownload(file: RemoteFile, fileName: string): Promise<void>;
    /** Deletes the files of `shareDownload`, which a receiving app can read after the sheet closes. */
    deleteDownloads(): void;
}

export interface LocalNotifications {
    requestPermission(): void;
    /** Replaces a shown notification that has the same `id`. */
    showNotification(content: {
        id: string;
        title: string;
        body: string;
        href: string;
    }): Promise<void>;
    clearNotifications(): Promise<void>;
    /** Returns the unsubscriber. */
    subscribeToPresses(listener: (href: string) => void): () => void;
}

/** The device's providers. Each resolves to an identity token, or to null if the member cancels. */
export type PlatformSignIn = Partial<
    Record<IdentityProvider, (nonce: string) => Promise<string | null>>
>;

/** The native capabilities that the app uses. An entry point passes them to `AppRoot`. */
export interface DeviceServices {
    secureStorage: SecureStorage;
    deviceState: DeviceState;
    dialogs: Dialogs;
    haptics: Haptics;
    imageCache: ImageCache;
    photoLibrary: PhotoLibrary;
    files: Files;
    camera: Camera;
    audio: Audio;
    location: Location;
    localNotifications: LocalNotifications;
    platformSignIn: PlatformSignIn;
}
