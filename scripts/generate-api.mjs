// Writes the app's API types and input limits from backend/openapi.json.
// With --check, writes nothing and fails when a committed file differs.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import openapiTS, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength'];

const resolvePath = (path) => new URL(`../${path}`, import.meta.url);

/** Maps the values of `object`, and drops the keys whose new value is an empty object. */
function mapToNonEmpty(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field) {
  const entries = [field, ...(field.anyOf ?? [])].flatMap(Object.entries);
  return Object.fromEntries(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

function generateLimits(document) {
  const limits = mapToNonEmpty(document.components.schemas, ({ properties = {} }) =>
    mapToNonEmpty(properties, getFieldLimits),
  );
  return `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`;
}

async function generateTypes(document) {
  const options = { defaultNonNullable: false, rootTypes: true, rootTypesNoSchemaPrefix: true };
  return astToString(await openapiTS(document, options));
}

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const document = JSON.parse(readFileSync(resolvePath('backend/openapi.json'), 'utf8'));
const sourcesByPath = {
  'lib/api/limits.ts': HEADER + generateLimits(document),
  'lib/api/schema.d.ts': HEADER + (await generateTypes(document)),
};

for (const [path, source] of Object.entries(sourcesByPath)) {
  if (!values.check) {
    writeFileSync(resolvePath(path), source);
  } else if (readFileSync(resolvePath(path), 'utf8') !== source) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
