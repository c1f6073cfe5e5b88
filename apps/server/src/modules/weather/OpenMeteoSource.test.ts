import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { OpenMeteoSource } from './OpenMeteoSource.ts';

async function lookUpWithResponse(statusCode, hourly?) {
    let query;
    await using server = Fastify({ forceCloseConnections: true });
    server.get('/v1/forecast', (request, reply) => {
        query = request.query;
        return reply.code(statusCode).send({ hourly });
    });
    const source = new OpenMeteoSource(await server.listen({ host: '127.0.0.1', port: 0 }));
    const weather = await source.lookup(46.48, 11.77, new Date('2027-01-07T12:48:00Z'));
    return { query, weather };
}

const lightRain = { temperature_2m: [12.5], weather_code: [61] };

it('requests the nearest hour in GMT', async () => {
    const { query } = await lookUpWithResponse(200, lightRain);

    expect(query).toEqual({
        latitude: '46.48',
        longitude: '11.77',
        hourly: 'temperature_2m,weather_code',
        start_hour: '2027-01-07T13:00',
        end_hour: '2027-01-07T13:00',
    });
});

it('converts the WMO code to a summary', async () => {
    const { weather } = await lookUpWithResponse(200, lightRain);

    expect(weather).toEqual({
        summary: 'Light rain',
        temperatureC: 12.5,
        observedAt: '2027-01-07T13:00:00.000Z',
    });
});

it('passes null values through', async () => {
    const { weather } = await lookUpWithResponse(200, {
        temperature_2m: [null],
        weather_code: [null],
    });

    expect(weather).toMatchObject({ summary: null, temperatureC: null });
});

it('resolves to null for a date out of range', async () => {
    expect((await lookUpWithResponse(400)).weather).toBeNull();
});

it('rejects after a server error', async () => {
    await expect(lookUpWithResponse(503)).rejects.toThrow('503');
});
