import { truncateName } from '../naming';
import { InvalidPresetError } from './InvalidPresetError';

const COMMENT_OR_CDATA = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)/.source;
/** A value in matching straight quotes may contain `>`. Otherwise the first `>` ends the tag. */
const ATTRIBUTES = /\s[^<>"']*(?:(?:"[^"<]*"|'[^'<]*')[^<>"']*)*|\s[^<>]*/.source;
/** Captures the leading slash, the name and the remainder up to `>`. */
const TAG = `<(/?)([a-z_][\\w.:-]*)(${ATTRIBUTES}|/?)>`;

/** Comments and CDATA sections match so that markup inside them does not. */
const MARKUP_PATTERN = new RegExp(`${COMMENT_OR_CDATA}|<!DOCTYPE|${TAG}`, 'gi');

/** Matches a well-formed quoted value, or else captures one with any mix of quotation marks. */
const ATTRIBUTE_VALUE_PATTERN =
  /=\s*(?:(?:"[^"]*"|'[^']*')(?=[\s/]|$)|["'‘-‟«»′″]([^"'‘-‟«»′″]*)["'‘-‟«»′″])/g;

interface Tag {
  /** In lower case. */
  name: string;
  kind: 'start' | 'end' | 'empty';
  startIndex: number;
  endIndex: number;
}

function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split('\n').length;
}

function createError(text: string, index: number, reason: string): InvalidPresetError {
  return new InvalidPresetError(getLineNumber(text, index), reason);
}

function listTags(text: string): Tag[] {
  const tags: Tag[] = [];
  for (const match of text.matchAll(MARKUP_PATTERN)) {
    const [markup, leadingSlash, name] = match;
    if (name !== undefined) {
      const openingKind = markup.endsWith('/>') ? 'empty' : 'start';
      tags.push({
        name: name.toLowerCase(),
        kind: leadingSlash ? 'end' : openingKind,
        startIndex: match.index,
        endIndex: match.index + markup.length,
      });
    } else if (/^<!DOCTYPE/i.test(markup)) {
      throw createError(text, match.index, 'A preset can’t have a DOCTYPE. Remove it.');
    }
  }
  return tags;
}

/** False for a bare `<preset>` that a sentence of the surrounding message mentions. */
function isPresetStart(text: string, tag: Tag): boolean {
  if (tag.name !== 'preset' || tag.kind === 'end') return false;
  return !/^<preset>\s*[^\s<>]/i.test(text.slice(tag.startIndex, tag.endIndex + 80));
}

function isPresetEnd(tag: Tag): boolean {
  return tag.name === 'preset' && tag.kind === 'end';
}

/** A start tag alone, such as `<Ann>` in a chat log, is message text and not an element. */
function completesElement(tag: Tag): boolean {
  return tag.kind !== 'start' && tag.name !== 'preset';
}

function createWrongRootError(text: string, root: Tag): InvalidPresetError {
  const reason = `This is another kind of file. It starts with <${truncateName(root.name)}>, not <preset>.`;
  return createError(text, root.startIndex, reason);
}

function createMissingRootError(text: string, tags: Tag[]): InvalidPresetError {
  if (tags.some(isPresetEnd)) {
    return createError(text, 0, 'The start is missing. Copy all of it, from <preset>.');
  }
  if (tags[0] && tags.some(completesElement)) return createWrongRootError(text, tags[0]);
  return createError(text, 0, 'There’s no preset in this text. One starts with <preset>.');
}

/** Returns the index range of the only `<preset>` element. */
function findPresetRange(text: string): [number, number] {
  const tags = listTags(text);
  const [startTag, secondStartTag] = tags.filter((tag) => isPresetStart(text, tag));
  if (!startTag) throw createMissingRootError(text, tags);

  const endTag =
    startTag.kind === 'empty' ? startTag : tags.slice(tags.indexOf(startTag)).find(isPresetEnd);
  if (!endTag) {
    const reason = 'The preset is cut off. Copy all of it, down to </preset>.';
    throw createError(text, text.trimEnd().length, reason);
  }

  const precedingTags = tags.slice(0, tags.indexOf(startTag));
  const followingTags = tags.slice(tags.indexOf(endTag) + 1);
  const lastEndTag = followingTags.findLast((tag) => tag.kind === 'end');
  const outerTag = precedingTags.find((tag) => tag.name === lastEndTag?.name);
  if (outerTag && outerTag.name !== 'preset') throw createWrongRootError(text, outerTag);

  if (secondStartTag) {
    const reason = 'There’s more than one preset here. Import them one at a time.';
    throw createError(text, secondStartTag.startIndex, reason);
  }
  const siblingTag = [...precedingTags, ...followingTags].find(completesElement);
  if (siblingTag) {
    const reason = `There’s a <${truncateName(siblingTag.name)}> outside the preset. Remove it.`;
    throw createError(text, siblingTag.startIndex, reason);
  }
  return [startTag.startIndex, endTag.endIndex];
}

function normalizeAttributes(attributes: string): string {
  return attributes
    .replace(/[^\S \n]/g, ' ')
    .replace(ATTRIBUTE_VALUE_PATTERN, (assignment, value?: string) =>
      value === undefined ? assignment : `="${value}"`,
    );
}

/** If the preset is quoted, as in an email reply, removes the `>` prefix from every line. */
function removeQuotePrefixes(text: string): string {
  const isQuoted = /^[ \u00A0]*>.*<preset/im.test(text);
  return isQuoted ? text.replace(/^[> \u00A0]+/gm, '') : text;
}

/**
 * Isolates the `<preset>` element from the message around it, and reverts what messaging apps do to
 * tags. Element names become upper case, which also keeps `constructor` from reaching the parser,
 * where it is reserved. Line breaks are preserved. Throws `InvalidPresetError`.
 */
export function extractPresetXml(pastedText: string): { xml: string; firstLine: number } {
  const text = removeQuotePrefixes(pastedText.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n'));
  const [startIndex, endIndex] = findPresetRange(text);
  const xml = text
    .slice(startIndex, endIndex)
    .replace(MARKUP_PATTERN, (markup, leadingSlash: string, name?: string, attributes = '') =>
      name ? `<${leadingSlash}${name.toUpperCase()}${normalizeAttributes(attributes)}>` : markup,
    );
  return { xml, firstLine: getLineNumber(text, startIndex) };
}
