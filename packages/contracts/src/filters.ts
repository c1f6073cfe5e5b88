/** Weights of the input's red, green and blue, then an offset. Channels range from 0 to 1. */
type MatrixRow = [number, number, number, number];

export type Filter = {
    /** Stored in posts, so an id never changes its meaning. */
    id: number;
    name: string;
    red: MatrixRow;
    green: MatrixRow;
    blue: MatrixRow;
    /** Darkening starts at `radius` (1 is a corner) and reaches `strength` in the corners. */
    vignette: { strength: number; radius: number };
};

export const MAX_FILTER_INTENSITY = 100;

export const FILTERS: Filter[] = [
    {
        id: 1,
        name: 'Clarendon',
        red: [1.41, -0.25, -0.02, -0.09],
        green: [-0.08, 1.28, -0.03, -0.08],
        blue: [-0.08, -0.27, 1.58, -0.06],
        vignette: { strength: 0.15, radius: 0.6 },
    },
    {
        id: 2,
        name: 'Nashville',
        red: [1.01, 0.08, 0.01, 0.01],
        green: [0.02, 0.92, 0.01, 0.05],
        blue: [0.01, 0.05, 0.61, 0.16],
        vignette: { strength: 0.1, radius: 0.6 },
    },
    {
        id: 3,
        name: 'Kelvin',
        red: [1.18, 0, 0, 0.07],
        green: [0, 1.0, 0, 0.02],
        blue: [0, 0, 0.71, 0],
        vignette: { strength: 0.2, radius: 0.5 },
    },
    {
        id: 4,
        name: 'Attic',
        red: [0.56, 0.23, 0.02, 0.14],
        green: [0.07, 0.71, 0.02, 0.13],
        blue: [0.06, 0.21, 0.46, 0.11],
        vignette: { strength: 0.25, radius: 0.45 },
    },
    {
        id: 5,
        name: 'Harbor',
        red: [0.73, 0.12, 0.01, -0.02],
        green: [0.04, 0.97, 0.01, 0],
        blue: [0.05, 0.16, 0.92, 0.03],
        vignette: { strength: 0.2, radius: 0.55 },
    },
    {
        id: 6,
        name: 'Apricot',
        red: [0.93, 0.03, 0, 0.17],
        green: [0.01, 0.84, 0, 0.12],
        blue: [0.01, 0.03, 0.74, 0.09],
        vignette: { strength: 0, radius: 0.6 },
    },
    {
        id: 7,
        name: 'Moss',
        red: [0.76, 0.17, 0.02, -0.01],
        green: [0.06, 1.0, 0.02, 0],
        blue: [0.04, 0.15, 0.65, 0],
        vignette: { strength: 0.35, radius: 0.45 },
    },
    {
        id: 8,
        name: 'Matinee',
        red: [1.94, -0.53, -0.05, -0.16],
        green: [-0.15, 1.47, -0.05, -0.15],
        blue: [-0.14, -0.47, 1.81, -0.14],
        vignette: { strength: 0.6, radius: 0.35 },
    },
    {
        id: 9,
        name: 'Lilac',
        red: [0.76, 0.13, 0.01, 0.12],
        green: [0.03, 0.73, 0.01, 0.08],
        blue: [0.04, 0.13, 0.75, 0.17],
        vignette: { strength: 0.1, radius: 0.6 },
    },
    {
        id: 10,
        name: 'Ember',
        red: [1.45, -0.1, -0.01, -0.09],
        green: [-0.02, 1.04, -0.01, -0.09],
        blue: [-0.02, -0.06, 0.97, -0.07],
        vignette: { strength: 0.45, radius: 0.4 },
    },
    {
        id: 11,
        name: 'Frost',
        red: [0.55, 0.33, 0.03, 0.09],
        green: [0.1, 0.84, 0.04, 0.12],
        blue: [0.11, 0.37, 0.56, 0.15],
        vignette: { strength: 0, radius: 0.6 },
    },
    {
        id: 12,
        name: 'Motel',
        red: [1.36, -0.17, -0.02, -0.14],
        green: [-0.05, 1.34, -0.02, -0.08],
        blue: [-0.03, -0.1, 0.85, 0.12],
        vignette: { strength: 0.4, radius: 0.4 },
    },
    {
        id: 13,
        name: 'Dusk',
        red: [0.64, 0.14, 0.01, 0.02],
        green: [0.04, 0.71, 0.01, 0],
        blue: [0.05, 0.16, 0.71, 0.07],
        vignette: { strength: 0.5, radius: 0.35 },
    },
    {
        id: 14,
        name: 'Walnut',
        red: [0.23, 0.77, 0.08, 0.05],
        green: [0.19, 0.64, 0.06, 0.04],
        blue: [0.14, 0.49, 0.05, 0.03],
        vignette: { strength: 0.35, radius: 0.45 },
    },
    {
        id: 15,
        name: 'Newsprint',
        red: [0.17, 0.57, 0.06, 0.17],
        green: [0.17, 0.57, 0.06, 0.17],
        blue: [0.17, 0.57, 0.06, 0.17],
        vignette: { strength: 0.05, radius: 0.6 },
    },
    {
        id: 16,
        name: 'Graphite',
        red: [0.31, 1.04, 0.1, -0.24],
        green: [0.31, 1.04, 0.1, -0.24],
        blue: [0.31, 1.04, 0.1, -0.24],
        vignette: { strength: 0.5, radius: 0.4 },
    },
];

export function findFilter(filterId: number | null): Filter | undefined {
    return FILTERS.find((filter) => filter.id === filterId);
}
