import {
  DIVISION_LABELS,
  LFO_SHAPE_LABELS,
  MOD_DESTINATION_LABELS,
  MOD_SOURCE_LABELS,
  NOISE_MODE_LABELS,
  PARTIAL_COUNT_LABELS,
  RESOLUTION_LABELS,
  VOICE_MODE_LABELS,
} from './optionLabels';
import type {
  ChoiceParameter,
  NumberParameter,
  Parameter,
  ParameterUnit,
  ToggleParameter,
} from './parameter';
import {
  DIVISIONS,
  LFO_SHAPES,
  MAX_PARTIAL_COUNT,
  MAX_ROUTE_COUNT,
  MOD_DESTINATIONS,
  MOD_SOURCES,
  NOISE_MODES,
  PARTIAL_COUNTS,
  RESOLUTIONS,
  VOICE_MODES,
  type DelaySettings,
} from './patch';

/** Returns definition functions whose `offset` argument is relative to `baseAddress`. */
function createSection(section: string, baseAddress: number) {
  return {
    defineNumber(
      offset: number,
      label: string,
      unit: ParameterUnit,
      [min, max]: [number, number],
      defaultValue: number,
    ): NumberParameter {
      const taper = unit === 'milliseconds' || unit === 'hertz' ? 'logarithmic' : 'linear';
      const isInteger = unit === 'semitones';
      const identity = { address: baseAddress + offset, section, label };
      return { kind: 'number', ...identity, min, max, defaultValue, unit, taper, isInteger };
    },

    defineChoice<Option extends string | number>(
      offset: number,
      label: string,
      options: readonly Option[],
      labels: Record<Option, string>,
      defaultOption: NoInfer<Option>,
    ): ChoiceParameter<Option> {
      const identity = { address: baseAddress + offset, section, label };
      const range = { min: 0, max: options.length - 1 };
      const defaultValue = options.indexOf(defaultOption);
      const optionLabels = options.map((option) => labels[option]);
      return { kind: 'choice', ...identity, ...range, defaultValue, options, optionLabels };
    },

    defineToggle(offset: number, label: string, isOnByDefault: boolean): ToggleParameter {
      const identity = { address: baseAddress + offset, section, label };
      return { kind: 'toggle', ...identity, min: 0, max: 1, defaultValue: Number(isOnByDefault) };
    },
  };
}

function defineVoice(baseAddress: number) {
  const { defineChoice, defineNumber } = createSection('Voice', baseAddress);
  return {
    voiceMode: defineChoice(0, 'Mode', VOICE_MODES, VOICE_MODE_LABELS, 'poly'),
    glideMs: defineNumber(1, 'Glide', 'milliseconds', [0, 2000], 0),
    velocitySens: defineNumber(2, 'Velocity', 'percent', [0, 1], 0.5),
  };
}

function defineMaster(baseAddress: number) {
  const { defineNumber } = createSection('Master', baseAddress);
  return { masterLevel: defineNumber(0, 'Level', 'percent', [0, 1], 0.8) };
}

function defineNoise(baseAddress: number) {
  const { defineChoice, defineNumber } = createSection('Noise', baseAddress);
  return {
    mode: defineChoice(0, 'Mode', NOISE_MODES, NOISE_MODE_LABELS, 'lofi'),
    level: defineNumber(1, 'Level', 'percent', [0, 1], 0),
  };
}

function definePartials(section: string, baseAddress: number) {
  const { defineNumber } = createSection(section, baseAddress);
  return Array.from({ length: MAX_PARTIAL_COUNT }, (_, index) =>
    defineNumber(index, `Partial ${index + 1}`, 'percent', [0, 1], index === 0 ? 1 : 0),
  );
}

function defineOscillator(
  section: string,
  baseAddress: number,
  { partialsAddress, isEnabled }: { partialsAddress: number; isEnabled: boolean },
) {
  const { defineChoice, defineNumber, defineToggle } = createSection(section, baseAddress);
  return {
    enabled: defineToggle(0, 'Power', isEnabled),
    partialCount: defineChoice(1, 'Partial Count', PARTIAL_COUNTS, PARTIAL_COUNT_LABELS, 16),
    resolution: defineChoice(2, 'Resolution', RESOLUTIONS, RESOLUTION_LABELS, 'modern'),
    level: defineNumber(3, 'Level', 'percent', [0, 1], 0.8),
    coarse: defineNumber(4, 'Coarse', 'semitones', [-24, 24], 0),
    fine: defineNumber(5, 'Fine', 'cents', [-100, 100], 0),
    env: {
      attackMs: defineNumber(6, 'Attack', 'milliseconds', [0, 10000], 5),
      decayMs: defineNumber(7, 'Decay', 'milliseconds', [0, 10000], 300),
      sustain: defineNumber(8, 'Sustain', 'percent', [0, 1], 0.8),
      releaseMs: defineNumber(9, 'Release', 'milliseconds', [0, 20000], 250),
    },
    partials: definePartials(section, partialsAddress),
  };
}

