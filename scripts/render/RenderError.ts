/** A fault in the arguments or files. Its one-line `message` is printed without a stack trace. */
export class RenderError extends Error {}
