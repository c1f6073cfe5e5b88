import type { Weather, WeatherSource } from '@shortroll/server/modules/weather/WeatherSource';

export class FakeWeatherSource implements WeatherSource {
    async lookup(): Promise<Weather> {
        return { summary: 'Light rain', temperatureC: 12.5, observedAt: '2024-05-02T08:10:00Z' };
    }
}
