import path from 'node:path';
import sharp from 'sharp';
import appConfig from '../apps/mobile/app.json' with { type: 'json' };

const ICON_SIZE = 1024;

/** Android masks an adaptive icon to its central two thirds. */
const FOREGROUND_PADDING = 150;

const assetsDirectory = path.join(import.meta.dirname, '../apps/mobile/assets');
const logoPath = path.join(assetsDirectory, 'logo.svg');

await sharp(logoPath)
    .flatten({ background: appConfig.expo.android.adaptiveIcon.backgroundColor })
    .toFile(path.join(assetsDirectory, 'icon.png'));

await sharp(logoPath)
    .resize(ICON_SIZE - 2 * FOREGROUND_PADDING)
    .extend({
        top: FOREGROUND_PADDING,
        right: FOREGROUND_PADDING,
        bottom: FOREGROUND_PADDING,
        left: FOREGROUND_PADDING,
        background: 'transparent',
    })
    .toFile(path.join(assetsDirectory, 'icon-foreground.png'));
