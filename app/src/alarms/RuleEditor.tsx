import { blankRule, isBlank, ruleProblems, type Rule } from '@rtd/core/alarms/rule';
import type { Channel } from '@rtd/core/channels/channel';
import { channelLabel } from '@rtd/core/channels/labels';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { DraftSheet } from '../ui/DraftSheet';
import { RuleFields } from './RuleFields';

interface RuleEditorProps {
  channel: Channel;
  /** In the channel's units. Blank for a new one. */
  rule: Rule;
  onSave(rule: Rule): Promise<unknown>;
  onClose(): void;
}

export function RuleEditor({ channel, rule: original, onSave, onClose }: RuleEditorProps) {
  const { toast } = useToasts();
  const [rule, setRule] = useState(original);
  const problems = ruleProblems(rule);
  const title = channelLabel(channel);

  async function remove() {
    await onSave(blankRule(channel));
    toast(`${title} is no longer watched.`, { action: { label: 'Undo', onPress: () => onSave(original) } });
    onClose();
  }

  return (
    <DraftSheet
      title={title}
      isChanged={!isEqual(rule, original)}
      canSave={!isBlank(rule) && Object.keys(problems).length === 0}
      actions={!isBlank(original) && <Button kind="danger" label="Delete rule" onPress={remove} />}
      onSave={() => onSave(rule)}
      onClose={onClose}
    >
      <RuleFields channel={channel} rule={rule} problems={problems} onChange={setRule} />
    </DraftSheet>
  );
}
