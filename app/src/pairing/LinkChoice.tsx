import type { LinkKind } from '@rtd/core/links/transport';
import { Segmented } from '../ui/Segmented';
import { LINKS } from './links';

interface LinkChoiceProps {
  links: readonly LinkKind[];
  link: LinkKind;
  onLink(link: LinkKind): void;
}

export function LinkChoice({ links, link, onLink }: LinkChoiceProps) {
  const options = links.map((value) => ({ value, label: LINKS[value].name }));
  return links.length > 1 && <Segmented label="Connect by" options={options} value={link} onChange={onLink} />;
}
