import { fromByteArray } from 'base64-js';
import { CARD } from './lettering';
import type { Drawn } from './takePicture';

/** An SVG that is drawn as an image can load nothing, so it must hold its fonts. */
async function embeddedFonts() {
  const rules = [...document.styleSheets].filter(({ href }) => !href).flatMap((sheet) => [...sheet.cssRules]);
  const faces = rules
    .filter((rule) => rule instanceof CSSFontFaceRule)
    .map(async ({ cssText }) => {
      const [, url] = /url\("?([^")]+)/.exec(cssText) ?? [];
      const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
      return cssText.replace(url, `data:font/ttf;base64,${fromByteArray(bytes)}`);
    });
  return (await Promise.all(faces)).join('');
}

export async function takePicture({ frame }: Drawn): Promise<Uint8Array> {
  const svg = (frame as unknown as HTMLElement).querySelector('svg')!.cloneNode(true) as SVGSVGElement;
  svg.setAttribute('width', `${CARD.width}`);
  svg.setAttribute('height', `${CARD.height}`);
  svg.prepend(
    Object.assign(document.createElementNS(svg.namespaceURI, 'style'), { textContent: await embeddedFonts() }),
  );
  const image = new Image();
  image.src = `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(new XMLSerializer().serializeToString(svg)))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(CARD.width, CARD.height);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer());
}
