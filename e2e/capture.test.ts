import { expect } from '@playwright/test';
import { createImage } from '@shortroll/server/testing/media';
import { publishTestPost } from '@shortroll/server/testing/posts';
import { createFollowFixture } from '@shortroll/server/testing/users';
import {
    chooseFile,
    getButton,
    getField,
    getText,
    openTab,
    publishDraft,
    selectDialogOption,
    takePhoto,
} from './support/actions.ts';
import { test } from './support/fixtures.ts';

let viewer, author;
test.beforeEach(async ({ app }) => {
    ({ viewer, author } = await createFollowFixture(app));
});

async function dragIntensityTo(page, expectedIntensity) {
    const track = await page.getByRole('slider').boundingBox();
    const centreY = track.y + track.height / 2;
    await page.mouse.move(track.x + track.width / 2, centreY);
    await page.mouse.down();
    for (let x = track.x + track.width / 2; x > track.x; x -= 2) {
        await page.mouse.move(x, centreY);
        if (await getText(page, String(expectedIntensity)).isVisible()) {
            break;
        }
    }
    await page.mouse.up();
}

async function swipeLeft(page, locator) {
    const { y, height } = await locator.boundingBox();
    const devTools = await page.context().newCDPSession(page);
    for (const x of [300, 280, 250, 200, 100]) {
        const type = x === 300 ? 'touchStart' : 'touchMove';
        await devTools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [{ x, y: y + height / 2 }],
        });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The JPEG in the upload queue. In the preview, a file id is the file's data URL. */
async function readQueuedJpeg(page) {
    await expect(getText(page, "Will post when you're back online").last()).toBeVisible();
    const queueJson = await page.evaluate(
        (key) => localStorage.getItem(key),
        `${author.id}/uploads`,
    );
    const response = await fetch(JSON.parse(queueJson).state.posts[0].imageFileId);
    return Buffer.from(await response.arrayBuffer());
}

test('acceptance check 4: a follower gets the rendered bytes of filter 3 at intensity 40', async ({
    openDevice,
}) => {
    const authorPage = await openDevice(author);
    await takePhoto(authorPage);
    await authorPage.getByRole('radio', { name: 'Kelvin' }).click();
    await dragIntensityTo(authorPage, 40);
    await getButton(authorPage, 'Next').click();
    await authorPage.context().setOffline(true);
    const publication = publishDraft(authorPage);
    const renderedJpeg = await readQueuedJpeg(authorPage);
    await authorPage.context().setOffline(false);
    const post = await publication;

    const viewerPage = await openDevice(viewer, { route: `/posts/${post.id}` });
    await getButton(viewerPage, 'Details').click();

    await expect(getText(viewerPage, 'Kelvin (3) at 40')).toBeVisible();
    expect((await viewer.get(`/media/${post.imageKey}`)).rawPayload.equals(renderedJpeg)).toBe(
        true,
    );
});

test('acceptance check 5: only the camera photo shows the badge', async ({ openDevice }) => {
    const page = await openDevice(author);
    await openTab(page, 'Capture');
    await chooseFile(page, 'Choose from library', await createImage().jpeg().toBuffer());
    await getButton(page, 'Next').click();
    await publishDraft(page);
    await takePhoto(page);
    await getButton(page, 'Next').click();
    await publishDraft(page);

    const cards = (await openDevice(viewer)).getByTestId('feed-card');

    await expect(cards.nth(0)).toContainText('Taken in Shortroll');
    await expect(cards.nth(1)).not.toContainText('Taken in Shortroll');
});

test('acceptance check 6: with location denied, only the place and the weather are unknown', async ({
    openDevice,
}) => {
    const page = await openDevice(author);
    await page.evaluate(() => localStorage.setItem('deniedPermissions', 'location'));
    await takePhoto(page);
    await getButton(page, 'Next').click();
    await page.getByRole('switch', { name: 'Include location' }).click();
    await selectDialogOption(page, 'Cancel');
    await publishDraft(page);

    await getButton(page, /^Photo by/).click();
    await getButton(page, 'Details').click();

    await expect(page.getByLabel(/^(Camera|Exposure|Taken|Place|Weather|Filter):/)).toContainText([
        'Preview Camera',
        '1/640 s · ƒ/1.7 · ISO 50',
        /\d:\d\d/,
        '—',
        '—',
        'Original',
    ]);
});

test('a post carries its recordings, place and weather', async ({ openDevice }) => {
    const page = await openDevice(author);
    await takePhoto(page);
    await getButton(page, 'Next').click();
    for (const label of ['Record ambient sound', 'Record voice note']) {
        await getButton(page, label).click();
        await getButton(page, 'Stop recording').click();
    }
    await page.getByRole('switch', { name: 'Include location' }).click();
    const post = await publishDraft(page);

    const viewerPage = await openDevice(viewer, { route: `/posts/${post.id}` });
    await getButton(viewerPage, 'Details').click();

    await expect(getButton(viewerPage, /^Play (sound|voice note)$/)).toHaveCount(2);
    await expect(viewerPage.getByLabel(/^(Place|Weather):/)).toContainText([
        'Canazei, Italy',
        'Light rain, 12.5 °C',
    ]);
});

test('a library photo with an EXIF orientation is published upright', async ({ openDevice }) => {
    const jpeg = await createImage({ width: 600, height: 400 })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    const page = await openDevice(author, { route: '/capture' });

    await chooseFile(page, 'Choose from library', jpeg);
    await getButton(page, 'Next').click();

    expect(await publishDraft(page)).toMatchObject({ width: 400, height: 600 });
});

test("a swipe shows the camera's clock time, even inside the viewer's DST gap", async ({
    openDevice,
}) => {
    const post = await publishTestPost(author, {
        details: { takenAt: '2026-03-08T02:30:00+09:00' },
    });
    const page = await openDevice(viewer, {
        route: `/posts/${post.id}`,
        hasTouch: true,
        timezoneId: 'America/New_York',
    });

    await swipeLeft(page, getButton(page, /^Photo by/));

    await expect(page.getByLabel(/^Taken:/)).toContainText(/Mar 8, 2026, 2:30\sAM/);
});

test('the author edits a caption', async ({ openDevice }) => {
    const page = await openDevice(author, {
        route: `/posts/${(await publishTestPost(author)).id}`,
    });

    await getButton(page, 'Post options').click();
    await selectDialogOption(page, 'Edit caption');
    await getField(page, 'Caption').fill('Second thoughts');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Details')).toBeVisible();
    await expect(getText(page, 'Second thoughts')).toBeVisible();
});

test('the author deletes a post', async ({ openDevice }) => {
    await publishTestPost(author);
    const page = await openDevice(author, { route: '/profile' });

    await getButton(page, /^Photo by/).click();
    await getButton(page, 'Post options').click();
    await selectDialogOption(page, 'Delete post');
    await selectDialogOption(page, 'Delete');

    await expect(getText(page, 'No photos yet')).toBeVisible();
});
