import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSourceFile, isInterfaceDeclaration, ScriptTarget } from 'typescript';

import { PROJECT_ROOT } from './projectCopy';
import { parseFile } from './syntaxTree';

const ENGINE_TYPES_PATH = 'src/services/SynthEngine.ts';
const MODULE_TYPES_PATH = 'modules/synth-engine/src/nativeModules.ts';

function listInterfaceMembers(relativePath, interfaceNames) {
  const text = readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
  return createSourceFile(relativePath, text, ScriptTarget.Latest, true)
    .statements.filter(isInterfaceDeclaration)
    .filter(({ name }) => interfaceNames.includes(name.text))
    .flatMap(({ members }) => [...members]);
}

function parseSwiftFile(baseName) {
  const filePath = path.join(PROJECT_ROOT, `modules/synth-engine/ios/Modules/${baseName}.swift`);
  return parseFile(filePath, 'swift');
}

function describeMethod({ name, parameters, type }) {
  const parameterNames = parameters.map((parameter) => parameter.name.text);
  return [name.text, { parameterNames, isAsync: type.getText().startsWith('Promise<') }];
}

/** Describes each `Function("name") { (parameters) in … }` as JavaScript sees it. */
function listSwiftFunctions(rootNode) {
  return rootNode.descendantsOfType('lambda_literal').flatMap((closure) => {
    const match = /^(Async)?Function\("(\w+)"\)/.exec(closure.parent.parent.text);
    if (!match) return [];
    const parameterNames = closure
      .childForFieldName('type')
      .descendantsOfType('lambda_parameter')
      .map((parameter) => parameter.firstChild.text)
      // Expo supplies the receiver and the promise.
      .filter((name) => name !== 'engine' && name !== 'promise');
    return [[match[2], { parameterNames, isAsync: match[1] !== undefined }]];
  });
}

test.each([
  ['SynthEngineModule', ENGINE_TYPES_PATH, ['SynthEngine', 'NoteInput']],
  ['PresetBackupsModule', MODULE_TYPES_PATH, ['PresetBackupsModule']],
  ['PluginDialogsModule', MODULE_TYPES_PATH, ['PluginDialogsModule']],
])('%s.swift defines the functions that TypeScript declares', async (baseName, ...declaration) => {
  const methods = listInterfaceMembers(...declaration)
    // Every SharedObject inherits this one.
    .filter(({ name }) => name.text !== 'addListener')
    .map(describeMethod);

  const swiftFunctions = listSwiftFunctions(await parseSwiftFile(baseName));

  expect(methods).not.toHaveLength(0);
  expect(Object.fromEntries(swiftFunctions)).toEqual(Object.fromEntries(methods));
});

test('Swift emits the events that TypeScript declares', async () => {
  const events = listInterfaceMembers(ENGINE_TYPES_PATH, ['SynthEngineEvents']);

  const { text } = await parseSwiftFile('EngineEventForwarder');

  expect(text.match(/(?<=emit\(\.)\w+/g).toSorted()).toEqual(
    events.map(({ name }) => name.text).toSorted(),
  );
});
