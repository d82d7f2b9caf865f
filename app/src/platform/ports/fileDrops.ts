import type { InputFile } from '@rtd/core/base/files';
import type { Stop } from '@rtd/core/base/listeners';

export interface DropListener {
  onHover(isHovering: boolean): void;
  onDrop(files: Promise<InputFile[]>): void;
}

export interface DropServices {
  /** Browsers only: files dragged onto the page. */
  watchDrops?(listener: DropListener): Stop;
}
