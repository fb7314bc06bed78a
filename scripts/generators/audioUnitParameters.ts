import { getParameterName, isDiscreteParameter, type Parameter } from '@/src/patch/parameter';
import { PARAMETER_LIST, PARAMETERS } from '@/src/patch/parameterTable';

import { formatJsonRows } from './audioUnitJson';

const PARTIAL_PARAMETERS = new Set<Parameter>(PARAMETERS.osc.flatMap(({ partials }) => partials));

function getGroupName(parameter: Parameter): string {
  return PARTIAL_PARAMETERS.has(parameter) ? `${parameter.section} Partials` : parameter.section;
}

/** A logarithmic scale cannot reach 0, so a range that does gets the nearest curve that can. */
function getScale(parameter: Parameter): 'discrete' | 'linear' | 'logarithmic' | 'cubeRoot' {
  if (parameter.kind !== 'number' || isDiscreteParameter(parameter)) return 'discrete';
  return parameter.taper === 'logarithmic' && parameter.min === 0 ? 'cubeRoot' : parameter.taper;
}

function getValueStrings(parameter: Parameter): readonly string[] | undefined {
  if (parameter.kind === 'choice') return parameter.optionLabels;
  return parameter.kind === 'toggle' ? ['Off', 'On'] : undefined;
}

function describeParameter(parameter: Parameter) {
  const { address, min, max } = parameter;
  return {
    identifier: `parameter${address}`,
    name: getParameterName(parameter),
    address,
    min,
    max,
    unit: parameter.kind === 'number' ? parameter.unit : parameter.kind,
    scale: getScale(parameter),
    valueStrings: getValueStrings(parameter),
  };
}

/**
 * Returns the JSON that TLMParameterTree.mm reads. Hosts store identifiers in their projects, so
 * these derive from addresses, which never change, and not from labels.
 */
export function generateAudioUnitParameters(): string {
  const groups = [...new Set(PARAMETER_LIST.map(getGroupName))].map((name) => {
    const members = PARAMETER_LIST.filter((parameter) => getGroupName(parameter) === name);
    const firstAddress = Math.min(...members.map(({ address }) => address));
    return { identifier: `group${firstAddress}`, name, parameters: members.map(describeParameter) };
  });
  return formatJsonRows(groups);
}
