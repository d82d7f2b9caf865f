import { UserError } from '@rtd/core/base/errors';
import { toByteArray } from 'base64-js';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import type Svg from 'react-native-svg';

export interface Drawn {
  svg: Pick<Svg, 'toDataURL'>;
  /** The view that holds it. */
  frame: ComponentRef<typeof View>;
}

/** A PNG, with as many pixels as the drawing is laid out in. An iPhone would crop it to any other size, not scale it. */
export async function takePicture({ svg }: Drawn): Promise<Uint8Array> {
  const base64 = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve));
  if (!base64) throw new UserError('The picture could not be drawn. Try again.');
  return toByteArray(base64);
}
