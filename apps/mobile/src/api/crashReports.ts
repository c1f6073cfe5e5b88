import {
    type CrashReport,
    MAX_STACK_FRAME_LENGTH,
    MAX_STACK_FRAMES,
} from '@shortroll/contracts/crashReports';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { httpClient } from './client';

const REPORT_TIMEOUT_MS = 2000;

/** Removes the error message, which can quote the member's content. */
function createCrashReport({ name, message, stack = '' }: Error): CrashReport {
    const stackFrames = stack
        .replace(message, '')
        .split('\n')
        .map((line) => line.trim().slice(0, MAX_STACK_FRAME_LENGTH))
        .filter((line) => line.startsWith('at '))
        .slice(0, MAX_STACK_FRAMES);
    const appVersion = Constants.expoConfig?.version ?? '';
    return { errorClass: name, stackFrames, appVersion, platform: Platform.OS };
}

/** Best effort, and sent without the session token. */
export async function sendCrashReport(error: unknown): Promise<void> {
    const report = createCrashReport(error instanceof Error ? error : new Error());
    await Promise.allSettled([
        httpClient.post('/crash-reports', report, { timeout: REPORT_TIMEOUT_MS }),
    ]);
}
