import { writeFile } from 'node:fs/promises';
import { API_PAGE_URL, buildApiPage } from './apiPage.js';

await writeFile(API_PAGE_URL, await buildApiPage());
