import { groupBy, sortBy } from 'es-toolkit';
import { Cancelled, UserError } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { giveWay, type Pacing } from '../../base/giveWay.ts';
import { withCompanions } from '../companions.ts';
import { isHidden, refuseCrowdedFolder } from './folders.ts';
import { indexOf, isZip } from './zipIndex.ts';
import { createUnzipper, whyLeftPacked } from './zipMembers.ts';

/** What lies beside logs on a card or in a mail. Anything else is tried, and says for itself if it is no log. */
const NEVER_A_LOG =
  /\.(jpe?g|png|gif|heic|webp|pdf|docx?|xlsx?|pptx?|html?|xml|rels|json|md|ini|db|bak|exe|lua|lrv|thm|mov|wav|rtdbackup)$/i;

export interface Gathered {
  /** Each under its own name, without the folders, and with its companion. */
  files: InputFile[];
  /** A folder or a zip was among what was given. */
  isBundle: boolean;
  /** A sentence for each thing that could not be taken, or not whole. */
  troubles: string[];
}

const isWanted = (path: string) => !path.endsWith('/') && !path.split('/').some(isHidden) && !NEVER_A_LOG.test(path);
const folderOf = ({ name }: InputFile) => name.slice(0, name.lastIndexOf('/') + 1);
const byOwnName = (file: InputFile) => ({ ...file, name: file.name.slice(folderOf(file).length) });
const naturally = ({ name }: InputFile) => name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** Opens the zips among these files. One from a folder is known by the path in its name. */
export async function gather(given: readonly InputFile[], pacing?: Pacing): Promise<Gathered> {
  const memberOf = createUnzipper();
  const [loose, bundled, troubles] = [[] as InputFile[], [] as InputFile[], [] as string[]];
  let isBundle = false;

  async function unzip(zip: InputFile) {
    const { entries, isCut } = await indexOf(zip, pacing);
    if (isCut) troubles.push(`${zip.name} is cut short. Only the files that are whole in it are taken.`);
    const members: InputFile[] = [];
    for (const entry of entries.filter(({ path }) => isWanted(path))) {
      const why = /\.zip$/i.test(entry.path) ? 'It is a zip inside a zip. Unzip it first.' : whyLeftPacked(entry);
      if (why) troubles.push(`${entry.path} in ${zip.name} is left out. ${why}`);
      else members.push({ ...memberOf(zip, entry), name: `${zip.name}/${entry.path}` });
    }
    return members;
  }

  for (const file of given) {
    if (pacing) await giveWay(pacing);
    const isInFolder = folderOf(file) !== '';
    isBundle ||= isInFolder;
    if (isInFolder && !isWanted(file.name)) continue;
    // A spreadsheet is a zip too, and is better refused as what it is.
    if (NEVER_A_LOG.test(file.name) || !(await isZip(file))) (isInFolder ? bundled : loose).push(file);
    else {
      isBundle = true;
      try {
        bundled.push(...(await unzip(file)));
      } catch (error) {
        if (!(error instanceof UserError) || error instanceof Cancelled) throw error;
        troubles.push(`${file.name} cannot be opened. ${error.message}`);
      }
    }
    refuseCrowdedFolder(bundled.length);
  }
  const folders = Object.values(groupBy(sortBy(bundled, [naturally]), folderOf));
  const files = [...withCompanions(loose), ...folders.flatMap((folder) => withCompanions(folder.map(byOwnName)))];
  if (isBundle && files.length + troubles.length === 0) troubles.push('There is no log or session file in it.');
  return { files, isBundle, troubles };
}
