/** Rejects an import. `reason` is shown to the user; `line` is 1-based, in the text as given. */
export class InvalidPresetError extends Error {
  readonly line: number;
  readonly reason: string;

  constructor(line: number, reason: string) {
    super(`Not a valid preset. Line ${line}: ${reason}`);
    this.line = line;
    this.reason = reason;
  }
}
