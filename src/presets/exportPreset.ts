import { XMLBuilder } from 'fast-xml-parser';

import { flattenPatch, getParameterValue, type ParameterValues } from '@/src/patch/flatPatch';
import type { Parameter } from '@/src/patch/parameter';
import { isParameter, PARAMETERS } from '@/src/patch/parameterTable';
import { PATCH_VERSION } from '@/src/patch/patch';

import type { PresetContent } from './preset';
import { formatParameterText } from './xml/parameterText';
import { ATTRIBUTE_PREFIX } from './xml/xmlElement';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  format: true,
});

/** One attribute for each parameter of `section`, a branch of `PARAMETERS`. */
function formatAttributes(section: object, values: ParameterValues): Record<string, string> {
  return Object.fromEntries(
    Object.entries(section)
      .filter(([, node]) => isParameter(node))
      .map(([name, parameter]) => [
        ATTRIBUTE_PREFIX + name,
        formatParameterText(parameter, getParameterValue(values, parameter)),
      ]),
  );
}

function formatPartials(partials: readonly Parameter[], values: ParameterValues): string {
  const levels = partials.map((parameter) => getParameterValue(values, parameter));
  const levelCount = Math.max(1, levels.findLastIndex((level) => level !== 0) + 1);
  return levels.slice(0, levelCount).join(' ');
}

export function exportPreset({ name, category, patch }: PresetContent): string {
  const { values, routeIds } = flattenPatch(patch);
  const usedRouteSlots = PARAMETERS.routes.slice(0, patch.routes.length);

  return builder.build({
    preset: {
      [`${ATTRIBUTE_PREFIX}version`]: PATCH_VERSION,
      name,
      category,
      patch: {
        ...formatAttributes(PARAMETERS, values),
        osc: PARAMETERS.osc.map((oscillator) => ({
          ...formatAttributes(oscillator, values),
          partials: formatPartials(oscillator.partials, values),
          env: formatAttributes(oscillator.env, values),
        })),
        noise: formatAttributes(PARAMETERS.noise, values),
        lfo: PARAMETERS.lfo.map((lfo) => formatAttributes(lfo, values)),
        delay: PARAMETERS.delay.map((delay) => formatAttributes(delay, values)),
        route: usedRouteSlots.map(({ source, destination, amount }, slotIndex) => ({
          [`${ATTRIBUTE_PREFIX}id`]: routeIds[slotIndex],
          ...formatAttributes({ source, destination, amount }, values),
        })),
      },
    },
  });
}
