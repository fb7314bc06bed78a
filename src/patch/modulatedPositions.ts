import { getParameterValue, type ParameterValues } from './flatPatch';
import { DIVISION_WHOLE_NOTES, getSyncedDelayTimeMs, getSyncPeriodSeconds } from './formulas';
import { getOption, type Parameter } from './parameter';
import { PARAMETERS } from './parameterTable';
import { DIVISIONS, type Division, type ModDestination } from './patch';
import { CENTS_PER_SEMITONE } from './pitch';
import { getModulationOffsets } from './routes';
import { convertValueToPosition } from './taper';

/** Returns the knob value that `value` reaches with `offset`, which is in the destination's unit. */
type OffsetFunction = (value: number, offset: number, tempoBpm: number) => number;

const DIVISION_LENGTHS = DIVISIONS.map((division) => DIVISION_WHOLE_NOTES[division]);

/** The fractional index in `DIVISIONS` of `division` stretched by `lengthRatio`. */
function getStretchedDivisionIndex(division: Division, lengthRatio: number): number {
  const length = DIVISION_WHOLE_NOTES[division] * lengthRatio;
  const lowerIndex = DIVISION_LENGTHS.findLastIndex((candidate) => candidate <= length);
  const lowerLength = DIVISION_LENGTHS[lowerIndex];
  const upperLength = DIVISION_LENGTHS[lowerIndex + 1];
  if (lowerLength === undefined || upperLength === undefined) return lowerIndex;
  return lowerIndex + (length - lowerLength) / (upperLength - lowerLength);
}

const { osc, lfo, delay } = PARAMETERS;

const addOffset: OffsetFunction = (value, offset) => value + offset;
const addCents: OffsetFunction = (value, semitones) => value + semitones * CENTS_PER_SEMITONE;
const addWholeSemitones: OffsetFunction = (value, semitones) => value + Math.trunc(semitones);

const addSyncedRate: OffsetFunction = (divisionIndex, offsetHz, tempoBpm) => {
  const division = getOption(lfo[0].division, divisionIndex);
  const rateHz = 1 / getSyncPeriodSeconds(tempoBpm, division);
  return getStretchedDivisionIndex(division, rateHz / Math.max(0, rateHz + offsetHz));
};

const addSyncedTime: OffsetFunction = (divisionIndex, offsetMs, tempoBpm) => {
  const division = getOption(delay[0].division, divisionIndex);
  return getStretchedDivisionIndex(
    division,
    1 + offsetMs / getSyncedDelayTimeMs(tempoBpm, division),
  );
};

const MODULATED_PARAMETERS = new Map<Parameter, [ModDestination, OffsetFunction]>([
  [osc[0].level, ['osc1Level', addOffset]],
  [osc[1].level, ['osc2Level', addOffset]],
  [osc[0].coarse, ['osc1Pitch', addWholeSemitones]],
  [osc[1].coarse, ['osc2Pitch', addWholeSemitones]],
  [osc[0].fine, ['osc1Pitch', addCents]],
  [osc[1].fine, ['osc2Pitch', addCents]],
  [lfo[0].rateHz, ['lfo1Rate', addOffset]],
  [lfo[1].rateHz, ['lfo2Rate', addOffset]],
  [lfo[0].division, ['lfo1Rate', addSyncedRate]],
  [lfo[1].division, ['lfo2Rate', addSyncedRate]],
  [delay[0].timeMs, ['delay1Time', addOffset]],
  [delay[1].timeMs, ['delay2Time', addOffset]],
  [delay[0].division, ['delay1Time', addSyncedTime]],
  [delay[1].division, ['delay2Time', addSyncedTime]],
  [delay[0].mix, ['delay1Mix', addOffset]],
  [delay[1].mix, ['delay2Mix', addOffset]],
  [PARAMETERS.noise.level, ['noiseLevel', addOffset]],
  [PARAMETERS.masterLevel, ['master', addOffset]],
]);

/** The two knob positions between which routes move `parameter`; none if they do not move it. */
export function getModulatedPositions(
  values: ParameterValues,
  parameter: Parameter,
  tempoBpm: number,
): number[] {
  const modulation = MODULATED_PARAMETERS.get(parameter);
  if (!modulation) return [];

  const [destination, applyOffset] = modulation;
  const value = getParameterValue(values, parameter);
  const getPosition = (offset: number) =>
    convertValueToPosition(parameter, applyOffset(value, offset, tempoBpm));
  const [minOffset, maxOffset] = getModulationOffsets(values, destination);
  const positions = [getPosition(minOffset), getPosition(maxOffset)] as const;
  return positions[0] === positions[1] ? [] : [Math.min(...positions), Math.max(...positions)];
}
