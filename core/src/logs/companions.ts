import type { InputFile } from '../base/files.ts';

/** The name of the file that goes with this one: a MoTeC log keeps its laps in an .ldx. */
export const companionNameOf = (name: string) =>
  /\.ld$/i.test(name) ? name + (name.endsWith('D') ? 'X' : 'x') : undefined;

/** Takes each companion out of the list, and gives it to its log. Of several with one name, each takes the next. */
export function withCompanions(files: readonly InputFile[]): InputFile[] {
  const taken = new Set<InputFile>();
  const paired = files.map((file) => {
    if (file.companion) return file;
    const wanted = companionNameOf(file.name)?.toLowerCase();
    const companion = files.find((other) => other.name.toLowerCase() === wanted && !taken.has(other));
    if (companion) taken.add(companion);
    return companion ? { ...file, companion } : file;
  });
  return paired.filter((file) => !taken.has(file));
}
