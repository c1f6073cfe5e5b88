import { Skia } from '@shopify/react-native-skia';
import { FILTERS } from '@shortroll/contracts/filters';
import { createGradientImage, GRADIENT_INFO, GRADIENT_PIXELS } from '@/testing/photos';
import { drawFilteredPhoto } from './filterShader';

const { width, height } = GRADIENT_INFO;

const clampToUnit = (value) => Math.min(1, Math.max(0, value));

function renderPixels(filterId, filterIntensity) {
    const surface = Skia.Surface.Make(width, height);
    drawFilteredPhoto(surface.getCanvas(), createGradientImage(), GRADIENT_INFO, {
        filterId,
        filterIntensity,
    });
    return [...surface.makeImageSnapshot().readPixels(0, 0, GRADIENT_INFO)];
}

function computeVignetteFactor({ strength, radius }, pixelIndex) {
    const x = ((pixelIndex % width) + 0.5) / width - 0.5;
    const y = (Math.floor(pixelIndex / width) + 0.5) / height - 0.5;
    const position = clampToUnit((Math.hypot(x, y) * Math.SQRT2 - radius) / (1 - radius));
    return 1 - strength * position ** 2 * (3 - 2 * position);
}

/** output = original × (1 − i/100) + filtered × (i/100) */
function computeExpectedPixels(filter, intensity) {
    return Array.from({ length: width * height }, (_, pixelIndex) => {
        const original = [...GRADIENT_PIXELS.subarray(pixelIndex * 4, pixelIndex * 4 + 4)];
        const channels = [filter.red, filter.green, filter.blue].map((weights, channelIndex) => {
            const graded = weights.reduce(
                (sum, weight, index) => sum + weight * original[index],
                0,
            );
            const filtered =
                clampToUnit(graded / 255) *
                255 *
                computeVignetteFactor(filter.vignette, pixelIndex);
            return original[channelIndex] * (1 - intensity / 100) + filtered * (intensity / 100);
        });
        return [...channels, 255];
    }).flat();
}

const getDifferences = (left, right) => left.map((value, index) => Math.abs(value - right[index]));

describe.each(FILTERS)('$name', (filter) => {
    it.each([0, 40, 100])('is within 1/255 of the formula at intensity %i', (intensity) => {
        const differences = getDifferences(
            renderPixels(filter.id, intensity),
            computeExpectedPixels(filter, intensity),
        );

        expect(Math.max(...differences)).toBeLessThanOrEqual(1);
    });
});

it('leaves the pixels unchanged without a filter', () => {
    expect(renderPixels(null, 100)).toEqual([...GRADIENT_PIXELS]);
});

it('renders 16 looks that differ pairwise by more than 5/255 on average', () => {
    const looks = FILTERS.map((filter) => renderPixels(filter.id, 100));

    const meanDifferences = looks.flatMap((look, index) =>
        looks
            .slice(index + 1)
            .map(
                (otherLook) =>
                    getDifferences(look, otherLook).reduce((sum, value) => sum + value) /
                    look.length,
            ),
    );

    expect(looks).toHaveLength(16);
    expect(Math.min(...meanDifferences)).toBeGreaterThan(5);
});
