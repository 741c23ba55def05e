const HOSTILE = [
  null,
  '',
  ' ',
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  {},
  [null],
  '__proto__',
  '%_\'"\\*(',
  'x'.repeat(5000),
  '2027-02-30',
  '0000-01-01',
  '2999-12-31',
  '9999-12',
  '1900-01-01T00:00:00Z',
  '2999-12-31T23:45:00-23:59',
  '2027-03-10T25:00:00Z',
];

const BY_FORMAT = { 'date-time': '2027-03-10T12:00:00Z', date: '2027-03-10' };
const TEXTS = ['text', '09:00', '2027-03', '10'];

/** A value that fits a JSON schema, so that a request gets past the checks on its other fields. */
function plausible(schema, name, idFor) {
  const { type, format, pattern, properties = {}, items, minimum = 1 } = schema;
  const variant = (schema.anyOf ?? schema.oneOf)?.[0];
  if (variant) return plausible(variant, name, idFor);
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [plausible(items, name, idFor)];
  if (type === 'boolean') return true;
  if (type === 'integer' || type === 'number') return Math.max(minimum, 1);
  if (type === 'object') {
    const fields = (schema.required ?? []).map((key) => [
      key,
      plausible(properties[key], key, idFor),
    ]);
    return Object.fromEntries(fields);
  }
  if (/Ids?$/.test(name)) return idFor(name);
  return BY_FORMAT[format] ?? TEXTS.find((text) => new RegExp(pattern).test(text));
}

function spoilt(base, names) {
  return [base, ...names.flatMap((name) => HOSTILE.map((value) => ({ ...base, [name]: value })))];
}

/** For one OpenAPI operation: `{ query, body }` with each field in turn given each hostile value. */
export function hostileRequests({ parameters = [], requestBody }, idFor) {
  const fields = parameters.filter((parameter) => parameter.in === 'query');
  const needed = fields.filter(({ required }) => required);
  const query = Object.fromEntries(
    needed.map(({ name, schema }) => [name, plausible(schema, name, idFor)]),
  );
  const schema = requestBody?.content['application/json']?.schema;
  const body = schema && plausible(schema, '', idFor);

  const queries = spoilt(
    query,
    fields.map(({ name }) => name),
  );
  const bodies = schema ? spoilt(body, Object.keys(schema.properties ?? {})) : [];
  return [
    ...queries.map((changed) => ({ query: changed, body })),
    ...bodies.map((changed) => ({ query, body: changed })),
  ];
}
