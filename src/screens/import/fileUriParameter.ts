// expo-router percent-decodes a route parameter more than once, which would corrupt the escapes in
// a file URI. The URI therefore travels as a list of character codes.

export function encodeFileUriParameter(fileUri: string): string {
  return fileUri
    .split('')
    .map((character) => character.charCodeAt(0))
    .join('-');
}

export function decodeFileUriParameter(parameter: string): string {
  return String.fromCharCode(...parameter.split('-').map(Number));
}
