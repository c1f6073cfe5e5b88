export type ImageFile = { uri: string; width: number; height: number };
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

export type MenuOption = { label: string; isDestructive?: boolean; onSelect: () => void };

export interface Dialogs {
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

export interface Files {
    appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
}

/** The native capabilities that the app uses. An entry point passes them to `AppRoot`. */
export interface DeviceServices {
    secureStorage: SecureStorage;
    deviceState: DeviceState;
    dialogs: Dialogs;
    haptics: Haptics;
    imageCache: ImageCache;
    photoLibrary: PhotoLibrary;
    files: Files;
}
