import { readEnginePatch } from './fakeEngine';
import { renderAppWithPatch } from './renderApp';

/** Opens the modulation matrix on Init, with one route for each item of `routeFields`. */
export function renderModulationMatrix(routeFields = [], options = {}) {
  const routes = routeFields.map((fields, index) => ({
    id: `route-${index + 1}`,
    source: 'lfo1',
    destination: 'osc1Pitch',
    amount: 0,
    ...fields,
  }));
  const services = renderAppWithPatch({ routes }, { initialUrl: '/modulation', ...options });
  return { ...services, getRoutes: () => readEnginePatch(services.engine).routes };
}
