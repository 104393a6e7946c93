import fc from 'fast-check';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '%_\\',
  '<b>',
  '=1+1',
  '__proto__',
  '\r\nBcc: x',
  '山田',
  'x'.repeat(5000),
];
const EDGE_NUMBERS = [0, 1, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const EDGE_DATES = [
  '0000-01-01',
  '1000-01-01',
  '1950-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];
const WRONG_TYPES = [null, true, 7, 'text', [], {}];

export interface KnownValues {
  /** Values that name existing records, by the name of the field that takes them. */
  valuesByField: Record<string, unknown[]>;
  /** The only URL that is generated, so that no call leaves the test's own servers. */
  url: string;
}

function preferFirst(common, rare) {
  return fc.oneof({ arbitrary: common, weight: 15 }, { arbitrary: rare, weight: 1 });
}

function buildStringArbitrary(schema, fieldName, known: KnownValues) {
  if (schema.format === 'uri' || /url$/i.test(fieldName)) return fc.constant(known.url);
  const now = new Date().toISOString();
  const edgeDates = fc.constantFrom(...EDGE_DATES);
  switch (schema.format) {
    case 'uuid':
      return fc.uuid();
    case 'date':
      return fc.oneof(fc.constant(now.slice(0, 10)), edgeDates);
    case 'date-time':
      return fc.oneof(
        fc.constant(now),
        fc.constant(now),
        edgeDates.map((date) => `${date}T00:00:00Z`),
      );
    case 'email':
      return fc.nat().map((number) => `user${number}@region.example`);
    default: {
      const text = schema.pattern
        ? fc.stringMatching(new RegExp(schema.pattern, 'u'))
        : fc.string({ unit: 'grapheme', minLength: schema.minLength ?? 0 });
      return fc.oneof(text, text, fc.constantFrom(...EDGE_STRINGS));
    }
  }
}

function buildTypedArbitrary(schema, fieldName, known) {
  const variants =
    schema.anyOf ?? schema.oneOf ?? schema.type?.map?.((type) => ({ ...schema, type }));
  if (variants)
    return fc.oneof(...variants.map((variant) => buildTypedArbitrary(variant, fieldName, known)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object':
      return buildObjectArbitrary(schema, known);
    case 'array':
      return fc.array(buildArbitrary(schema.items ?? {}, fieldName.replace(/s$/, ''), known), {
        maxLength: 3,
      });
    case 'string':
      return buildStringArbitrary(schema, fieldName, known);
    case 'integer':
    case 'number':
      return fc.oneof(fc.nat(1), fc.nat(40), fc.constantFrom(...EDGE_NUMBERS));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

function buildArbitrary(schema, fieldName, known) {
  const generated = buildTypedArbitrary(schema, fieldName, known);
  const knownValues = known.valuesByField[fieldName];
  const typed = knownValues ? preferFirst(fc.constantFrom(...knownValues), generated) : generated;
  return fc.oneof(typed, preferFirst(typed, fc.constantFrom(...WRONG_TYPES)));
}

/** Values that mostly follow a JSON Schema, so that they reach the handler, and sometimes do not. */
export function buildObjectArbitrary(
  { properties = {}, additionalProperties, required = [] },
  known: KnownValues,
) {
  const names = [...Object.keys(properties), ...required];
  const fields = names.map((name) => [
    name,
    buildArbitrary(properties[name] ?? additionalProperties, name, known),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}
