import { UserError } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { MOST_BUNDLED_FILES } from '../limits.ts';

export interface Folder {
  name: string;
  list(): Promise<(Folder | InputFile)[]>;
}

export const isHidden = (name: string) => /^(\.(?!\.?$)|__MACOSX$|System Volume Information$)/.test(name);

export function refuseCrowdedFolder(count: number) {
  if (count > MOST_BUNDLED_FILES)
    throw new UserError(`That is more than ${MOST_BUNDLED_FILES} files. Import a folder at a time.`);
}

/** Every file at any depth, with its path as its name. Folders count towards the limit, so links that loop end too. */
export async function filesIn(top: Folder): Promise<InputFile[]> {
  const files: InputFile[] = [];
  const folders = [top];
  for (const folder of folders) {
    for (const each of await folder.list()) {
      if (isHidden(each.name)) continue;
      const name = `${folder.name}/${each.name}`;
      if ('list' in each) folders.push({ ...each, name });
      else files.push({ ...each, name });
      refuseCrowdedFolder(files.length + folders.length - 1);
    }
  }
  return files;
}
