export const MAX_NAME_LENGTH = 40;

/**
 * One user-perceived character: a flag, or a code point with its marks, skin tone, tags and joined
 * emoji. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?){0,15}/gu;

/** Control characters, unpaired surrogates and noncharacters, none of which one line of XML holds. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\u2028\u2029\uFFFE\uFFFF]/u;

/** File systems allow 255 bytes, and the extension takes four. */
const MAX_FILE_STEM_BYTES = 251;

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Returns `text` as one trimmed line with ordinary spaces. */
export function normalizeName(text: string): string {
  return text
    .replaceAll('\u00A0', ' ')
    .split(UNPRINTABLE_PATTERN)
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '')
    .join(' ');
}

export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  if (name.length <= maxLength) return name;
  return splitCharacters(name).slice(0, maxLength).join('').trimEnd();
}

/** Returns the message for the user if `text` cannot name a preset. */
export function getNameError(text: string): string | undefined {
  const name = normalizeName(text);
  if (name === '') return 'Enter a name. It can’t be blank.';
  if (truncateName(name) !== name) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return undefined;
}

function getUniquenessKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Appends " 2", " 3" and so on until the name differs from every one of `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getUniquenessKey));
  let candidate = name;
  for (let ordinal = 2; existingKeys.has(getUniquenessKey(candidate)); ordinal++) {
    const suffix = ` ${ordinal}`;
    candidate = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

export function getExportFileName(name: string): string {
  // A leading period would hide the file.
  const characters = splitCharacters(name.replace(/^\.|[/\\:*?"<>|]/g, '-'));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_FILE_STEM_BYTES) characters.pop();
  return `${characters.join('')}.xml`;
}
