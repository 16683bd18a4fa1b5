import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ASSETS_DIRECTORY } from '../scenes/catalog.js';

const PROPS = JSON.parse(readFileSync(path.join(ASSETS_DIRECTORY, 'props/catalog.json')));

/** The entries that docs/props.md describes, in display order. */
export const PROPS_BY_ID = new Map(PROPS.map((prop) => [prop.id, prop]));
