import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { API_PAGE_URL, buildApiPage } from './apiPage.js';

it('docs/api.md lists the current routes; npm run docs:api rewrites it', async () => {
  assert.equal(await readFile(API_PAGE_URL, 'utf8'), await buildApiPage());
});
