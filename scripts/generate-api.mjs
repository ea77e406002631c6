// Writes server/openapi.json and the app files derived from it. With --check, fails if any changed.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString } from 'openapi-typescript';

import { exitWithError, runCommand } from './processes.mjs';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'mobile/src/api/generated/schema.d.ts';
const INPUT_SCHEMAS_PATH = 'mobile/src/api/generated/inputSchemas.json';
const COUNTRIES_PATH = 'mobile/src/lib/generated/countries.json';
const OUTPUT_PATHS = [OPENAPI_PATH, TYPES_PATH, INPUT_SCHEMAS_PATH, COUNTRIES_PATH];

/** These go to COUNTRIES_PATH instead of INPUT_SCHEMAS_PATH. */
const COUNTRY_KEYWORDS = ['x-display-names', 'x-aliases'];

const readOutput = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : null);

/** Returns the names of the component schemas that `value` references, transitively. */
function collectSchemaNames(value, schemas, names = new Set()) {
  for (const [, name] of JSON.stringify(value).matchAll(/"#\/components\/schemas\/([^"]+)"/g)) {
    if (!names.has(name)) collectSchemaNames(schemas[name], schemas, names.add(name));
  }
  return names;
}

/** Drops documentation keywords; a field that is named `title` has an object value and stays. */
function compactKeyword(key, value) {
  if (key === '$ref') return value.replace('#/components/schemas/', '#/$defs/');
  const isAnnotation = ['title', 'description'].includes(key) && typeof value === 'string';
  return isAnnotation || COUNTRY_KEYWORDS.includes(key) ? undefined : value;
}

/** Serializes every schema but those that only responses use, one per line. */
function serializeInputSchemas({ paths, components: { schemas } }) {
  const operations = Object.values(paths).flatMap(Object.values);
  const responses = operations.map((operation) => operation.responses);
  const responseNames = collectSchemaNames(responses, schemas);
  const rootNames = Object.keys(schemas).filter((name) => !responseNames.has(name));
  const roots = [
    operations.map((operation) => operation.requestBody),
    rootNames.map((name) => schemas[name]),
  ];
  const lines = [...collectSchemaNames(roots, schemas, new Set(rootNames))]
    .sort()
    .map((name) => `"${name}":${JSON.stringify(schemas[name], compactKeyword)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

function serializeCountries({ components: { schemas } }) {
  const { 'x-display-names': names, 'x-aliases': aliases } = schemas.CountryCode;
  return `${JSON.stringify({ names, aliases }, null, 2)}\n`;
}

const previousOutputs = OUTPUT_PATHS.map(readOutput);

runCommand('scripts/in-server', ['python', '-m', 'staytale.openapi']);
const document = JSON.parse(readOutput(OPENAPI_PATH));
writeFileSync(INPUT_SCHEMAS_PATH, serializeInputSchemas(document));
writeFileSync(COUNTRIES_PATH, serializeCountries(document));
writeFileSync(TYPES_PATH, astToString(await generateTypes(document, { silent: true })));

const stalePaths = OUTPUT_PATHS.filter(
  (path, index) => readOutput(path) !== previousOutputs[index],
);
if (process.argv.includes('--check') && stalePaths.length > 0) {
  exitWithError(`Stale generated files were rewritten; commit them: ${stalePaths.join(', ')}`);
}
