import { isFirmwareBefore } from '@rtd/core/logger/identity';
import { adviceOn, needsTheUser } from '../pairing/advice';
import { lookOf, StatusDetail, StatusLine } from '../pairing/StatusLine';
import { useLive, type LiveState } from '../state/live';
import { Row } from '../ui/stacks';

export function LinkStatus({ isOneLine, isCramped }: { isOneLine?: boolean; isCramped?: boolean }) {
  return (
    <StatusLine {...lookOf(useLive((state) => state.connection.phase))} isOneLine={isOneLine}>
      <Detail isCramped={isCramped} />
    </StatusLine>
  );
}

function Detail({ isCramped }: { isCramped?: boolean }) {
  const { phase, device, logger, problem } = useLive((state) => state.connection);
  const age = useLive(dataAge);
  if (needsTheUser(problem)) return <StatusDetail tone="warn">{adviceOn(problem, 'logger').title}</StatusDetail>;
  if (logger) {
    return (
      <Row gap={0} style={{ flexShrink: 1 }}>
        <StatusDetail>{isCramped ? logger.model.split('/').at(-1) : logger.model}</StatusDetail>
        <StatusDetail tone={isFirmwareBefore(logger.firmware) ? 'warn' : 'muted'} style={{ flexShrink: 0 }}>
          {`\u00A0· ${logger.firmware}`}
        </StatusDetail>
      </Row>
    );
  }
  if (phase === 'disconnected') return <StatusDetail>Tap to connect</StatusDetail>;
  return <StatusDetail>{age ? `Last data ${age} ago` : (device?.name ?? 'Looking for a logger')}</StatusDetail>;
}

function dataAge({ connection: { lastDataMs }, monotonicMs }: LiveState) {
  if (lastDataMs === null) return null;
  const seconds = Math.floor(Math.max(0, monotonicMs - lastDataMs) / 1000);
  return seconds < 100 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}
