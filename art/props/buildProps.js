import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { compileProp } from './compileProp.js';
import { PROP_DEFINITIONS } from './propDefinitions.js';
import { renderThumbnail } from './renderThumbnail.js';

/** Writes each prop's GLB and thumbnail, and `catalog.json`, to `outputDirectory`. */
export async function buildProps(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  const catalog = [];
  for (const definition of PROP_DEFINITIONS) {
    const { glb, entry, mesh } = await compileProp(definition);
    await writeFile(path.join(outputDirectory, `${entry.id}.glb`), glb);
    await writeFile(path.join(outputDirectory, `${entry.id}.png`), await renderThumbnail(mesh));
    catalog.push(entry);
  }
  await writeFile(
    path.join(outputDirectory, 'catalog.json'),
    `${JSON.stringify(catalog, null, 2)}\n`,
  );
}
