// MapLibre loads its worker from an address of its own, which Metro cannot bundle.
import { cpSync } from 'node:fs';

for (const folder of ['../public', '../../dev/app/public']) {
  for (const file of ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']) {
    cpSync(
      new URL(import.meta.resolve(`maplibre-gl/dist/${file}`)),
      new URL(`${folder}/maplibre/${file}`, import.meta.url),
    );
  }
}
