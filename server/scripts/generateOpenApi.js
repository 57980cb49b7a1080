import { writeFile } from 'node:fs/promises';
import { stringify } from 'yaml';
import { buildOpenApiDocument } from './buildOpenApiDocument.js';

const HEADER = '# Generated from the route schemas by `npm run generate:api`. Do not edit.\n';

await writeFile(
  new URL('../openapi.yaml', import.meta.url),
  HEADER + stringify(buildOpenApiDocument(), { aliasDuplicateObjects: false }),
);
