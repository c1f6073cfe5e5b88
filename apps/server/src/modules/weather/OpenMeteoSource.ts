import { z } from 'zod';
import { formatTimestamp, HOUR_MS } from '../../clock.ts';
import type { Weather, WeatherSource } from './WeatherSource.ts';

const REQUEST_TIMEOUT_MS = 10_000;

const SUMMARIES_BY_WMO_CODE: Record<number, string> = {
    0: 'Clear',
    1: 'Mostly clear',
    2: 'Partly cloudy',
    3: 'Overcast',
    45: 'Fog',
    48: 'Freezing fog',
    51: 'Light drizzle',
    53: 'Drizzle',
    55: 'Heavy drizzle',
    56: 'Freezing drizzle',
    57: 'Freezing drizzle',
    61: 'Light rain',
    63: 'Rain',
    65: 'Heavy rain',
    66: 'Freezing rain',
    67: 'Freezing rain',
    71: 'Light snow',
    73: 'Snow',
    75: 'Heavy snow',
    77: 'Snow grains',
    80: 'Light showers',
    81: 'Showers',
    82: 'Heavy showers',
    85: 'Snow showers',
    86: 'Heavy snow showers',
    95: 'Thunderstorm',
    96: 'Thunderstorm with hail',
    99: 'Thunderstorm with hail',
};

const hourlyValueSchema = z.tuple([z.number().nullable()]);
const forecastSchema = z.object({
    hourly: z.object({ temperature_2m: hourlyValueSchema, weather_code: hourlyValueSchema }),
});

/** A client of the operator's own Open-Meteo server. */
export class OpenMeteoSource implements WeatherSource {
    readonly #forecastUrl: string;

    constructor(baseUrl: string) {
        this.#forecastUrl = `${baseUrl.replace(/\/$/, '')}/v1/forecast`;
    }

    async lookup(lat: number, lng: number, time: Date): Promise<Weather | null> {
        const observedAt = formatTimestamp(Math.round(time.getTime() / HOUR_MS) * HOUR_MS);
        const hour = observedAt.slice(0, 'YYYY-MM-DDTHH:MM'.length);
        const query = new URLSearchParams({
            latitude: String(lat),
            longitude: String(lng),
            hourly: 'temperature_2m,weather_code',
            start_hour: hour,
            end_hour: hour,
        });
        const response = await fetch(`${this.#forecastUrl}?${query}`, {
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        });
        // Open-Meteo answers 400 for a date outside its data.
        if (response.status === 400) {
            return null;
        }
        if (!response.ok) {
            throw new Error(`WEATHER_API_URL answered status ${response.status}`);
        }
        const { hourly } = forecastSchema.parse(await response.json());
        const [weatherCode] = hourly.weather_code;
        const summary = weatherCode === null ? null : (SUMMARIES_BY_WMO_CODE[weatherCode] ?? null);
        return { summary, temperatureC: hourly.temperature_2m[0], observedAt };
    }
}
