import { act, render } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { audio } from './audio';

jest.mock('expo-audio', () => ({
    RecordingPresets: {},
    createAudioPlayer: jest.fn(),
    useAudioRecorder: jest.fn(),
    setAudioModeAsync: jest.fn(async () => {}),
}));

function createSharedObject(methodNames) {
    const methods = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
    const addListener = jest.fn(() => ({ remove: jest.fn() }));
    return {
        ...methods,
        addListener,
        emitStatus: (status) => addListener.mock.lastCall[1](status),
    };
}

describe('Recorder', () => {
    let recorder, onFinish, view;
    beforeEach(async () => {
        recorder = createSharedObject(['prepareToRecordAsync', 'record']);
        useAudioRecorder.mockReturnValue(recorder);
        onFinish = jest.fn();
        view = await render(
            <audio.Recorder ref={null} maxDurationSeconds={30} onFinish={onFinish} />,
        );
    });

    it('lets the native recorder stop at the maximum duration', () => {
        expect(recorder.record).toHaveBeenCalledWith({ forDuration: 30 });
    });

    it.each([
        [false, 'file:///clip.m4a'],
        [true, null],
    ])('finishes, when hasError is %s, with %s', (hasError, expectedUri) => {
        recorder.emitStatus({ isFinished: true, hasError, url: 'file:///clip.m4a' });

        expect(onFinish).toHaveBeenCalledWith(expectedUri);
    });

    it('leaves the recording session when it unmounts', async () => {
        await view.unmount();

        expect(setAudioModeAsync).toHaveBeenLastCalledWith({
            allowsRecording: false,
            playsInSilentMode: true,
        });
    });
});

it('releases a player that is stopped before its playback starts', async () => {
    const player = createSharedObject(['play', 'pause', 'remove', 'release']);
    createAudioPlayer.mockReturnValue(player);
    const stopPlayback = audio.playClip({ uri: 'file:///clip.m4a' }, jest.fn());

    await act(async () => stopPlayback());

    expect(player.release.mock.invocationCallOrder[0]).toBeGreaterThan(
        player.play.mock.invocationCallOrder[0],
    );
});
