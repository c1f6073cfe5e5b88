import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRoot } from '@/AppRoot';
import { clearSession } from '@/stores/sessionStore';
import { createSession } from './factories';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { FakeFeed } from './FakeFeed';
import { FakeServer } from './FakeServer';

// expo-router's testing library installs a Reanimated mock that lacks these two exports.
Object.assign(jest.requireMock('react-native-reanimated'), {
    isSharedValue: () => false,
    LayoutAnimationConfig: ({ children }) => children,
});

/** Lets chained zero-delay timers and FlatList's render batches run. */
const SETTLE_TIME_MS = 60;

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
    // React flushes effects when `act` returns, so a long interval is split into steps.
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 250) {
        await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 250)));
    }
}

export async function runAndSettle(action) {
    await act(async () => action());
    await advanceTime();
}

export async function pressButton(label) {
    await fireEvent.press(screen.getAllByLabelText(label)[0]);
    await advanceTime();
}

/** Everything in AsyncStorage, as one string. */
export async function readPersistedData() {
    return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

/** The real routes and components, on fake device services and a fake server. */
export class TestApp {
    services = createFakeDeviceServices();
    server = new FakeServer();
    feed = new FakeFeed(this.server);
    session = createSession();

    constructor() {
        this.server.routes['GET /me'] = () => this.session.user;
        this.server.routes['POST /auth/login'] = () => this.session;
        this.services.secureStorage.setItem('session', JSON.stringify(this.session));
    }

    /** A cold start: only AsyncStorage and the secure storage carry over. */
    async launch() {
        await this.view?.unmount();
        clearSession();
        this.view = await render(
            <AppRoot services={this.services} routes={getMockContext('./src/app')} />,
        );
        await advanceTime();
    }

    async signIn() {
        await pressButton('Sign in');
        await fireEvent.changeText(screen.getByLabelText('Email'), 'name@example.com');
        await fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
        await pressButton('Sign in');
    }

    setOnline(isOnline) {
        this.server.isReachable = isOnline;
        this.services.deviceState.isOnline = isOnline;
        return runAndSettle(() => this.services.deviceState.onConnectivityChange(isOnline));
    }

    setForeground(isForeground) {
        return runAndSettle(() => this.services.deviceState.onForegroundChange(isForeground));
    }

    receiveFrame(frame) {
        return runAndSettle(() => this.server.sendFrame(frame));
    }

    selectDialogOption(label) {
        const [{ options }] = this.services.dialogs.showOptions.mock.lastCall;
        return runAndSettle(options.find((option) => option.label === label).onSelect);
    }
}
