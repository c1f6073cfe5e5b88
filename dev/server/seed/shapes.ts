export type Palette = { skyTop: string; skyBottom: string; light: string; land: string };

/** The drawing area, with a seeded generator of numbers in [0, 1). */
export type Canvas = { width: number; height: number; palette: Palette; getRandom: () => number };

/** Park-Miller generator: the same `seed` always draws the same picture. */
export function createRandomGenerator(seed: number): () => number {
    let state = (seed + 1) * 7919;
    return () => {
        state = (state * 48271) % 2147483647;
        return state / 2147483647;
    };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawSky(
    { width, height, palette, getRandom }: Canvas,
    sunX: number,
    sunY: number,
): string {
    const clouds = repeatShape(
        7,
        () =>
            `<ellipse cx="${getRandom() * width}" cy="${getRandom() * height * 0.35}"
            rx="${140 + getRandom() * 220}" ry="${14 + getRandom() * 26}" fill="url(#glow)"/>`,
    );
    return `
        <linearGradient id="sky" x2="0" y2="1">
            <stop stop-color="${palette.skyTop}"/>
            <stop offset="0.62" stop-color="${palette.skyBottom}"/>
        </linearGradient>
        <radialGradient id="glow">
            <stop stop-color="${palette.light}" stop-opacity="0.6"/>
            <stop offset="1" stop-color="${palette.light}" stop-opacity="0"/>
        </radialGradient>
        <rect width="${width}" height="${height}" fill="url(#sky)"/>${clouds}
        <circle cx="${sunX}" cy="${sunY}" r="380" fill="url(#glow)"/>
        <circle cx="${sunX}" cy="${sunY}" r="62" fill="${palette.light}"/>`;
}

/** Fills `path` with the land colour, faded into the sky as `nearness` goes from 1 to 0. */
export function drawLand({ palette }: Canvas, path: string, nearness: number): string {
    return `<path d="${path}" fill="${palette.skyBottom}"/>
        <path d="${path}" fill="${palette.skyTop}" opacity="${Math.min(1, nearness * 1.6)}"/>
        <path d="${path}" fill="${palette.land}" opacity="${nearness}"/>`;
}

/** A terrain outline by midpoint displacement, closed at `bottomY`. */
export function createRidgePath(
    { width, getRandom }: Canvas,
    baseY: number,
    amplitude: number,
    bottomY: number,
): string {
    let elevations = [getRandom(), getRandom(), getRandom(), getRandom()];
    for (let level = 0; level < 6; level++) {
        elevations = elevations.flatMap((elevation, index, previous) => {
            const next = previous[index + 1];
            const displacement = (getRandom() - 0.4) * 0.52 ** level;
            return next === undefined
                ? [elevation]
                : [elevation, (elevation + next) / 2 + displacement];
        });
    }
    const points = elevations.map(
        (elevation, index) =>
            `${(index * width) / (elevations.length - 1)} ${baseY - elevation * amplitude}`,
    );
    return `M0 ${bottomY}L${points.join('L')}V${bottomY}Z`;
}

export function drawWater(
    { width, height, palette, getRandom }: Canvas,
    horizonY: number,
    sunX: number,
): string {
    const reflections = repeatShape(90, () => {
        const depth = getRandom() ** 1.6;
        return `<ellipse cx="${sunX + (getRandom() - 0.5) * (90 + depth * 380)}"
            cy="${horizonY + 4 + depth * (height - horizonY)}" rx="${16 + getRandom() * 60}"
            ry="${1 + depth * 3}" fill="${palette.light}" opacity="${0.7 - depth * 0.55}"/>`;
    });
    return `
        <linearGradient id="water" x2="0" y2="1">
            <stop stop-color="${palette.skyBottom}"/>
            <stop offset="0.45" stop-color="${palette.skyTop}"/>
            <stop offset="1" stop-color="${palette.land}"/>
        </linearGradient>
        <rect y="${horizonY}" width="${width}" height="${height - horizonY}" fill="url(#water)"/>
        ${reflections}`;
}
