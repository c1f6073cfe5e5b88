import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

/** Creates an idempotency key. Hermes has no global `crypto`, so the bytes come from Expo. */
export function createClientId(): string {
    return createUuidV4({ random: getRandomBytes(16) });
}
