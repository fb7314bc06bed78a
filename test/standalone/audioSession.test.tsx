import { screen } from '@testing-library/react-native';

import { emitEngineEvent } from '@/test/support/engineEvents';
import { createFakeServices } from '@/test/support/fakeServices';
import { tapButton } from '@/test/support/gestures';
import { renderApp } from '@/test/support/renderApp';

const RUNNING_STATUS = { state: 'running', sampleRateHz: 48000, bufferFrames: 256 };
const FAILED_STATUS = { state: 'failed', reason: 'No audio output is available.' };

describe('an interruption', () => {
  function renderInterruptedApp() {
    const { engine } = renderApp();
    emitEngineEvent(engine, 'interrupted', { phase: 'began' });
    emitEngineEvent(engine, 'audioStatusChanged', { state: 'stopped' });
    return engine;
  }

  test('shows a notice', () => {
    renderInterruptedApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/Audio is paused/);
  });

  test('removes its notice when it ends', () => {
    emitEngineEvent(renderInterruptedApp(), 'interrupted', { phase: 'ended' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('removes its notice when audio runs again with no reported end', () => {
    emitEngineEvent(renderInterruptedApp(), 'audioStatusChanged', RUNNING_STATUS);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers Resume, which starts audio', () => {
    const engine = renderInterruptedApp();
    engine.startAudio.mockClear();

    tapButton('Resume');

    expect(engine.startAudio).toHaveBeenCalledTimes(1);
  });
});

describe('an audio failure at launch', () => {
  function setStartResult(engine, status) {
    engine.startAudio.mockImplementation(() => engine.emit('audioStatusChanged', status));
  }

  function renderFailedApp() {
    const services = createFakeServices();
    setStartResult(services.engine, FAILED_STATUS);
    return renderApp({ services }).engine;
  }

  test('shows a banner with the reason', () => {
    renderFailedApp();

    expect(screen.getByText('Audio couldn’t start')).toBeOnTheScreen();
    expect(screen.getByText(FAILED_STATUS.reason)).toBeOnTheScreen();
  });

  test('is cleared by a successful Retry', () => {
    setStartResult(renderFailedApp(), RUNNING_STATUS);

    tapButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('does not count the engine’s own attempts as retries', () => {
    emitEngineEvent(renderFailedApp(), 'audioStatusChanged', FAILED_STATUS);

    expect(screen.getByText('Audio couldn’t start')).toBeOnTheScreen();
  });

  test('is reported again by a failed Retry', () => {
    renderFailedApp();

    tapButton('Retry');

    expect(screen.getByText('Still no audio after 2 tries')).toBeOnTheScreen();
  });
});
