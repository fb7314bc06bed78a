import { normalizeName, truncateName } from '../naming';

const MAX_QUOTED_LENGTH = 60;

/** A value that import replaced or dropped. Both strings are shown to the user. */
export interface ImportWarning {
  /** Such as "Osc 1 Level". */
  field: string;
  /** Such as "“1.4” is outside 0 to 1. Using 1." */
  message: string;
}

export function quoteValue(value: string): string {
  const line = normalizeName(value);
  const excerpt = truncateName(line, MAX_QUOTED_LENGTH);
  return excerpt === line ? `“${line}”` : `“${excerpt}…”`;
}

export function formatImportWarning({ field, message }: ImportWarning): string {
  return `${field}: ${message}`;
}
