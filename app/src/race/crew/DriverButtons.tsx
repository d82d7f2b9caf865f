import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useSize } from '../../ui/useSize';
import { useDesk, useRace } from '../terms/desk';
import { ChooseDriver } from './ChooseDriver';

const MOST_BUTTONS = 5;
const LONG_NAME = 9;

interface DriverButtonsProps {
  /** The order is shown from this driver on. */
  first?: string | null;
  chosen: string | null;
  /** What the chosen one does: "Goes out". */
  role: string;
  fill?: boolean;
}

/** One gloved tap says who drives. */
export function DriverButtons({ first, chosen, role, fill }: DriverButtonsProps) {
  const styles = useStyles();
  const { setDriver } = useDesk().crew;
  const drivers = useRace((race) => race.drivers);
  const [isChoosing, setChoosing] = useState(false);
  const from = Math.max(0, drivers.indexOf(first ?? ''));
  const [room, onLayout] = useSize();
  const most = clamp(Math.floor(((room?.width ?? Infinity) + space.s) / (touch.glove + space.s)), 2, MOST_BUTTONS);
  const hasOthers = drivers.length < 2 || drivers.length > most;
  const shown = [...drivers.slice(from), ...drivers.slice(0, from)].slice(0, most - Number(hasOthers));
  if (chosen && drivers.includes(chosen) && !shown.includes(chosen)) shown[shown.length - 1] = chosen;
  return (
    <Row role="group" aria-label="Driver" fill={fill} onLayout={onLayout}>
      {shown.map((name) => (
        <Touch
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === chosen}
          onPress={() => setDriver(name)}
          style={[styles.button, name === chosen && styles.chosen]}
        >
          {name === chosen && (
            <Text kind="label" tone="bg" numberOfLines={1} allowFontScaling={false} style={styles.role}>
              {role}
            </Text>
          )}
          <Text
            kind={name.length > LONG_NAME ? 'strong' : 'heading'}
            tone={name === chosen ? 'bg' : 'text'}
            align="center"
            numberOfLines={name === chosen || !name.includes(' ') ? 1 : 2}
            allowFontScaling={false}
          >
            {name}
          </Text>
        </Touch>
      ))}
      {hasOthers && (
        <Button
          glove
          fill={drivers.length === 0}
          label={drivers.length === 0 ? 'Name the driver' : 'Other'}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <ChooseDriver title="Driver" driver={chosen} onChange={setDriver} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    flex: 1,
    height: touch.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.raised,
  },
  chosen: { borderColor: theme.accent, backgroundColor: theme.accent },
  role: { letterSpacing: 0 },
}));
