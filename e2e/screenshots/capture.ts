import path from 'node:path';
import { seedDataDirectory } from '@shortroll/dev-server/seed/seed';
import { actors } from '@shortroll/server/db/schema/actors';
import { createDevice } from '@shortroll/server/testing/users';
import { test } from '../support/fixtures.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/** Time for images and animations. */
const SETTLE_TIME_MS = 800;

/** Like `test`, on a server that has the development seed. */
export const seededTest = test.extend({
    async config({ config }, provideFixture) {
        await seedDataDirectory(config);
        await provideFixture(config);
    },
});

export function signInSeedMember(app, handle) {
    const actor = app.context.db
        .select()
        .from(actors)
        .all()
        .find((row) => row.handle === handle);
    return createDevice({ app, actor });
}

/** Opens `route` first, if it is given. */
export async function captureScreen(page, name, route?) {
    if (route) {
        await page.goto(route, { waitUntil: 'networkidle' });
    }
    await page.waitForTimeout(SETTLE_TIME_MS);
    for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS / 4);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`) });
    }
}
