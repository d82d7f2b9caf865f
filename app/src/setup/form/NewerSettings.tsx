import type { Section } from '@rtd/core/setup/section';
import { Text } from '../../ui/Text';
import { useParts } from '../opened/useOpenSetup';
import { PartForm } from './PartForm';

/** A section of newer firmware. `unknown` names what it has no fields for. */
export function NewerSettings({ section, unknown }: { section: Section; unknown: string }) {
  return (
    <>
      {useParts(section).map((part) => (
        <PartForm key={part.path.join()} section={section} part={part} />
      ))}
      <Text kind="small">
        These settings are untried on a real logger. {unknown} stay as they are: set those in the maker’s app.
      </Text>
    </>
  );
}
