import { execFileSync } from 'node:child_process';
import { linkSync, mkdirSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { systemClock } from '../clock.ts';
import { media } from '../db/schema/media.ts';
import { insertTestPosts } from '../testing/posts.ts';
import { ProductionServer } from '../testing/productionServer.ts';
import { createTemporaryDirectory, createTestApp } from '../testing/testApp.ts';
import { createTestUser } from '../testing/users.ts';

/** Every photo is a hard link to one file of 250 kB. */
async function createMemberWithPosts(postCount) {
    await using app = await createTestApp({ clock: systemClock });
    const { db, mediaStorage, config } = app.context;
    const member = createTestUser(app);
    insertTestPosts(member, postCount);
    const photoPath = path.join(config.DATA_DIRECTORY, 'photo');
    writeFileSync(photoPath, Buffer.alloc(250_000));
    for (const { key } of db.select().from(media).all()) {
        const filePath = mediaStorage.getAbsolutePath(key, 'full');
        mkdirSync(path.dirname(filePath), { recursive: true });
        linkSync(photoPath, filePath);
    }
    return { headers: member.headers, dataDirectory: config.DATA_DIRECTORY };
}

it('streams a 500 MB export of 2,000 posts in bounded memory', async () => {
    const { headers, dataDirectory } = await createMemberWithPosts(2000);
    const server = await new ProductionServer(dataDirectory).start();
    const archivePath = path.join(createTemporaryDirectory(), 'export.zip');

    const { growthMegabytes } = await server.measureRssGrowth(async () => {
        await writeFile(archivePath, (await fetch(`${server.url}/me/export`, { headers })).body);
    });

    const entryNames = execFileSync('unzip', ['-Z1', archivePath], { encoding: 'utf8' });
    expect(growthMegabytes).toBeLessThan(150);
    expect(entryNames.match(/^media\//gm)).toHaveLength(2000);
    expect(JSON.parse(execFileSync('unzip', ['-p', archivePath, 'posts.json']))).toHaveLength(2000);
});
