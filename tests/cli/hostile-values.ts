import fc from 'fast-check';

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    '\u202e',
    '\u200b',
    '%',
    '_',
    '\\',
    "'; select 1 --",
    '<b>',
    '__proto__',
    'constructor',
  ],
  ...[
    '0',
    '-1',
    '1e999',
    '1.',
    '.',
    '1,5',
    'NaN',
    '٣',
    `0.${'0'.repeat(70)}1`,
    '9'.repeat(19),
    '9'.repeat(40),
    '9'.repeat(78),
  ],
  ...[
    '0000-01-01',
    '2023-02-30',
    '9999-12-31T23:59:59.999Z',
    'base:',
    'base:0x',
    'solana:0',
    '0x',
    `0x${'0'.repeat(40)}`,
  ],
  ...[
    '1'.repeat(32),
    'z'.repeat(44),
    'x'.repeat(5_000),
    '👨‍👩‍👧‍👦'.repeat(400),
    `a${'\u0301'.repeat(3_000)}`,
    '@'.repeat(300),
  ],
];
const KEY_PARTS = [
  ...TEXTS.slice(0, 30),
  0,
  -1,
  1.5,
  1e300,
  null,
  '2027-01-01T00:00:00.000Z',
  '00000000-0000-4000-8000-000000000000',
];

const cursor = fc
  .array(fc.constantFrom(...KEY_PARTS), { maxLength: 3 })
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const hostile = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 6 },
  fc.constantFrom(null, undefined, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Real values by kind, so that a request with one wrong field gets as far as that field is used. */
export interface Known {
  byField: Record<string, unknown[]>;
  ids: string[];
}

function plausible(schema: any, name: string, known: Known): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (name === 'cursor') return fc.option(cursor, { nil: undefined, freq: 2 });
  if (known.byField[name]) return fc.constantFrom(...known.byField[name]);
  if (choices) return fc.oneof(...choices.map((choice) => plausible(choice, name, known)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format === 'uuid') return fc.constantFrom(...known.ids);
  if (schema.type === 'object') return valueFor(schema, known);
  if (schema.type === 'array') return fc.array(valueFor(schema.items, known), { maxLength: 3 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer')
    return fc.integer({ min: schema.minimum, max: Math.min(schema.maximum, 1_000) });
  return fc.constantFrom('hello', 'sample', '1');
}

/** Values for a JSON Schema in which about one field in three is wrong. */
export function valueFor(schema: any, known: Known, name = ''): fc.Arbitrary<any> {
  if (schema.type !== 'object')
    return fc.oneof({ arbitrary: plausible(schema, name, known), weight: 2 }, hostile);
  const fields = Object.entries(schema.properties ?? {}).map(([field, inner]) => [
    field,
    valueFor(inner, known, field),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

/** Bytes that are not the JSON object that was asked for. */
export const BROKEN_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '['.repeat(60_000),
  '{"__proto__":{"a":1}}',
  '\xff\xfe',
].map((text) => Buffer.from(text, 'latin1'));
