import { byteLength } from '@rtd/core/setup/fields';
import { scriptLimitBytes, withoutTabs } from '@rtd/core/setup/sections/script';
import { Platform } from 'react-native';
import { Button } from '../../ui/Button';
import { SegmentBar } from '../../ui/SegmentBar';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useOpenSetup } from '../opened/useOpenSetup';
import type { ControlProps } from './control';

export const CODE_TYPE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  lineHeight: 20,
};

export function ScriptEditor({ value, ...props }: ControlProps) {
  const script = String(value);
  const limitBytes = scriptLimitBytes(useOpenSetup().logger.capabilities);
  const bytesLeft = limitBytes - byteLength(script);
  return (
    <Stack>
      <TextField
        {...props}
        value={script}
        multiline
        autoCapitalize="none"
        spellCheck={false}
        textAlignVertical="top"
        style={[CODE_TYPE, { height: 280 }]}
      />
      <Row gap="m">
        <Stack fill>
          <SegmentBar fraction={1 - bytesLeft / limitBytes} tone={bytesLeft < 0 ? 'bad' : 'accent'} />
        </Stack>
        <Text kind="small" tone={bytesLeft < 0 ? 'bad' : 'muted'}>
          {Math.abs(bytesLeft)} bytes {bytesLeft < 0 ? 'over' : 'left'}
        </Text>
      </Row>
      {withoutTabs(script) !== script && (
        <Button
          label="Replace tabs with spaces"
          disabled={props.disabled}
          onPress={() => props.onChange(withoutTabs(script))}
        />
      )}
    </Stack>
  );
}
