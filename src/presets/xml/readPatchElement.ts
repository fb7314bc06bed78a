import { INIT_FLAT_PATCH, type FlatPatch } from '@/src/patch/flatPatch';
import { isParameter, PARAMETERS } from '@/src/patch/parameterTable';
import { MAX_PARTIAL_COUNT, MAX_ROUTE_COUNT } from '@/src/patch/patch';

import { quoteValue, type ImportWarning } from './importWarning';
import { findOptionIndex, parseDecimal, parseParameterText } from './parameterText';
import { getAttribute, getChildren, getText, type XmlElement } from './xmlElement';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Starts as the Init patch; each read function overwrites what its element specifies. */
interface ReadOutput {
  values: number[];
  routeIds: string[];
  warnings: ImportWarning[];
}

/** Reads each parameter of `section`, a branch of `PARAMETERS`, from the attribute of its key. */
function readAttributes(element: XmlElement | undefined, section: object, output: ReadOutput) {
  for (const [attributeName, node] of Object.entries(section)) {
    const text = getAttribute(element, attributeName);
    if (text !== undefined && isParameter(node)) {
      output.values[node.address] = parseParameterText(node, text, output.warnings);
    }
  }
}

/** Splits at white space, at semicolons, and at commas other than decimal commas. */
function splitPartialLevels(text: string): string[] {
  return text
    .split(/[\s;]|,(?=\s|$)/)
    .filter((token) => token !== '')
    .flatMap((token) => (parseDecimal(token) === undefined ? token.split(',') : [token]));
}

function readOscillator(
  element: XmlElement | undefined,
  oscillator: (typeof PARAMETERS.osc)[number],
  output: ReadOutput,
) {
  readAttributes(element, oscillator, output);
  readAttributes(getChildren(element, 'env')[0], oscillator.env, output);

  const [partialsElement] = getChildren(element, 'partials');
  if (!partialsElement) return;
  const levelTexts = splitPartialLevels(getText(partialsElement));
  oscillator.partials.forEach((parameter, index) => {
    const text = levelTexts[index] ?? '0';
    output.values[parameter.address] = parseParameterText(parameter, text, output.warnings);
  });
  if (levelTexts.length > MAX_PARTIAL_COUNT) {
    output.warnings.push({
      field: `${oscillator.level.section} Partials`,
      message: `${levelTexts.length} levels are too many. Using the first ${MAX_PARTIAL_COUNT}.`,
    });
  }
}

/** Fills the next route slot, or returns the reason why the route is dropped. */
function readRoute(element: XmlElement, output: ReadOutput): string | undefined {
  const slot = PARAMETERS.routes[output.routeIds.length];
  const source = getAttribute(element, 'source') ?? '';
  const destination = getAttribute(element, 'destination') ?? '';
  if (source === '' || destination === '') return 'It needs a source and a destination';
  if (!slot) {
    return `${quoteValue(`${source} → ${destination}`)} is over the limit of ${MAX_ROUTE_COUNT}`;
  }
  if (findOptionIndex(slot.source, source) < 0) return `${quoteValue(source)} isn’t a source`;
  if (findOptionIndex(slot.destination, destination) < 0) {
    return `${quoteValue(destination)} isn’t a destination`;
  }

  const { enabled, ...attributeParameters } = slot;
  output.values[enabled.address] = 1;
  readAttributes(element, attributeParameters, output);
  const id = getAttribute(element, 'id') ?? '';
  output.routeIds.push(UUID_PATTERN.test(id) && !output.routeIds.includes(id) ? id : '');
  return undefined;
}

/** A route whose id is missing, malformed or repeated gets an empty id. Appends to `warnings`. */
export function readPatchElement(
  element: XmlElement | undefined,
  warnings: ImportWarning[],
): FlatPatch {
  const output: ReadOutput = { values: [...INIT_FLAT_PATCH.values], routeIds: [], warnings };

  readAttributes(element, PARAMETERS, output);
  PARAMETERS.osc.forEach((oscillator, index) =>
    readOscillator(getChildren(element, 'osc')[index], oscillator, output),
  );
  readAttributes(getChildren(element, 'noise')[0], PARAMETERS.noise, output);
  for (const name of ['lfo', 'delay'] as const) {
    PARAMETERS[name].forEach((section, index) =>
      readAttributes(getChildren(element, name)[index], section, output),
    );
  }
  getChildren(element, 'route').forEach((routeElement, index) => {
    const dropReason = readRoute(routeElement, output);
    if (dropReason) {
      warnings.push({ field: `Route ${index + 1}`, message: `${dropReason}. Route left out.` });
    }
  });

  const routeIds = PARAMETERS.routes.map((_, slotIndex) => output.routeIds[slotIndex] ?? '');
  return { values: output.values, routeIds };
}
