import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/api/generated/schema.ts';

const documentJson = execFileSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'siteattest.openapi'],
  { encoding: 'utf8', maxBuffer: Infinity },
);
const syntaxTree = await openapiTS(documentJson, { defaultNonNullable: false });

writeFileSync(DOCUMENT_PATH, documentJson);
mkdirSync(dirname(TYPES_PATH), { recursive: true });
writeFileSync(TYPES_PATH, COMMENT_HEADER + astToString(syntaxTree));
