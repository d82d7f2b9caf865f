import { stillBlank } from '@rtd/core/setup/files/passwords';
import { sectionOf } from '@rtd/core/setup/sections/index';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useOpenSetup } from '../opened/useOpenSetup';

export function MissingPasswords() {
  const { setup } = useCockpit();
  const { missingPasswords, draft } = useOpenSetup();
  const lines = stillBlank(missingPasswords, draft).map(
    ({ label, sectionKey }) => `${label}, in ${sectionOf(sectionKey)!.title}`,
  );
  return (
    lines.length > 0 && (
      <Notice tone="warn" title="Type these again. They were not saved with the setup." detail={lines.join('\n')}>
        <Button kind="plain" label="Leave blank" onPress={setup.dismissPasswords} />
      </Notice>
    )
  );
}
