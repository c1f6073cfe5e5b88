import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

export const GRADIENT_INFO = {
    width: 48,
    height: 32,
    alphaType: AlphaType.Unpremul,
    colorType: ColorType.RGBA_8888,
};

/** RGBA pixels whose channels cover the range from 0 to 255 independently. */
export const GRADIENT_PIXELS = Uint8Array.from(
    { length: GRADIENT_INFO.width * GRADIENT_INFO.height * 4 },
    (_, index) => (index % 4 === 3 ? 255 : (Math.floor(index / 4) * [1, 7, 31][index % 4]) % 256),
);

export function createGradientImage() {
    return Skia.Image.MakeImage(
        GRADIENT_INFO,
        Skia.Data.fromBytes(GRADIENT_PIXELS),
        GRADIENT_INFO.width * 4,
    );
}

export function createJpeg() {
    return createGradientImage().encodeToBytes(ImageFormat.JPEG, 90);
}
