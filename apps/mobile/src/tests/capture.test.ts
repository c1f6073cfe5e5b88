import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createMediaKey } from '@/testing/factories';
import { pressButton, runAndSettle, TestApp } from '@/testing/TestApp';

let app;
beforeEach(async () => {
    app = new TestApp();
    const [post] = app.feed.publishPosts(1);
    Object.assign(post, { ambientAudioKey: createMediaKey(), voiceNoteKey: createMediaKey() });
    await app.launch();
});

async function openExtrasStep(sourceLabel = 'Take photo') {
    await pressButton('Capture');
    await pressButton(sourceLabel);
    await pressButton('Next');
}

describe('camera', () => {
    it('asks for no permission before the Capture tab is opened', () => {
        expect(app.services.camera.requestPermission).not.toHaveBeenCalled();
    });

    it('links to the settings after a denial', async () => {
        app.services.camera.requestPermission.mockResolvedValue(false);
        await pressButton('Capture');

        await pressButton('Open Settings');

        expect(app.services.dialogs.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('is active only while its tab is focused', async () => {
        const isCameraActive = () => app.services.camera.CameraView.mock.lastCall[0].isActive;
        await pressButton('Capture');
        expect(isCameraActive()).toBe(true);

        await pressButton('Search');

        expect(isCameraActive()).toBe(false);
    });
});

describe('Extras step', () => {
    it('links to the settings after a microphone denial', async () => {
        app.services.audio.requestMicrophonePermission.mockResolvedValue(false);
        await openExtrasStep();

        await pressButton('Record voice note');
        await app.selectDialogOption('Open Settings');

        expect(app.services.dialogs.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('keeps the caption and the recording after going back a step', async () => {
        await openExtrasStep();
        await fireEvent.changeText(screen.getByLabelText('Caption'), 'Half a thought');
        await pressButton('Record voice note');
        await pressButton('Stop recording');

        await runAndSettle(router.back);
        await pressButton('Next');

        expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Half a thought');
        expect(screen.getByLabelText('Play clip')).toBeOnTheScreen();
    });

    it('disables the location switch for a library photo without GPS tags', async () => {
        await openExtrasStep('Choose from library');

        expect(screen.getByText('This photo has no location')).toBeOnTheScreen();
    });
});

describe('playback', () => {
    it('does not start by itself', () => {
        expect(screen.getByLabelText('Play sound')).toBeOnTheScreen();
        expect(app.services.audio.playClip).not.toHaveBeenCalled();
    });

    it('stops a clip when another starts', async () => {
        await pressButton('Play sound');

        await pressButton('Play voice note');

        const stopCounts = app.services.audio.playClip.mock.results.map(
            ({ value }) => value.mock.calls.length,
        );
        expect(stopCounts).toEqual([1, 0]);
    });
});
