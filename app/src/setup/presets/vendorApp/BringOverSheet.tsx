import { ruleFor, withRule } from '@rtd/core/alarms/fitting';
import { isBlank, rulesPreference } from '@rtd/core/alarms/rule';
import { describeRule } from '@rtd/core/alarms/wording';
import { labelOf } from '@rtd/core/channels/labels';
import { countOf } from '@rtd/core/channels/numbers';
import { screensPreference } from '@rtd/core/dash/screens';
import { listed } from '@rtd/core/setup/fields';
import type { BroughtAlerts } from '@rtd/core/setup/vendorApp/alerts';
import type { Belongings } from '@rtd/core/setup/vendorApp/bringOver';
import type { BroughtDash } from '@rtd/core/setup/vendorApp/screens';
import { compact, xor } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useChannels } from '../../../channels/ChannelSelect';
import { ScreenPreview, ScreenPreviews } from '../../../dash/screens/ScreenPreview';
import { useCockpit } from '../../../state/contexts';
import { usePreference, useUnits } from '../../../state/preferences';
import { useToasts } from '../../../state/toasts';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { RADIUS, space } from '../../../ui/tokens';

/** Shows what the vendor's screens and alerts would become, and adds those that stay ticked. */
export function BringOverSheet({ dashes, alerts, onClose }: Belongings & { onClose(): unknown }) {
  const { toast } = useToasts();
  const { dash } = useCockpit();
  const { bg } = useTheme();
  const channels = useChannels();
  const choice = useUnits();
  const [ownScreens] = usePreference(screensPreference);
  const [ownRules] = usePreference(rulesPreference);
  const isOnDash = ({ screens }: BroughtDash) => ownScreens.some(({ title }) => title === screens[0]?.title);
  const ownRuleOn = ({ channel }: BroughtAlerts) => ruleFor(ownRules, channel, channels);
  const [unticked, setUnticked] = useState<unknown[]>(() => [
    ...dashes.filter(isOnDash),
    ...alerts.filter(({ isDoubtful }) => isDoubtful),
  ]);

  const screens = dashes.flatMap((each) => (unticked.includes(each) ? [] : each.screens));
  const rules = alerts.flatMap((each) => (unticked.includes(each) ? [] : (each.rule ?? [])));
  const haul = listed(
    compact([screens.length && countOf(screens.length, 'screen'), rules.length && countOf(rules.length, 'alarm')]),
  );

  async function bring() {
    const allRules = rules.reduce((all, rule) => withRule(all, rule, channels), ownRules);
    await dash.store({ screens: [...ownScreens, ...screens], rules: allRules }, screens.at(0)?.id);
    toast(`Added ${haul}.`);
    await onClose();
  }

  const tickOf = (item: unknown) =>
    ({
      role: 'checkbox',
      'aria-checked': !unticked.includes(item),
      icon: unticked.includes(item) ? Square : SquareCheck,
      trailing: false,
      onPress: () => setUnticked(xor(unticked, [item])),
    }) as const;

  function linesOf(brought: BroughtAlerts) {
    const { channel, rule, shiftLights, notes } = brought;
    const own = ownRuleOn(brought);
    return compact([
      rule &&
        `${describeRule(rule, channel, choice)}${rule.raiseAfterMs ? `, after ${rule.raiseAfterMs / 1000} s` : ''}.`,
      rule && !isBlank(own) && `Replaces: ${describeRule(own, channel, choice)}.`,
      shiftLights && `Shift lights from ${shiftLights.min} to ${shiftLights.max}, on each screen that shows it.`,
      ...notes,
    ]);
  }

  return (
    <Sheet
      title="Bring over your dash?"
      subtitle="This file holds screens and alerts from the maker’s app."
      wide
      onClose={onClose}
      footer={
        <>
          <Button label="Not now" onPress={onClose} />
          <Button kind="filled" label={`Add ${haul || 'nothing'}`} fill disabled={!haul} onPress={bring} />
        </>
      }
    >
      <ScreenPreviews>
        {(width) =>
          dashes.map((each, index) => (
            <Stack key={index} gap={0} style={{ width, borderRadius: RADIUS, backgroundColor: bg }}>
              {each.screens.length > 0 && <ScreenPreview gauges={each.screens[0].gauges} width={width - 2 * space.s} />}
              <ListRow
                title={each.name}
                detail={compact([
                  each.screens.length > 1 && `${each.screens.length} screens.`,
                  isOnDash(each) && 'You have a screen of this name.',
                  ...each.notes,
                ]).join('\n')}
                style={{ paddingHorizontal: space.m }}
                {...(each.screens.length ? tickOf(each) : { icon: Ban, tone: 'muted' })}
              />
            </Stack>
          ))
        }
      </ScreenPreviews>
      {dashes.length > 0 && <Text kind="small">Gauges snap to this app’s grid, and take its colours and units.</Text>}
      <Stack gap={0}>
        {alerts.length > 0 && <Text kind="label">Alerts</Text>}
        {alerts.map((each) => (
          <ListRow
            key={each.channel.name}
            title={labelOf(each.channel.name)}
            detail={linesOf(each).join('\n')}
            {...(each.rule ? tickOf(each) : each.shiftLights ? { icon: Info } : { icon: Ban, tone: 'muted' })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
