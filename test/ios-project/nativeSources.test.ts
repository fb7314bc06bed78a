import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listFilePaths, PROJECT_ROOT, runExpoTool } from './projectCopy';
import { listSyntaxErrors, parseFile } from './syntaxTree';

const MODULE_ROOT = path.join(PROJECT_ROOT, 'modules/synth-engine');

const SWIFT_PATHS = [path.join(MODULE_ROOT, 'ios'), path.join(PROJECT_ROOT, 'targets')]
  .flatMap(listFilePaths)
  .filter((filePath) => filePath.endsWith('.swift'));

const readText = (filePath) => readFileSync(filePath, 'utf8');

test.each(SWIFT_PATHS.map((filePath) => [path.basename(filePath), filePath]))(
  '%s has valid syntax',
  async (_, filePath) => {
    expect(listSyntaxErrors(await parseFile(filePath, 'swift'))).toEqual([]);
  },
);

test('the podspec has valid syntax', async () => {
  const podspec = await parseFile(path.join(MODULE_ROOT, 'SynthEngine.podspec'), 'ruby');

  expect(listSyntaxErrors(podspec)).toEqual([]);
});

test('the headers that Swift imports contain no C++', () => {
  const headers = listFilePaths(path.join(MODULE_ROOT, 'ios/Public')).map(readText).join('\n');

  expect(headers.replace(/\/\/.*/g, '')).not.toMatch(/#include|::|namespace/);
});

describe('autolinking', () => {
  const { modules } = JSON.parse(runExpoTool('autolinking', ['resolve', '-p', 'apple', '--json']));
  const localModule = modules.find(({ packageName }) => packageName === 'synth-engine');

  test('finds the pod above both the Apple and the C++ sources', () => {
    expect(localModule.pods).toEqual([{ podName: 'SynthEngine', podspecDir: MODULE_ROOT }]);
  });

  test.each([
    ['Module', localModule.modules.map((module) => module.class)],
    ['ExpoAppDelegateSubscriber', localModule.appDelegateSubscribers],
    ['ExpoReactDelegateHandler', localModule.reactDelegateHandlers],
  ])('registers exactly the public subclasses of %s', (baseName, registeredNames) => {
    const declarationPattern = new RegExp(`(?<=public final class )\\w+(?=: ${baseName} )`, 'g');
    const declaredNames = SWIFT_PATHS.map(readText).join('\n').match(declarationPattern);

    expect(registeredNames.toSorted()).toEqual(declaredNames.toSorted());
  });
});
