import { screen, within } from '@testing-library/react-native';

import { INIT_PATCH } from '@/src/patch/flatPatch';
import { getParameterName } from '@/src/patch/parameter';
import { PARAMETER_LIST, PARAMETERS } from '@/src/patch/parameterTable';
import { tapButton, tapElement } from '@/test/support/gestures';
import {
  PHONE_SIZE,
  renderAppWithPatch,
  resizeApp,
  resizeCompactPage,
} from '@/test/support/renderApp';
import { advanceTime } from '@/test/support/timers';

/** Routes and partials have their own editors, and a division replaces a knob only under Sync. */
const PANEL_PARAMETER_NAMES = PARAMETER_LIST.map(getParameterName).filter(
  (name) => !/^Route|Partial \d|Division/.test(name),
);

function listVisibleParameterNames() {
  const labels = screen
    .getAllByLabelText(/./)
    .map((element) => element.props.accessibilityLabel?.split(':')[0]);
  return PANEL_PARAMETER_NAMES.filter((name) => labels.includes(name));
}

function createDelays(firstDelay, secondDelay) {
  return [
    { ...INIT_PATCH.delay[0], ...firstDelay },
    { ...INIT_PATCH.delay[1], ...secondDelay },
  ];
}

function resizeToPhone(pageSize) {
  resizeApp(PHONE_SIZE);
  resizeCompactPage(pageSize);
}

test.each([
  ['landscape', { width: 1194, height: 790 }],
  ['portrait', { width: 834, height: 1150 }],
])('the %s tablet panel has a control for every parameter', (_name, size) => {
  renderAppWithPatch({}, { size });

  expect(listVisibleParameterNames()).toEqual(PANEL_PARAMETER_NAMES);
});

test('the phone’s pages together have a control for every parameter', () => {
  renderAppWithPatch();
  resizeToPhone();

  const names = ['Osc 1', 'Osc 2', 'Noise', 'LFOs', 'LFO 2', 'Delays', 'Delay 2', 'Master'].flatMap(
    (buttonName) => {
      tapButton(buttonName);
      return listVisibleParameterNames();
    },
  );

  expect(names.toSorted()).toEqual(PANEL_PARAMETER_NAMES.toSorted());
});

test('a narrow, low window shows the envelope on a second page', () => {
  renderAppWithPatch();
  resizeToPhone({ width: 351, height: 156 });

  tapButton('Show envelope');

  expect(screen.getByLabelText('Osc 1 Release')).toBeOnTheScreen();
});

test('a segment sends its option to the engine', () => {
  const { engine } = renderAppWithPatch();

  tapButton('Osc 1 Partial Count: 64');

  expect(engine.setParameter).toHaveBeenCalledWith(PARAMETERS.osc[0].partialCount.address, 2);
});

test('the power switch enables an oscillator', () => {
  const { engine } = renderAppWithPatch();

  tapElement(screen.getByLabelText('Osc 2 Power'));

  expect(engine.setParameter).toHaveBeenCalledWith(PARAMETERS.osc[1].enabled.address, 1);
});

test('acceptance 7: feedback 0.9 and cross-feedback 0.9 read 0.95 in total', () => {
  renderAppWithPatch({
    delay: createDelays({ enabled: true, feedback: 0.9, crossFeedback: 0.9 }, { enabled: true }),
  });

  expect(screen.getByLabelText('Delay 1 Total feedback')).toHaveAccessibilityValue({
    text: '0.95',
  });
});

test('cross-feedback does not count while the other delay is off', () => {
  renderAppWithPatch({ delay: createDelays({ enabled: true, feedback: 0.4, crossFeedback: 0.3 }) });

  expect(screen.getByLabelText('Delay 1 Total feedback')).toHaveAccessibilityValue({
    text: '0.40',
  });
});

test('a division longer than the delay line shows the halved time', () => {
  renderAppWithPatch({ delay: createDelays({ sync: true, division: '4bars' }) });

  expect(within(screen.getByLabelText('Delay 1 Division')).getByText('→ 2.00 s')).toBeOnTheScreen();
});

test.each([
  ['poly', 'Has no effect now.'],
  ['monoLegato', ''],
])('in %s mode the Glide knob’s hint is "%s"', (voiceMode, expectedHint) => {
  renderAppWithPatch({ voiceMode });

  expect(screen.getByLabelText('Voice Glide')).toHaveProp('accessibilityHint', expectedHint);
});

describe('with a route from LFO 2 to the master level', () => {
  beforeEach(() => {
    renderAppWithPatch({
      routes: [{ id: 'route-id', source: 'lfo2', destination: 'master', amount: 0.1 }],
    });
  });

  test('the master knob shows a modulation arc', () => {
    expect(
      within(screen.getByLabelText('Master Level')).getByTestId('modulation-arc'),
    ).toBeOnTheScreen();
  });

  test('the LFO counts the route', () => {
    expect(screen.getByText('1 route')).toBeOnTheScreen();
  });
});

describe('while the engine plays', () => {
  beforeEach(() => {
    const { engine } = renderAppWithPatch();
    engine.getMeterLevels.mockReturnValue({ leftPeak: 0.5, rightPeak: 0.25, activeVoiceCount: 3 });
    advanceTime(400);
  });

  test('the meter shows the higher peak in decibels', () => {
    expect(screen.getByText('−6.0 dB')).toBeOnTheScreen();
  });

  test('the voice count is shown', () => {
    expect(screen.getByText('3 of 8')).toBeOnTheScreen();
  });
});
