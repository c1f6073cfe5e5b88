import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, runAndSettle } from './TestApp';

// The test renderer has no layout engine. These functions send FlatList the layout and scroll
// events of a phone on which every row fills the viewport, and FlatList computes visibility.

const ROW_HEIGHT = 600;

/** The dwell time plus the seen queue's flush interval. */
export const SEEN_SYNC_TIME_MS = 3000;

const ROW_SIZE = { width: 390, height: ROW_HEIGHT };

/** Lays out the mounted rows and spacers. Returns the content height. */
async function layOutList() {
    const list = screen.getByTestId('feed-list');
    await fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...ROW_SIZE } } });
    let contentHeight = 0;
    for (const child of list.children.at(-1).children) {
        const layout = { x: 0, y: contentHeight, ...ROW_SIZE };
        contentHeight += child.props.onLayout ? ROW_HEIGHT : Math.max(0, child.props.style.height);
        for (const view of [child, ...child.children].filter(({ props }) => props.onLayout)) {
            await fireEvent(view, 'layout', { nativeEvent: { layout } });
        }
    }
    await fireEvent(list, 'contentSizeChange', ROW_SIZE.width, contentHeight);
    return contentHeight;
}

/** `rowIndex` can be fractional. It is limited to the end of the content. */
export async function scrollToRow(rowIndex) {
    const contentHeight = await layOutList();
    await fireEvent.scroll(screen.getByTestId('feed-list'), {
        timeStamp: Date.now(),
        nativeEvent: {
            contentOffset: { x: 0, y: Math.min(rowIndex * ROW_HEIGHT, contentHeight - ROW_HEIGHT) },
            contentSize: { ...ROW_SIZE, height: contentHeight },
            layoutMeasurement: ROW_SIZE,
        },
    });
    await advanceTime();
    return contentHeight;
}

/** Scrolls down without dwelling until the content stops growing. */
export async function flickToEnd() {
    let previousHeight = 0;
    let contentHeight = await scrollToRow(Infinity);
    while (contentHeight !== previousHeight) {
        previousHeight = contentHeight;
        contentHeight = await scrollToRow(Infinity);
    }
}

export async function loadMountedPhotos() {
    for (const photo of screen.queryAllByTestId('post-photo')) {
        await fireEvent(photo, 'load', { nativeEvent: {} });
    }
}

export async function openFeed(app) {
    await app.launch();
    await scrollToRow(0);
    await loadMountedPhotos();
}

export async function readRow(rowIndex) {
    await scrollToRow(rowIndex);
    await loadMountedPhotos();
    await advanceTime(1000);
}

export function pullToRefresh() {
    return runAndSettle(screen.getByTestId('feed-list').props.refreshControl.props.onRefresh);
}

export function getMountedCaptions() {
    return screen.queryAllByText(/^(Post|New) \d+$/).map((text) => text.props.children);
}

export function queryCaughtUpCard() {
    return screen.queryByText("You're all caught up");
}
