import { expect } from '@playwright/test';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getText = (page, text) =>
    page.getByText(text, { exact: true }).filter({ visible: true });
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getCaughtUpCard = (page) =>
    page.getByRole('heading', { name: "You're all caught up" });

export async function openTab(page, name) {
    await page.getByRole('tab', { name }).click();
}

export async function selectDialogOption(page, name) {
    await getButton(page.getByRole('dialog'), name).click();
}

export async function chooseFile(page, buttonName, buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, buttonName).click();
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** `action` is "Sign in" or "Create account". Starts on Welcome. */
export async function submitCredentials(page, action, email, password = 'correct horse') {
    await getButton(page, action).click();
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill(password);
    await getButton(page, action).click();
}

export async function signUp(page, handle) {
    await page.goto('/');
    await submitCredentials(page, 'Create account', `${handle}@example.com`);
    await getField(page, 'Handle').fill(handle);
    await getButton(page, 'Continue').click();
}

export async function scrollFeedBy(page, distance) {
    await page.getByTestId('feed-list').evaluate((list, top) => list.scrollBy({ top }), distance);
}

export async function scrollFeedTo(page, locator, timeout = 30_000) {
    await expect(async () => {
        await scrollFeedBy(page, 500);
        await expect(locator).toBeInViewport({ timeout: 60 });
    }).toPass({ intervals: [0], timeout });
}

export async function scrollToCaughtUpCard(page) {
    await scrollFeedTo(page, getCaughtUpCard(page));
    await scrollFeedBy(page, 1000);
}

export async function takePhoto(page) {
    await openTab(page, 'Capture');
    await getButton(page, 'Take photo').click();
}

/** Presses Publish on the Extras step and returns the created post. */
export async function publishDraft(page) {
    const publication = page.waitForResponse(
        (response) => response.url().endsWith('/posts') && response.status() === 201,
    );
    await getButton(page, 'Publish').click();
    return (await publication).json();
}
