import { expect, it, vi } from 'vitest';
import { createTestApp } from '../../testing/testApp.ts';
import { createClient } from '../../testing/users.ts';

const crashReport = {
    errorClass: 'TypeError',
    stackFrames: ['at FeedCard (index.bundle:1:2)'],
    appVersion: '1.0.0',
    platform: 'ios',
};

it('logs a crash report', async () => {
    const app = await createTestApp();
    const logWarning = vi.spyOn(app.log, 'warn');

    await createClient(app).post('/crash-reports', crashReport);

    expect(logWarning).toHaveBeenCalledWith({ crashReport }, 'app crashed');
});

it('refuses a report that has an error message', async () => {
    const client = createClient(await createTestApp());

    const response = await client.post('/crash-reports', { ...crashReport, message: 'a caption' });

    expect(response.statusCode).toBe(400);
});
