import { act, screen } from '@testing-library/react-native';

import { INIT_PATCH } from '@/src/patch/flatPatch';
import { PLOT_INSET } from '@/src/screens/partial-editor/plotGeometry';

import { readEnginePatch } from './fakeEngine';
import { renderAppWithPatch, reportLayout, TABLET_SIZE } from './renderApp';

const PLOT_SIZE = { width: 640, height: 300 };

/** Opens the partial editor on Init, with `oscillatorFields` applied to Osc 1. */
export function renderPartialEditor(
  oscillatorFields = {},
  { size = TABLET_SIZE, cardSize = { width: 1170, height: 540 }, initialUrl = '/partials' } = {},
) {
  const osc = [{ ...INIT_PATCH.osc[0], ...oscillatorFields }, INIT_PATCH.osc[1]];
  const services = renderAppWithPatch({ osc }, { size, initialUrl });
  const width = PLOT_SIZE.width + 2 * PLOT_INSET;
  reportLayout(screen.getByTestId('partial-editor'), cardSize);
  reportLayout(screen.getByTestId('partial-canvas'), {
    width,
    height: PLOT_SIZE.height + 2 * PLOT_INSET,
  });
  reportLayout(screen.getByTestId('partial-axis', { hidden: true }), { width, height: 26 });
  act(() => jest.runAllTicks());
  const getLevels = (oscillatorIndex = 0) =>
    readEnginePatch(services.engine).osc[oscillatorIndex].partials;
  return { ...services, getLevels };
}

export function getBar(partialNumber) {
  return screen.getByLabelText(`Partial ${partialNumber}`);
}

/** The point of the canvas at `level` on a bar. */
export function getBarPoint(partialNumber, level, partialCount = 16) {
  return {
    x: PLOT_INSET + (PLOT_SIZE.width * (partialNumber - 0.5)) / partialCount,
    y: PLOT_INSET + PLOT_SIZE.height * (1 - level),
  };
}
