import { isParameter, PARAMETERS } from '@/src/patch/parameterTable';

import { quoteValue, type ImportWarning } from './importWarning';
import { listAttributeNames, listChildGroups, type XmlElement } from './xmlElement';

interface ElementRule {
  parentName?: string;
  maxCount: number;
  attributeNames: string[];
}

function listParameterKeys(section: object): string[] {
  return Object.entries(section).flatMap(([key, node]) => (isParameter(node) ? [key] : []));
}

function createSectionRule(parentName: string, maxCount: number, section: object): ElementRule {
  return { parentName, maxCount, attributeNames: listParameterKeys(section) };
}

const ELEMENT_RULES = new Map<string, ElementRule>(
  Object.entries({
    preset: { maxCount: 1, attributeNames: ['version', 'id', 'program'] },
    name: { parentName: 'preset', maxCount: 1, attributeNames: [] },
    category: { parentName: 'preset', maxCount: 1, attributeNames: [] },
    patch: createSectionRule('preset', 1, PARAMETERS),
    osc: createSectionRule('patch', PARAMETERS.osc.length, PARAMETERS.osc[0]),
    partials: { parentName: 'osc', maxCount: 1, attributeNames: [] },
    env: createSectionRule('osc', 1, PARAMETERS.osc[0].env),
    noise: createSectionRule('patch', 1, PARAMETERS.noise),
    lfo: createSectionRule('patch', PARAMETERS.lfo.length, PARAMETERS.lfo[0]),
    delay: createSectionRule('patch', PARAMETERS.delay.length, PARAMETERS.delay[0]),
    // `readPatchElement` applies the route limit, which counts only valid routes.
    route: {
      parentName: 'patch',
      maxCount: Infinity,
      attributeNames: ['id', 'source', 'destination', 'amount'],
    },
  }),
);

function findAttributeName(elementName: string, lowerCaseName: string): string | undefined {
  const attributeNames = ELEMENT_RULES.get(elementName)?.attributeNames;
  return attributeNames?.find((name) => name.toLowerCase() === lowerCaseName);
}

/** Returns why some of `count` children named `childName` are not read, if that needs a warning. */
function findChildProblem(parentName: string, childName: string, count: number) {
  const attributeName = findAttributeName(parentName, childName);
  if (attributeName) return `Write it as <${parentName} ${attributeName}="…">. Left out.`;

  const rule = ELEMENT_RULES.get(childName);
  if (!rule?.parentName) return undefined;
  if (rule.parentName !== parentName) {
    return `It belongs directly inside <${rule.parentName}>. Left out.`;
  }
  if (count > rule.maxCount) return `${count} are too many. Using the first ${rule.maxCount}.`;
  return undefined;
}

/**
 * Appends a warning for each likely editing mistake that leaves a value unread: an unknown attribute,
 * and a misplaced or surplus element. An unknown element gets none.
 */
export function reportIgnoredContent(
  element: XmlElement,
  elementName: string,
  warnings: ImportWarning[],
): void {
  for (const name of listAttributeNames(element)) {
    if (ELEMENT_RULES.has(elementName) && !findAttributeName(elementName, name)) {
      const message = `${quoteValue(name)} isn’t one of its settings. Left out.`;
      warnings.push({ field: `<${elementName}>`, message });
    }
  }
  for (const { name, children } of listChildGroups(element)) {
    const message = findChildProblem(elementName, name, children.length);
    if (message) warnings.push({ field: `<${name}>`, message });
    children.forEach((child) => reportIgnoredContent(child, name, warnings));
  }
}
