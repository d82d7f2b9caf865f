import type { Section } from '@rtd/core/setup/section';
import type { ReactNode } from 'react';
import { PartForm } from '../form/PartForm';
import { PageScroll } from '../notices/PageScroll';
import { useParts } from '../opened/useOpenSetup';

export function FormPage({ section, above, below }: { section: Section; above?: ReactNode; below?: ReactNode }) {
  return (
    <PageScroll>
      {above}
      {useParts(section).map((part) => (
        <PartForm key={part.path.join()} section={section} part={part} />
      ))}
      {below}
    </PageScroll>
  );
}
