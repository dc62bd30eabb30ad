import { readdirSync } from 'node:fs';
import type { Scene } from './scene';

/** Returns the scenes that the files in this directory export as `<screen>Scenes`. */
export function loadScenes(): Scene[] {
  return readdirSync(__dirname)
    .flatMap(fileName => Object.entries(require(`./${fileName}`)))
    .flatMap(([exportName, value]) =>
      exportName.endsWith('Scenes') && Array.isArray(value) ? value : [],
    );
}
