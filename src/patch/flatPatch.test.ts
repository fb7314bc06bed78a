import { flattenPatch, INIT_FLAT_PATCH, INIT_PATCH, unflattenPatch } from './flatPatch';
import { PARAMETERS } from './parameterTable';

const ROUTE = { id: 'route-id', source: 'env2', destination: 'master', amount: -0.25 };
const createUuid = () => 'created-id';

test('Init plays a sine on the first oscillator only', () => {
  expect(INIT_PATCH.osc).toMatchObject([
    { enabled: true, partials: [1, ...Array(63).fill(0)] },
    { enabled: false },
  ]);
});

test('a patch survives flattening and unflattening', () => {
  const patch = { ...INIT_PATCH, voiceMode: 'monoLegato', glideMs: 12.5, routes: [ROUTE] };

  expect(unflattenPatch(flattenPatch(patch), createUuid)).toEqual(patch);
});

test('a choice is flattened to its option index', () => {
  const { values } = flattenPatch({ ...INIT_PATCH, voiceMode: 'monoLegato' });

  expect(values[PARAMETERS.voiceMode.address]).toBe(2);
});

test('an enabled route slot without an id receives one', () => {
  const values = INIT_FLAT_PATCH.values.with(PARAMETERS.routes[5].enabled.address, 1);

  const { routes } = unflattenPatch({ ...INIT_FLAT_PATCH, values }, createUuid);

  expect(routes).toMatchObject([{ id: 'created-id' }]);
});
