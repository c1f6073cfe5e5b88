import { screen } from '@testing-library/react-native';
import { TestApp } from '@/testing/TestApp';

jest.mock('@/components/feed/FeedHeader', () => ({
    FeedHeader() {
        throw new TypeError('a private caption\n    at its second line');
    },
}));

let app;
beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app = new TestApp();
    await app.launch();
});

it('offers to try again after a render error', () => {
    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
});

it('reports the error class and the stack without the message', () => {
    const [{ body }] = app.server.listRequests('POST /crash-reports');

    expect(body.errorClass).toBe('TypeError');
    expect(body.stackFrames[0]).toContain('FeedHeader');
    expect(JSON.stringify(body)).not.toMatch(/private caption|second line/);
});
