import { useState } from 'react';
import { usePreference } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { canShowTiles } from '../map/canShowTiles';
import { tilesPreference, tilesSchema, useWorkingTiles } from '../map/tiles';

export function TilesPanel() {
  const [saved, save] = usePreference(tilesPreference);
  const [typed, setTyped] = useState(saved);
  const { data, error } = tilesSchema.safeParse(typed);
  const answer = useWorkingTiles() ? 'Tiles are shown.' : 'No answer from that server, so the plain outline is shown.';
  if (!canShowTiles) {
    return (
      <Panel title="Map tiles">
        <Text tone="muted">This build has no Google Maps key, so tracks are drawn as plain outlines.</Text>
      </Panel>
    );
  }
  return (
    <Panel title="Map tiles" gap="m">
      <Text tone="muted">
        Tracks are drawn as plain outlines, which need no signal. For a map beneath them, name a tile server that you
        may use. It will see which area you look at.
      </Text>
      <TextField
        label="Tile address"
        placeholder="https://tiles.example.com/{z}/{x}/{y}.png"
        autoCapitalize="none"
        inputMode="url"
        value={typed.address}
        error={error?.issues[0].message}
        onChange={(address) => setTyped({ ...typed, address })}
      />
      <TextField
        label="Credit that it asks for"
        maxLength={200}
        value={typed.credit}
        onChange={(credit) => setTyped({ ...typed, credit })}
      />
      <Row justify="flex-end">
        <Text kind="small" fill>
          {saved.address && answer}
        </Text>
        <Button
          label="Save"
          disabled={!data || (data.address === saved.address && data.credit === saved.credit)}
          onPress={() => save(data!)}
        />
      </Row>
    </Panel>
  );
}
