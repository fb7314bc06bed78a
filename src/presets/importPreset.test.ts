import { randomUUID } from 'node:crypto';

import { INIT_PATCH } from '@/src/patch/flatPatch';
import { SAMPLE_PRESET, SAMPLE_XML } from '@/test/presets/support/samplePreset';

import { importPreset } from './importPreset';

const VARIANTS = {
  'a byte-order mark': (xml) => `\uFEFF${xml}`,
  'CRLF line endings': (xml) => xml.replaceAll('\n', '\r\n'),
  'CR line endings': (xml) => xml.replaceAll('\n', '\r'),
  'Unicode line separators': (xml) => xml.replaceAll('\n', '\u2028'),
  'no line breaks': (xml) => xml.replaceAll('\n', ''),
  'a line break in place of each space': (xml) => xml.replaceAll(' ', '\n'),
  'blank lines': (xml) => `\n\n${xml.replaceAll('\n', '\n \n')}`,
  'an XML declaration after a blank line': (xml) =>
    `\n<?xml version="1.0" encoding="UTF-8"?>${xml}`,
  'comments that hold markup': (xml) =>
    `<!-- <preset> <!DOCTYPE -->${xml.replace('<noise', "<!-- it's </preset> --><noise")}`,
  'single quotes': (xml) => xml.replaceAll('"', "'"),
  'upper-case start tags': (xml) =>
    xml.replace(/<\w[^>]*>/g, (tag) =>
      tag.replace(/(?<!id=)"[^" ]*"|<\w+|\w+=/g, (part) => part.toUpperCase()),
    ),
  'lower-case tags': (xml) => xml.replace(/<[^>]*>/g, (tag) => tag.toLowerCase()),
  'a lower-case category': (xml) => xml.replace('Leads', 'leads'),
  'spaces around values': (xml) =>
    xml.replace(/="([^"]*)"/g, ' = " $1 "').replace(/>(\w)/g, '> $1'),
  'decimal commas': (xml) => xml.replace(/(\d)\.(\d)/g, '$1,$2'),
  'typographic minus signs': (xml) => xml.replaceAll('"-', '"−'),
  'character references': (xml) =>
    xml.replace('ö', '&#246;').replace('&amp;', '&#x26;').replace('0.75', '0&#46;75'),
  'a CDATA name': (xml) => xml.replace('Flöte &amp; Reed', '<![CDATA[Flöte & Reed]]>'),
  'non-breaking spaces': (xml) => xml.replaceAll(' ', '\u00A0'),
  'English typographic quotes': (xml) => xml.replace(/"([^"]*)"/g, '“$1”'),
  'single typographic quotes': (xml) => xml.replace(/"([^"]*)"/g, '‘$1’'),
  'German typographic quotes': (xml) => xml.replace(/"([^"]*)"/g, '„$1“'),
  'French typographic quotes': (xml) => xml.replace(/"([^"]*)"/g, '«\u202F$1\u202F»'),
  'one typographic closing quote': (xml) => xml.replace('"0.75"', '"0.75”'),
  'a code fence': (xml) => `\`\`\`xml\n${xml}\`\`\``,
  'message text': (xml) => `Here's my R&B lead <3\n${xml}\nSent from my iPad -> enjoy`,
  'angle brackets in message text': (xml) =>
    `From: <sender@example.com>\n<sender> ${xml}<Media omitted>`,
  'a message that mentions the root tag': (xml) => `Copy from <preset> to </preset>:\n${xml}`,
  'email quoting of wrapped lines': (xml) => xml.replaceAll(' ', '\n').replace(/^/gm, '> '),
  'nested email quoting': (xml) => xml.replaceAll(' ', '\n').replace(/^/gm, '>> > '),
  'a closing bracket at the start of a line': (xml) => xml.replaceAll('">', '"\n>'),
  'percent signs': (xml) => xml.replace('"0.75"', '"75%"').replace('"-0.015"', '"-1,5 %"'),
  'time units': (xml) => xml.replace('"820"', '"820 ms"').replace('"1200"', '"1.2s"'),
  'frequency units': (xml) => xml.replace('"5.2"', '"5.2Hz"').replace('"6400"', '"6.4 kHz"'),
  'pitch units': (xml) => xml.replace('"7"', '"+7 st"').replace('"-4.5"', '"−4.5 ct"'),
  'unknown elements': (xml) =>
    xml.replace('<noise', '<reverb note="a “b” > c"><room/></reverb><noise'),
  'elements with reserved names': (xml) =>
    xml.replace('<name>', '<constructor/><__proto__ prototype="1"/><name>'),
  'a factory id and program': (xml) =>
    xml.replace('version="1"', `version="1" id="${randomUUID()}" program="7"`),
};

test.each(Object.entries(VARIANTS))(
  'XML with %s imports like the clean file',
  (_, createVariant) => {
    const xml = createVariant(SAMPLE_XML);

    expect(xml).not.toBe(SAMPLE_XML);
    expect(importPreset(xml, randomUUID)).toEqual({ preset: SAMPLE_PRESET, warnings: [] });
  },
);

test('missing values take the defaults of the Init patch', () => {
  const imported = importPreset('<preset version="1"/>', randomUUID);

  expect(imported).toEqual({ preset: { name: 'Init', patch: INIT_PATCH }, warnings: [] });
});

test('omitted trailing partial levels are 0', () => {
  const xml = '<preset><patch><osc><partials>0 0.5</partials></osc></patch></preset>';

  const { partials } = importPreset(xml, randomUUID).preset.patch.osc[0];

  expect(partials).toEqual([0, 0.5, ...Array(62).fill(0)]);
});

test.each(['1, 0.5, 0.25', '1,0.5,0.25,', '1 , 0.5 , 0.25', '1, 0,5, 0,25', '1;0,5;0,25'])(
  'the partial list "%s" has three levels',
  (levelsText) => {
    const xml = `<preset><patch><osc><partials>${levelsText}</partials></osc></patch></preset>`;

    const { preset, warnings } = importPreset(xml, randomUUID);

    expect(preset.patch.osc[0].partials.slice(0, 4)).toEqual([1, 0.5, 0.25, 0]);
    expect(warnings).toEqual([]);
  },
);

test.each([
  ['007', '007'],
  ['true', 'true'],
  ['1e3', '1e3'],
  ['A &amp; &lt;B&gt;', 'A & <B>'],
  ['&amp;lt;', '&lt;'],
  ['Rock’n “Bell” = «x»', 'Rock’n “Bell” = «x»'],
])('the name %s stays text', (nameXml, expectedName) => {
  const { preset } = importPreset(`<preset><name>${nameXml}</name></preset>`, randomUUID);

  expect(preset.name).toBe(expectedName);
});

test('a route whose id repeats an earlier one gets a new id', () => {
  const [firstId, secondId] = SAMPLE_PRESET.patch.routes.map((route) => route.id);

  const { preset } = importPreset(SAMPLE_XML.replace(secondId, firstId), () => 'new-id');

  expect(preset.patch.routes.map((route) => route.id)).toEqual([firstId, 'new-id']);
});
