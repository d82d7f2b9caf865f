import { UserError } from '@rtd/core/base/errors';
import { readWholeRcp, type RcpFile } from '@rtd/core/setup/files/rcp';
import { belongingsIn, type Belongings } from '@rtd/core/setup/vendorApp/bringOver';
import { useState } from 'react';
import { useCockpit, useServices } from '../../../state/contexts';
import { useUnits } from '../../../state/preferences';
import { BringOverSheet } from './BringOverSheet';

/** Offers a file's screens and alerts. Draw its `sheet`. */
export function useBringOver() {
  const { readings } = useCockpit();
  const { files } = useServices();
  const choice = useUnits();
  const [offered, setOffered] = useState<Belongings & { onClose(): void }>();

  /** Resolves once the user has answered, with whether there was anything to offer. */
  async function offer(file: RcpFile) {
    const belongings = belongingsIn(file, readings.measured.get(), choice);
    if (belongings.dashes.length + belongings.alerts.length === 0) return false;
    await new Promise<void>((resolve) => setOffered({ ...belongings, onClose: () => resolve() }));
    setOffered(undefined);
    return true;
  }

  async function pickFile() {
    const [file] = await files.pick();
    if (file && !(await offer(await readWholeRcp(file)))) {
      throw new UserError(`${file.name} holds no screens or alerts. Its logger settings can be loaded in Setup.`);
    }
  }

  return { offer, pickFile, sheet: offered && <BringOverSheet {...offered} /> };
}
