import { inputFileOf } from '../platform/browserFiles';
import type { DropListener, DropServices } from '../platform/ports/fileDrops';

function watchDrops({ onHover, onDrop }: DropListener) {
  const controller = new AbortController();
  // Entering a child fires before leaving its parent, so only the count tells when the page itself was left.
  let depth = 0;
  function on(type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (files: File[]) => void) {
    function listener(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(Array.from(event.dataTransfer.files));
      onHover(depth > 0);
    }
    window.addEventListener(type, listener, { signal: controller.signal });
  }
  on('dragenter', () => depth++);
  on('dragover', () => (depth ||= 1));
  on('dragleave', () => (depth = Math.max(0, depth - 1)));
  on('drop', (files) => {
    depth = 0;
    onDrop(files.map(inputFileOf));
  });
  return () => controller.abort();
}

export const logsServices = (): DropServices => ({ watchDrops });
