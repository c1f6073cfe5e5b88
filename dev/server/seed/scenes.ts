import {
    type Canvas,
    createRidgePath,
    drawLand,
    drawSky,
    drawWater,
    repeatShape,
} from './shapes.ts';

function drawMountains(canvas: Canvas): string {
    const { width, height, getRandom } = canvas;
    const sky = drawSky(canvas, width * (0.2 + getRandom() * 0.6), height * 0.3);
    return (
        sky +
        repeatShape(5, (index) => {
            const path = createRidgePath(
                canvas,
                height * (0.58 + index * 0.1),
                height * 0.2,
                height,
            );
            return drawLand(canvas, path, 0.12 + index * 0.21);
        })
    );
}

function drawSailboat(canvas: Canvas): string {
    const { width, height, palette, getRandom } = canvas;
    const horizonY = height * 0.58;
    const sunX = width * (0.6 + getRandom() * 0.2);
    return `${drawSky(canvas, sunX, horizonY - 150)}${drawWater(canvas, horizonY, sunX)}
        ${drawLand(canvas, createRidgePath(canvas, horizonY - 8, 70, horizonY), 0.3)}
        <g transform="translate(${width * (0.22 + getRandom() * 0.15)} ${horizonY + 110})">
            <path d="M-120 0H130L90 36H-90Z M-2 0V-310H3V0Z" fill="${palette.land}"/>
            <path d="M-9 -14V-300Q-90 -150 -112 -14Z M10 -14V-270Q100 -130 118 -14Z"
                fill="${palette.light}"/>
        </g>`;
}

function drawPineForest(canvas: Canvas): string {
    const { width, height, getRandom } = canvas;
    return (
        drawMountains(canvas) +
        repeatShape(9, (treeIndex) => {
            const x = (treeIndex % 2 === 0 ? 0 : width * 0.72) + getRandom() * width * 0.28;
            const treeHeight = height * (0.3 + getRandom() * 0.45);
            const branches = repeatShape(16, (level) => {
                const reach = treeHeight * (0.02 + level * 0.009 + getRandom() * 0.015);
                const y = height - treeHeight * (1 - level / 16);
                return `M${x} ${y}l${reach} ${treeHeight / 8}l${-reach} -10l${-reach} 10Z`;
            });
            return drawLand(canvas, branches, 1);
        })
    );
}

function drawSkyline(canvas: Canvas): string {
    const { width, height, palette, getRandom } = canvas;
    const horizonY = height * 0.72;
    const buildings = repeatShape(44, (index) => {
        const x = getRandom() * width - 30;
        const floorCount = Math.floor(3 + getRandom() ** 2 * (height / 55));
        const windows = repeatShape(
            floorCount * 4,
            (windowIndex) =>
                `<rect x="${x + 9 + (windowIndex % 4) * 15}" width="7" height="9"
                y="${horizonY - 18 - Math.floor(windowIndex / 4) * 22}"
                fill="${palette.light}" opacity="${getRandom() ** 3}"/>`,
        );
        return (
            drawLand(
                canvas,
                `M${x} ${horizonY}v${-floorCount * 22 - 10}h70V${horizonY}Z`,
                0.3 + index / 63,
            ) + windows
        );
    });
    return (
        drawSky(canvas, width * 0.3, height * 0.28) +
        drawWater(canvas, horizonY, width * 0.3) +
        buildings
    );
}

function drawBalloons(canvas: Canvas): string {
    const { width, height, palette, getRandom } = canvas;
    const envelope = 'M-14 96C-130 -10 -70 -96 0 -96S130 -10 14 96Z';
    return (
        drawMountains(canvas) +
        repeatShape(
            4,
            (index) =>
                `<g transform="translate(${width * (0.14 + index * 0.21)} ${height * (0.22 + getRandom() * 0.3)})
            scale(${0.3 + getRandom() * 0.3 * (index + 1)})">
            <path d="${envelope}" fill="hsl(${Math.floor(getRandom() * 50)}, 75%, 52%)"/>
            <path d="${envelope}" fill="${palette.light}" transform="scale(0.62 1)"/>
            <path d="${envelope}" fill="${palette.skyTop}" transform="scale(0.24 1)"/>
            <path d="M-13 96l3 20v16h20v-16l3 -20h-2l-3 20h-16l-3 -20Z" fill="${palette.land}"/>
        </g>`,
        )
    );
}

function drawDunes(canvas: Canvas): string {
    const { width, height, getRandom } = canvas;
    return (
        drawSky(canvas, width * 0.68, height * 0.3) +
        repeatShape(5, (index) => {
            const crestX = width * ((index % 2) * 0.45 + 0.15 + getRandom() * 0.25);
            const crestY = height * (0.44 + index * 0.09);
            const footY = crestY + height * 0.2;
            const slope = `M${crestX} ${crestY}Q${crestX - 260} ${footY} -300 ${footY}V${height}`;
            return `<path d="${slope}H${width + 300}V${footY}Q${crestX + 260} ${footY - 60} ${crestX} ${crestY}Z"
                fill="hsl(${34 - index * 3}, 78%, ${74 - index * 5}%)"/>
            <path d="${slope}H${crestX + 200}C${crestX - 260} ${footY} ${crestX + 150} ${crestY + 90} ${crestX} ${crestY}Z"
                fill="hsl(${14 - index * 2}, 48%, ${54 - index * 7}%)"/>`;
        })
    );
}

export const SCENES = [
    drawSailboat,
    drawPineForest,
    drawBalloons,
    drawSkyline,
    drawDunes,
    drawMountains,
];
