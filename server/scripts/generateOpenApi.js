import { writeFileSync } from 'node:fs';
import { stringify } from 'yaml';
import { joinOpenApiFragments } from './joinOpenApiFragments.js';

const HEADER = '# Generated from openapi/*.yaml by `npm run generate:openapi`. Do not edit.\n';

writeFileSync(
  new URL('../openapi.yaml', import.meta.url),
  HEADER + stringify(joinOpenApiFragments(), { aliasDuplicateObjects: false, singleQuote: true }),
);
