import { DIVISION_WHOLE_NOTES, MOD_DESTINATION_RANGES } from '@/src/patch/formulas';
import { getParameterName, isDiscreteParameter } from '@/src/patch/parameter';
import { isParameter, PARAMETER_LIST, PARAMETERS } from '@/src/patch/parameterTable';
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
  VOICE_COUNT,
  VOICE_MODES,
} from '@/src/patch/patch';

function formatConstantName(name: string): string {
  return `k${name.charAt(0).toUpperCase()}${name.slice(1)}`;
}

function formatInteger(name: string, value: number): string {
  return `inline constexpr int ${formatConstantName(name)} = ${value};`;
}

function formatEnum(typeName: string, options: readonly string[]): string {
  return `enum class ${typeName} { ${options.map(formatConstantName).join(', ')} };`;
}

function formatArray(typeName: string, name: string, rows: readonly string[]): string {
  return [
    `inline constexpr std::array<${typeName}, ${rows.length}> ${formatConstantName(name)}{{`,
    ...rows.map((row) => `    ${row}`),
    '}};',
  ].join('\n');
}

/** Lists `[fieldName, address]` for a section. An array of parameters yields its first address. */
function listAddressFields(section: object): [string, number][] {
  return Object.entries(section).flatMap(([fieldName, node]): [string, number][] => {
    const firstNode: object = Array.isArray(node) ? node[0] : node;
    return isParameter(firstNode) ? [[fieldName, firstNode.address]] : listAddressFields(node);
  });
}

function formatAddressStruct(typeName: string, sections: readonly object[]): string {
  const fieldLists = sections.map(listAddressFields);
  const members = fieldLists[0]?.map(([fieldName]) => `  int ${fieldName};`) ?? [];
  const rows = fieldLists.map((fields) => `{${fields.map(([, address]) => address).join(', ')}},`);
  const lines = [`struct ${typeName} {`, ...members, '};', formatArray(typeName, typeName, rows)];
  return lines.join('\n');
}

export function generateParameterHeader(): string {
  const rangeRows = PARAMETER_LIST.map((parameter) => {
    const { address, min, max, defaultValue } = parameter;
    const fields = [min, max, defaultValue, isDiscreteParameter(parameter)];
    return `{${fields.join(', ')}},  // ${address}: ${getParameterName(parameter)}`;
  });
  const divisionRows = DIVISIONS.map((name) => `${DIVISION_WHOLE_NOTES[name]},  // ${name}`);
  const modRangeRows = MOD_DESTINATIONS.map(
    (name) => `${MOD_DESTINATION_RANGES[name]},  // ${name}`,
  );

  return `// Generated from src/patch/parameterTable.ts by \`npm run generate\`. Do not edit.
// clang-format off
#pragma once

#include <array>

namespace toliman {

${formatInteger('parameterCount', PARAMETER_LIST.length)}
${formatInteger('maxPartialCount', MAX_PARTIAL_COUNT)}
${formatInteger('routeCount', MAX_ROUTE_COUNT)}
${formatInteger('voiceCount', VOICE_COUNT)}
${formatInteger('modSourceCount', MOD_SOURCES.length)}
${formatInteger('modDestinationCount', MOD_DESTINATIONS.length)}

/// Indexed by address. A choice holds its option index, and a toggle holds 0 or 1.
using ParameterValues = std::array<double, kParameterCount>;

${formatEnum('VoiceMode', VOICE_MODES)}
${formatEnum('Resolution', RESOLUTIONS)}
${formatEnum('NoiseMode', NOISE_MODES)}
${formatEnum('LfoShape', LFO_SHAPES)}
${formatEnum('ModSource', MOD_SOURCES)}
${formatEnum('ModDestination', MOD_DESTINATIONS)}

${formatArray(
  'int',
  'partialCounts',
  PARTIAL_COUNTS.map((count) => `${count},`),
)}

${formatArray('double', 'divisionWholeNotes', divisionRows)}

/// The offset at source 1 and amount 1: a level, semitones, milliseconds or hertz.
${formatArray('double', 'modDestinationRanges', modRangeRows)}

${formatInteger('voiceModeAddress', PARAMETERS.voiceMode.address)}
${formatInteger('glideMsAddress', PARAMETERS.glideMs.address)}
${formatInteger('velocitySensAddress', PARAMETERS.velocitySens.address)}
${formatInteger('masterLevelAddress', PARAMETERS.masterLevel.address)}
${formatInteger('noiseModeAddress', PARAMETERS.noise.mode.address)}
${formatInteger('noiseLevelAddress', PARAMETERS.noise.level.address)}

/// \`partials\` is the first of kMaxPartialCount consecutive addresses.
${formatAddressStruct('OscillatorAddresses', PARAMETERS.osc)}

${formatAddressStruct('LfoAddresses', PARAMETERS.lfo)}

${formatAddressStruct('DelayAddresses', PARAMETERS.delay)}

${formatAddressStruct('RouteAddresses', PARAMETERS.routes)}

struct ParameterRange {
  double min;
  double max;
  double defaultValue;
  bool isDiscrete;
};
${formatArray('ParameterRange', 'parameterRanges', rangeRows)}

}  // namespace toliman
`;
}