function defineLfo(section: string, baseAddress: number) {
  const { defineChoice, defineNumber, defineToggle } = createSection(section, baseAddress);
  return {
    shape: defineChoice(0, 'Shape', LFO_SHAPES, LFO_SHAPE_LABELS, 'sine'),
    sync: defineToggle(1, 'Sync', false),
    rateHz: defineNumber(2, 'Rate', 'hertz', [0.01, 20], 5),
    division: defineChoice(3, 'Division', DIVISIONS, DIVISION_LABELS, '1/4'),
    retrigger: defineToggle(4, 'Retrigger', false),
  };
}

function defineDelay(
  section: string,
  baseAddress: number,
  defaults: Pick<DelaySettings, 'timeMs' | 'division'>,
) {
  const { defineChoice, defineNumber, defineToggle } = createSection(section, baseAddress);
  return {
    enabled: defineToggle(0, 'Power', false),
    sync: defineToggle(1, 'Sync', false),
    timeMs: defineNumber(2, 'Time', 'milliseconds', [1, 2000], defaults.timeMs),
    division: defineChoice(3, 'Division', DIVISIONS, DIVISION_LABELS, defaults.division),
    feedback: defineNumber(4, 'Feedback', 'percent', [0, 0.95], 0.3),
    crossFeedback: defineNumber(5, 'Cross', 'percent', [0, 0.95], 0),
    lpHz: defineNumber(6, 'Low-pass', 'hertz', [200, 20000], 20000),
    hpHz: defineNumber(7, 'High-pass', 'hertz', [20, 5000], 20),
    mix: defineNumber(8, 'Mix', 'percent', [0, 1], 0.25),
  };
}

function defineRouteSlots(baseAddress: number) {
  const addressesPerSlot = 4;
  return Array.from({ length: MAX_ROUTE_COUNT }, (_, slotIndex) => {
    const { defineChoice, defineNumber, defineToggle } = createSection(
      `Route ${slotIndex + 1}`,
      baseAddress + slotIndex * addressesPerSlot,
    );
    return {
      enabled: defineToggle(0, 'Enabled', false),
      source: defineChoice(1, 'Source', MOD_SOURCES, MOD_SOURCE_LABELS, 'lfo1'),
      destination: defineChoice(
        2,
        'Destination',
        MOD_DESTINATIONS,
        MOD_DESTINATION_LABELS,
        'osc1Pitch',
      ),
      amount: defineNumber(3, 'Amount', 'percent', [-1, 1], 0),
    };
  });
}

/**
 * Every parameter, in the shape of `Patch`; the defaults are the Init patch. Hosts store automation
 * and state by address, so a released address never changes and a new parameter takes the next one.
 */
export const PARAMETERS = {
  ...defineVoice(0),
  ...defineMaster(3),
  noise: defineNoise(4),
  osc: [
    defineOscillator('Osc 1', 6, { partialsAddress: 118, isEnabled: true }),
    defineOscillator('Osc 2', 16, { partialsAddress: 182, isEnabled: false }),
  ],
  lfo: [defineLfo('LFO 1', 26), defineLfo('LFO 2', 31)],
  delay: [
    defineDelay('Delay 1', 36, { timeMs: 250, division: '1/8' }),
    defineDelay('Delay 2', 45, { timeMs: 375, division: '1/8D' }),
  ],
  routes: defineRouteSlots(54),
} as const;

export type RouteSlotParameters = (typeof PARAMETERS.routes)[number];

export function isParameter(node: object): node is Parameter {
  return 'address' in node;
}

function collectParameters(node: object): Parameter[] {
  return isParameter(node) ? [node] : Object.values(node).flatMap(collectParameters);
}

/** Every parameter, indexed by address. */
export const PARAMETER_LIST: readonly Parameter[] = collectParameters(PARAMETERS).sort(
  (first, second) => first.address - second.address,
);
