/** Translates the zod schema of a collection into a Firestore rules function. */
import { z } from 'zod';

const FORMAT_FUNCTIONS = { date: 'isDate', 'date-time': 'isInstant' };

function buildBounds(expression, minimum, maximum) {
  const isBound = (value) => Math.abs(value) < Number.MAX_SAFE_INTEGER;
  return [
    ...(isBound(minimum) ? [`${expression} >= ${minimum}`] : []),
    ...(isBound(maximum) ? [`${expression} <= ${maximum}`] : []),
  ];
}

const buildSizeBounds = (value, minimum, maximum) =>
  buildBounds(`${value}.size()`, minimum, maximum);

/** Rules cannot iterate, so a list is checked by its length and by the joined length of its strings. */
function buildListConditions(value, { items, minItems, maxItems }) {
  return [
    `${value} is list`,
    ...buildSizeBounds(value, minItems, maxItems),
    ...(items.enum ? [`${value}.hasOnly(${JSON.stringify(items.enum)})`] : []),
    ...buildSizeBounds(`${value}.join('')`, undefined, maxItems * items.maxLength),
  ];
}

function buildConditions(value, schema) {
  const alternatives =
    schema.anyOf ?? (Array.isArray(schema.type) && schema.type.map((type) => ({ type })));
  if (alternatives) {
    const conditions = alternatives.map((alternative) =>
      buildConditions(value, alternative).join(' && '),
    );
    return [`(${conditions.join(' || ')})`];
  }
  if (schema.enum) return [`${value} in ${JSON.stringify(schema.enum)}`];
  if (FORMAT_FUNCTIONS[schema.format]) return [`${FORMAT_FUNCTIONS[schema.format]}(${value})`];

  switch (schema.type) {
    case 'null':
      return [`${value} == null`];
    case 'boolean':
      return [`${value} is bool`];
    case 'integer':
      return [`${value} is int`, ...buildBounds(value, schema.minimum, schema.maximum)];
    case 'number':
      return [`${value} is number`, ...buildBounds(value, schema.minimum, schema.maximum)];
    case 'string':
      return [
        schema.format === 'document-id' ? `isDocumentId(${value})` : `${value} is string`,
        ...buildSizeBounds(value, schema.minLength, schema.maxLength),
      ];
    case 'array':
      return buildListConditions(value, schema);
    case 'object':
      return [`${value} is map`, ...buildSizeBounds(value, undefined, schema.maxProperties)];
    default:
      throw new Error(`No rules condition for ${value}: ${JSON.stringify(schema)}`);
  }
}

export function buildValidator(collection, { schema, defaults }) {
  const { properties } = z.toJSONSchema(schema);
  const fieldConditions = Object.entries(properties).map(([field, fieldSchema]) => {
    const condition = buildConditions(`data.${field}`, fieldSchema).join(' && ');
    return field in defaults ? `(!('${field}' in data) || ${condition})` : condition;
  });
  return [
    `function isValid${collection[0].toUpperCase()}${collection.slice(1)}Write() {`,
    '  let data = request.resource.data;',
    `  return isSyncedWrite(${JSON.stringify(Object.keys(properties))})`,
    `${fieldConditions.map((condition) => `    && ${condition}`).join('\n')};`,
    '}',
  ].join('\n');
}
