import { screen } from '@testing-library/react-native';
import { pressButton, TestApp } from '@/testing/TestApp';

let app;
beforeEach(async () => {
    app = new TestApp();
    app.services.platformSignIn.google = jest.fn(async () => 'identity-token');
    app.server.routes['GET /auth/providers'] = () => ({ providers: ['apple', 'google'] });
    app.server.routes['POST /auth/platform'] = () => app.session;
    await app.services.secureStorage.removeItem('session');
    await app.launch();
});

it('offers only the providers that the device also supports', () => {
    expect(screen.getByLabelText(/^Continue with/)).toHaveTextContent(/Google$/);
});

it('exchanges the identity token for a session', async () => {
    await pressButton('Continue with Google');

    expect(app.server.listRequests('POST /auth/platform')).toMatchObject([
        { body: { provider: 'google', identityToken: 'identity-token' } },
    ]);
    expect(screen.getByTestId('feed-list')).toBeOnTheScreen();
});

it('stays on Welcome without an error if the member cancels', async () => {
    app.services.platformSignIn.google.mockResolvedValue(null);

    await pressButton('Continue with Google');

    expect(screen.getByLabelText('Create account')).toBeOnTheScreen();
    expect(app.services.dialogs.showMessage).not.toHaveBeenCalled();
});
