import { screen } from '@testing-library/react-native';

import { INIT_FLAT_PATCH } from '@/src/patch/flatPatch';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { listRoutes } from '@/src/patch/routes';
import { emitEngineEvent } from '@/test/support/engineEvents';
import { tapButton } from '@/test/support/gestures';
import { renderModulationMatrix } from '@/test/support/modulationHarness';
import { PHONE_SIZE, resizeCompactPage } from '@/test/support/renderApp';

const FULL_MESSAGE = 'All 16 routes are in use. Delete one to add another.';

test('an empty matrix says how to add a route', () => {
  renderModulationMatrix();

  expect(screen.getByText('No routes – tap + to add.')).toBeVisible();
});

test('a new route has an id and no effect yet', () => {
  const { getRoutes } = renderModulationMatrix();

  tapButton('Add route');

  expect(getRoutes()).toEqual([
    {
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      source: 'lfo1',
      destination: 'osc1Pitch',
      amount: 0,
    },
  ]);
});

test('the heading counts a new route', () => {
  renderModulationMatrix();

  tapButton('Add route');

  expect(screen.getByText('1 of 16 routes')).toBeVisible();
});

test('a new route does not inherit an amount that a host left in its slot', () => {
  const { engine, getRoutes } = renderModulationMatrix();
  const { address } = PARAMETERS.routes[0].amount;
  engine.setParameter(address, 0.9);
  emitEngineEvent(engine, 'parametersChanged', { changes: [{ address, value: 0.9 }] });

  tapButton('Add route');

  expect(getRoutes()[0].amount).toBe(0);
});

test('the 16th route disables adding and the matrix says why', () => {
  renderModulationMatrix(Array(15).fill({}));

  tapButton('Add route');

  expect(screen.getByLabelText('Add route')).toBeDisabled();
  expect(screen.getByText(FULL_MESSAGE)).toBeVisible();
});

test('deleting from a full matrix enables adding', () => {
  renderModulationMatrix(Array(16).fill({}));

  tapButton('Delete Route 7');

  expect(screen.getByLabelText('Add route')).toBeEnabled();
  expect(screen.queryByText(FULL_MESSAGE)).toBeNull();
});

test.each([
  ['Route 1 Source: LFO 1', 'Aftertouch', { source: 'aftertouch' }],
  ['Route 1 Destination: Osc 1 Pitch', 'LFO 2 Rate', { destination: 'lfo2Rate' }],
])('"%s" can be changed to %s', (pickerName, optionName, expectedFields) => {
  const { getRoutes } = renderModulationMatrix([{ amount: 0.2 }]);

  tapButton(pickerName);
  tapButton(optionName);

  expect(getRoutes()).toMatchObject([{ id: 'route-1', amount: 0.2, ...expectedFields }]);
});

test('a route to a section that is off says so', () => {
  renderModulationMatrix([{ destination: 'delay1Mix' }, { destination: 'osc1Level' }]);

  expect(screen.getByText(/is off$/)).toHaveTextContent('Delay 1 is off');
});

test('deleting a route moves no other', () => {
  const { engine } = renderModulationMatrix([{ amount: 0.1 }, { amount: 0.2 }, { amount: 0.3 }]);

  tapButton('Delete Route 2');

  const { values, routeIds } = engine.getPatch();
  expect(listRoutes(values)).toMatchObject([
    { slotIndex: 0, amount: 0.1 },
    { slotIndex: 2, amount: 0.3 },
  ]);
  expect(routeIds.slice(0, 3)).toEqual(['route-1', '', 'route-3']);
});

test('deleting a route resets its slot to the defaults', () => {
  const { engine } = renderModulationMatrix([{ source: 'env2', destination: 'master', amount: 1 }]);

  tapButton('Delete Route 1');

  expect(engine.getPatch()).toMatchObject(INIT_FLAT_PATCH);
});

test('one undo restores a deleted route with its id', () => {
  const { getRoutes } = renderModulationMatrix([
    { source: 'env2', destination: 'master', amount: 1 },
  ]);
  const expectedRoutes = getRoutes();
  tapButton('Delete Route 1');

  tapButton('Undo');

  expect(getRoutes()).toEqual(expectedRoutes);
});

test('Done returns to the panel', () => {
  renderModulationMatrix();

  tapButton('Done');

  expect(screen.queryByText('Modulation')).toBeNull();
});

test('on a phone the Mod tool edits routes in place', () => {
  const { getRoutes } = renderModulationMatrix([{}], { size: PHONE_SIZE, initialUrl: '/' });
  resizeCompactPage();
  tapButton('Mod');

  tapButton('Increase Route 1 Amount');

  expect(getRoutes()[0].amount).toBe(0.001);
});
