import { LINK_DAYS, LONGEST_LINK_NAME, type LinkRequest, type LinkRole } from '@rtd/core/wall/wire/team';
import { useState } from 'react';
import { AskingSheet } from '../../ui/AskingSheet';
import { Button } from '../../ui/Button';
import { Segmented, type Option } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';
import { LINK_ROLES } from '../team/linkWords';

const ROLES: Option<LinkRole>[] = [
  { value: 'viewer', label: 'Viewer' },
  { value: 'crew', label: 'Crew' },
];
const LIVES = [
  { value: 3, label: '3 days' },
  { value: LINK_DAYS, label: `${LINK_DAYS} days` },
  { value: 365, label: 'A year' },
];

interface NewLinkSheetProps {
  onMake(role: LinkRole, request: LinkRequest): Promise<void>;
  onClose(): void;
}

export function NewLinkSheet({ onMake, onClose }: NewLinkSheetProps) {
  const [name, setName] = useState('');
  const [role, setRole] = useState<LinkRole>('viewer');
  const [days, setDays] = useState(LINK_DAYS);
  const make = () => onMake(role, { name: name.trim() || undefined, days });
  return (
    <AskingSheet
      title="New link"
      subtitle="It is shown once, and can be revoked by itself"
      isChanged={name !== ''}
      onClose={onClose}
      footer={<Button kind="filled" label="Make the link" onPress={make} />}
    >
      <TextField
        label="Who it is for"
        help="Only for your list."
        maxLength={LONGEST_LINK_NAME}
        value={name}
        onChange={setName}
      />
      <Segmented label="Kind" help={`${LINK_ROLES[role].detail}.`} options={ROLES} value={role} onChange={setRole} />
      <Segmented label="Lasts" help="It never ends in mid-race." options={LIVES} value={days} onChange={setDays} />
    </AskingSheet>
  );
}
