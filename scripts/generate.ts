// Writes every committed generated file. With `--check`, exits with 1 if one is stale instead.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { generateAudioUnitParameters } from './generators/audioUnitParameters';
import { generateAudioUnitPresets } from './generators/audioUnitPresets';
import { generateFactoryCatalog } from './generators/factoryCatalog';
import { generateParameterHeader } from './generators/parameterHeader';

const GENERATORS_BY_OUTPUT_PATH: Record<string, () => string> = {
  'modules/synth-engine/cpp/engine/Parameters.generated.h': generateParameterHeader,
  'modules/synth-engine/resources/factoryPresets.generated.json': generateAudioUnitPresets,
  'modules/synth-engine/resources/parameters.generated.json': generateAudioUnitParameters,
  'src/presets/factoryCatalog.generated.ts': generateFactoryCatalog,
};

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

for (const [outputPath, generateContent] of Object.entries(GENERATORS_BY_OUTPUT_PATH)) {
  const content = generateContent();
  if (existsSync(outputPath) && readFileSync(outputPath, 'utf8') === content) continue;
  if (options.check) {
    console.error(`${outputPath} is stale; run \`npm run generate\`.`);
    process.exitCode = 1;
  } else {
    writeFileSync(outputPath, content);
    console.log(`Wrote ${outputPath}`);
  }
}
