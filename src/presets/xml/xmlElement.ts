import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { extractPresetXml } from './extractPresetXml';
import { InvalidPresetError } from './InvalidPresetError';

/** The parser's output: attributes and text are strings, and child elements are arrays. */
export interface XmlElement {
  [key: string]: string | XmlElement[] | undefined;
}

export const ATTRIBUTE_PREFIX = '@_';

const REASONS_BY_VALIDATOR_CODE: Record<string, string> = {
  InvalidAttr: 'A setting is mistyped or repeated. Each one looks like level="0.8".',
  InvalidChar: 'An & can’t stand alone. Write it as &amp;.',
};
const MALFORMED_TAG_REASON = 'A tag is mistyped, or a section isn’t closed where it should be.';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  transformAttributeName: (name) => name.toUpperCase(),
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  jPath: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Like `getAttribute`, ignores the letter case of `name`. */
export function getChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name.toUpperCase()];
  return Array.isArray(children) ? children : [];
}

function getString(element: XmlElement | undefined, key: string): string | undefined {
  const value = element?.[key];
  return typeof value === 'string' ? value.trim() : undefined;
}

export function getAttribute(element: XmlElement | undefined, name: string): string | undefined {
  return getString(element, ATTRIBUTE_PREFIX + name.toUpperCase());
}

export function getText(element: XmlElement | undefined): string {
  return getString(element, '#text') ?? '';
}

/** In lower case. */
export function listAttributeNames(element: XmlElement): string[] {
  return Object.keys(element)
    .filter((key) => key.startsWith(ATTRIBUTE_PREFIX))
    .map((key) => key.slice(ATTRIBUTE_PREFIX.length).toLowerCase());
}

/** The child elements, grouped by their lower-case name. */
export function listChildGroups(element: XmlElement): { name: string; children: XmlElement[] }[] {
  return Object.entries(element).flatMap(([key, value]) =>
    Array.isArray(value) ? [{ name: key.toLowerCase(), children: value }] : [],
  );
}

/** Returns the `<preset>` element of `text`. Throws `InvalidPresetError`. */
export function parsePresetElement(text: string): XmlElement {
  const { xml, firstLine } = extractPresetXml(text);
  // The parser alone accepts mismatched and unclosed tags.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { code, line } = validation.err;
    const reason = REASONS_BY_VALIDATOR_CODE[code] ?? MALFORMED_TAG_REASON;
    throw new InvalidPresetError(firstLine + line - 1, reason);
  }
  try {
    return getChildren(parser.parse(xml), 'preset')[0] ?? {};
  } catch {
    throw new InvalidPresetError(firstLine, 'Its tags are damaged or nested too deeply.');
  }
}
