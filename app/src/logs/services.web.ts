import { filesIn, type Folder } from '@rtd/core/logs/bundles/folders';
import { inputFileOf } from '../platform/browserFiles';
import type { DropListener, DropServices } from '../platform/ports/fileDrops';

function folderOf(entry: FileSystemDirectoryEntry): Folder {
  async function list() {
    const [reader, all] = [entry.createReader(), [] as FileSystemEntry[]];
    // A browser gives a hundred at a time.
    const next = () => new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    for (let some; (some = await next()).length > 0;) all.push(...some);
    const fileOf = (each: FileSystemFileEntry) => new Promise<File>((resolve, reject) => each.file(resolve, reject));
    return Promise.all(
      all.map(async (each) =>
        each.isDirectory
          ? folderOf(each as FileSystemDirectoryEntry)
          : inputFileOf(await fileOf(each as FileSystemFileEntry)),
      ),
    );
  }
  return { name: entry.name, list };
}

/** The items can be asked for only during the event. */
async function filesDropped({ items }: DataTransfer) {
  const found = Array.from(items).flatMap((item) => {
    if (item.kind !== 'file') return [];
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory
      ? filesIn(folderOf(entry as FileSystemDirectoryEntry))
      : Promise.resolve([inputFileOf(item.getAsFile()!)]);
  });
  return (await Promise.all(found)).flat();
}

function watchDrops({ onHover, onDrop }: DropListener) {
  const controller = new AbortController();
  // Entering a child fires before leaving its parent, so only the count tells when the page itself was left.
  let depth = 0;
  function on(type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (dragged: DataTransfer) => void) {
    function listener(event: DragEvent) {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
      onHover(depth > 0);
    }
    window.addEventListener(type, listener, { signal: controller.signal });
  }
  on('dragenter', () => depth++);
  on('dragover', () => (depth ||= 1));
  on('dragleave', () => (depth = Math.max(0, depth - 1)));
  on('drop', (dragged) => {
    depth = 0;
    onDrop(filesDropped(dragged));
  });
  return () => controller.abort();
}

export const logsServices = (): DropServices => ({ watchDrops });
