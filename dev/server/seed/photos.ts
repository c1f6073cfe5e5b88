import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SCENES } from './scenes.ts';
import { createRandomGenerator, type Palette } from './shapes.ts';

const PALETTES: Palette[] = [
    { skyTop: '#5b4b9a', skyBottom: '#ffb07c', light: '#fff3d6', land: '#1f1638' },
    { skyTop: '#2b86b8', skyBottom: '#d8f0ee', light: '#ffffff', land: '#0c3540' },
    { skyTop: '#c8553d', skyBottom: '#ffd98a', light: '#fff8e1', land: '#3a1420' },
    { skyTop: '#14214d', skyBottom: '#7d7fc4', light: '#ffeebb', land: '#070b1f' },
    { skyTop: '#3f8f84', skyBottom: '#f6ecc0', light: '#fffdf0', land: '#0f2e26' },
    { skyTop: '#b0588f', skyBottom: '#ffd1b8', light: '#fff5ee', land: '#2e1a40' },
    { skyTop: '#33608f', skyBottom: '#f9c49a', light: '#fff6e0', land: '#101f33' },
];

const SIZES = [
    { width: 1200, height: 900 },
    { width: 1080, height: 1350 },
    { width: 1080, height: 1080 },
    { width: 1350, height: 900 },
    { width: 1440, height: 810 },
];

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<TItem>(items: TItem[], index: number): TItem {
    const item = items[index % items.length];
    if (item === undefined) {
        throw new Error('items must not be empty');
    }
    return item;
}

/** The lengths of SCENES, PALETTES and SIZES are coprime, so 210 indexes give distinct pictures. */
export function drawPicture(index: number): Promise<Buffer> {
    const { width, height } = getCyclicItem(SIZES, index);
    const palette = getCyclicItem(PALETTES, index);
    const drawScene = getCyclicItem(SCENES, index);
    const scene = drawScene({ width, height, palette, getRandom: createRandomGenerator(index) });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${scene}</svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Reads a photo from DEV_PHOTO_DIRECTORY if that variable is set, and otherwise draws one. */
export async function getSeedPhoto(index: number): Promise<Buffer> {
    const directory = process.env.DEV_PHOTO_DIRECTORY;
    if (!directory) {
        return drawPicture(index);
    }
    const fileNames = (await readdir(directory)).filter((name) =>
        /\.(jpe?g|png|webp)$/i.test(name),
    );
    if (fileNames.length === 0) {
        throw new Error(`DEV_PHOTO_DIRECTORY (${directory}) contains no JPEG, PNG or WebP file`);
    }
    return readFile(path.join(directory, getCyclicItem(fileNames, index)));
}
