import { fromJSONSchema } from 'zod';

import inputSchemas from './generated/inputSchemas.json';

/** Follows references and unwraps nullable types. */
function resolveSchema(schema) {
  if (schema?.$ref) return resolveSchema(inputSchemas[schema.$ref.replace('#/$defs/', '')]);
  if (schema?.anyOf) return resolveSchema(schema.anyOf.find(({ type }) => type !== 'null'));
  return schema;
}

/**
 * Builds the zod validator of the OpenAPI input schema `name`. Like the server, it measures
 * strings in code points.
 */
export function getSchema(name) {
  if (!inputSchemas[name]) throw new Error(`Input schema ${name} is not in openapi.json`);
  return fromJSONSchema({ ...inputSchemas[name], $defs: inputSchemas });
}

/**
 * Returns a JSON Schema `keyword` of a field in the input schema `name`. `fieldPath` is dotted,
 * with any index for an array item: `getLimit('CampaignInput', 'dos.0', 'maxLength')`.
 */
export function getLimit(name, fieldPath, keyword = 'maxLength') {
  let schema = inputSchemas[name];
  for (const key of fieldPath.split('.')) {
    schema = resolveSchema(schema?.items ?? schema?.properties?.[key]);
  }
  if (schema?.[keyword] === undefined) {
    throw new Error(`Input schema ${name} has no ${keyword} for field ${fieldPath}`);
  }
  return schema[keyword];
}

/** Returns the value of an `x-` extension `keyword` on the input schema `name`. */
export function getSchemaExtension(name, keyword) {
  const value = inputSchemas[name]?.[keyword];
  if (value === undefined) throw new Error(`Input schema ${name} has no ${keyword}`);
  return value;
}
