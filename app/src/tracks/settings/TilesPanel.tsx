import { usePreference } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSettingsForm } from '../../ui/useSettingsForm';
import { canShowTiles } from '../map/canShowTiles';
import { tilesPreference, useWorkingTiles } from '../map/tiles';

export function TilesPanel() {
  const [saved] = usePreference(tilesPreference);
  const field = useSettingsForm(tilesPreference);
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
        {...field('address')}
      />
      <TextField label="Credit that it asks for" maxLength={200} {...field('credit')} />
      {saved.address !== '' && <Text kind="small">{answer}</Text>}
    </Panel>
  );
}
