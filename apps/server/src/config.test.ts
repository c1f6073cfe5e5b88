import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const PUBLIC_URL = 'https://photos.example';

it.each([
    ['PUBLIC_URL', undefined],
    ['PUBLIC_URL', 'photos.example'],
    ['PUBLIC_URL', 'https://example.com/photos'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'nginx'],
    ['RATE_LIMIT_ENABLED', 'sometimes'],
])('names %s when its value is %s', (name, value) => {
    expect(() => parseConfig({ PUBLIC_URL, [name]: value })).toThrow(name);
});

it('uses the default for an empty variable', () => {
    expect(parseConfig({ PUBLIC_URL, PORT: '' }).PORT).toBe(3000);
});

it('reduces PUBLIC_URL to its origin', () => {
    expect(parseConfig({ PUBLIC_URL: 'https://Photos.Example/\r' }).PUBLIC_URL).toBe(PUBLIC_URL);
});
