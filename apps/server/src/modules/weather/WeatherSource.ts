export type Weather = { summary: string | null; temperatureC: number | null; observedAt: string };

export interface WeatherSource {
    /** Resolves to null if the source has no record. Rejects if a retry could succeed. */
    lookup(lat: number, lng: number, time: Date): Promise<Weather | null>;
}
