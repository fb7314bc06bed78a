import { randomUUID } from 'node:crypto';

import { SAMPLE_PRESET, SAMPLE_XML } from '@/test/presets/support/samplePreset';

import { importPreset, readPresetFile } from './importPreset';

function createFile(bytes) {
  return { byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

function padToByteCount(byteCount) {
  return SAMPLE_XML + ' '.repeat(byteCount - Buffer.byteLength(SAMPLE_XML));
}

test.each([
  ['plain text', 'hello', 'Line 1: There’s no preset in this text.'],
  [
    'a wrong root',
    '\n<song><name>A</name></song>',
    'Line 2: This is another kind of file. It starts with <song>',
  ],
  [
    'a preset inside another root',
    `<bank>${SAMPLE_XML}</bank>`,
    'Line 1: This is another kind of file. It starts with <bank>',
  ],
  ['two presets', SAMPLE_XML + SAMPLE_XML, 'Line 22: There’s more than one preset'],
  [
    'a second self-closed preset',
    `${SAMPLE_XML}<preset/>`,
    'Line 22: There’s more than one preset',
  ],
  ['a second root of another name', `${SAMPLE_XML}<song/>`, 'Line 22: There’s a <song> outside'],
  [
    'truncated XML',
    SAMPLE_XML.slice(0, SAMPLE_XML.indexOf('white')),
    'Line 13: The preset is cut off.',
  ],
  ['XML without its first line', SAMPLE_XML.replace(/.*/, ''), 'Line 1: The start is missing.'],
  ['a mismatched end tag', SAMPLE_XML.replace('</osc>', '</lfo>'), 'Line 8: A tag is mistyped'],
  ['an unquoted value', SAMPLE_XML.replace('"white"', 'white'), 'Line 13: A setting is mistyped'],
  [
    'a missing closing quote',
    SAMPLE_XML.replace('"white"', '"white'),
    'Line 13: A setting is mistyped',
  ],
  ['a bare ampersand', SAMPLE_XML.replace('&amp;', '&'), 'Line 2: An & can’t stand alone.'],
  [
    'a DOCTYPE',
    `\n<!DOCTYPE preset [<!ENTITY a "b">]>${SAMPLE_XML}`,
    'Line 2: A preset can’t have a DOCTYPE.',
  ],
  [
    '150 nested elements',
    `<preset>${'<a>'.repeat(150)}${'</a>'.repeat(150)}</preset>`,
    'Line 1: Its tags are damaged or nested',
  ],
  ['rich text', `{\\rtf1\\ansi ${SAMPLE_XML}}`, 'Line 1: This isn’t plain UTF-8 text.'],
  [
    'UTF-16 that also decodes as UTF-8',
    Buffer.from('<preset/>', 'utf16le').toString(),
    'Line 1: This isn’t plain UTF-8 text.',
  ],
  ['262,145 bytes', padToByteCount(262_145), 'Line 1: It’s larger than 256 KB'],
])('%s is rejected with the line and the reason', (_, text, expectedDetail) => {
  expect(() => importPreset(text, randomUUID)).toThrow(`Not a valid preset. ${expectedDetail}`);
});

test('the line number counts the message text before the XML', () => {
  const text = `Try this:\r\n\r\n${SAMPLE_XML.replace('</osc>', '</lfo>')}`;

  expect(() => importPreset(text, randomUUID)).toThrow('Line 10:');
});

test('exactly 262,144 bytes import', () => {
  expect(importPreset(padToByteCount(262_144), randomUUID).preset).toEqual(SAMPLE_PRESET);
});

test('a file over the limit is rejected without being read', async () => {
  const file = createFile(Buffer.from(padToByteCount(262_145)));

  await expect(readPresetFile(file)).rejects.toThrow('larger than 256 KB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['Latin-1', Buffer.from(SAMPLE_XML, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${SAMPLE_XML}`, 'utf16le')],
])('a %s file is rejected as not UTF-8', async (_, bytes) => {
  await expect(readPresetFile(createFile(bytes))).rejects.toThrow('isn’t plain UTF-8 text');
});

test('an empty file is rejected as empty', async () => {
  await expect(readPresetFile(createFile(Buffer.alloc(0)))).rejects.toThrow('The file is empty.');
});
