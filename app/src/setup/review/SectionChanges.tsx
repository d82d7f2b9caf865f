import type { Change, SectionReview } from '@rtd/core/setup/review';
import { sectionOf } from '@rtd/core/setup/sections/index';
import { compact, partition } from 'es-toolkit';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Icon, type Glyph } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Divider, Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { RoundedFactors } from './RoundedFactors';

const FIRST_SHOWN = 8;

export function SectionChanges({ review, icon, onFix }: { review: SectionReview; icon: Glyph; onFix(): void }) {
  const { key, title, changes, warnings } = review;
  const [doubts, problems] = partition(review.problems, ({ unconfirmed }) => unconfirmed !== undefined);
  const { setup } = useCockpit();
  const [showsAll, setShowsAll] = useState(changes.length <= FIRST_SHOWN + 1);
  return (
    <Panel raised style={{ paddingTop: 0 }}>
      <Row style={{ marginBottom: -space.s }}>
        <Icon glyph={icon} tone="accent" />
        <Text kind="heading" role="heading" aria-level={3} fill>
          {title}
        </Text>
        <Button kind="plain" label="Undo" aria-label={`Undo ${title}`} onPress={() => setup.undo(key)} />
      </Row>
      {problems.length > 0 && (
        <Notice
          tone="bad"
          title="The logger would not keep this."
          detail={problems.map(({ subject, message }) => compact([subject, message]).join(': ')).join('\n')}
        >
          <Button label="Fix" aria-label={`Fix ${title}`} onPress={onFix} />
        </Notice>
      )}
      {doubts.length > 0 && <RoundedFactors section={sectionOf(key)!} doubts={doubts} />}
      {(showsAll ? changes : changes.slice(0, FIRST_SHOWN)).map((change, index) => (
        <Fragment key={index}>
          <Divider />
          <ChangeRow {...change} />
        </Fragment>
      ))}
      {!showsAll && <Button kind="plain" label={`Show all ${changes.length}`} onPress={() => setShowsAll(true)} />}
      {warnings.slice(0, FIRST_SHOWN).map((warning) => (
        <Notice key={warning.title} tone="warn" {...warning} />
      ))}
    </Panel>
  );
}

const shrinks = { flexShrink: 1 };

function ChangeRow({ subject, label, was, now }: Change) {
  return (
    <Row justify="space-between" style={{ minHeight: 28 }}>
      <Stack gap={0} style={{ maxWidth: '55%' }}>
        <Text kind="strong">{subject ?? label}</Text>
        {subject ? <Text kind="small">{label}</Text> : null}
      </Stack>
      <Row wrap justify="flex-end" fill style={{ rowGap: 0 }}>
        {was !== undefined && (
          <>
            <Text tone="muted" align="right" style={shrinks}>
              {was}
            </Text>
            <Stack role="img" aria-label="becomes">
              <Icon glyph={ArrowRight} tone="accent" size={16} />
            </Stack>
          </>
        )}
        <Text kind="heading" align="right" style={shrinks}>
          {now}
        </Text>
      </Row>
    </Row>
  );
}
