import { sendCrashReport } from '@/api/crashReports';

/** Reports errors outside rendering, which no error boundary receives. */
export function reportUncaughtErrors(): void {
    const handleByDefault = ErrorUtils.getGlobalHandler();
    // The default handler ends the app after a fatal error, so it runs last.
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        void sendCrashReport(error).then(() => handleByDefault(error, isFatal));
    });
}
