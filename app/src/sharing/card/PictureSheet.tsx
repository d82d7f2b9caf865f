import { nameOf } from '@rtd/core/analysis/stretch';
import { bestOfOuting, cardOf, type CardSubject } from '@rtd/core/sharing/card/card';
import { formatTimeOf, scoredMs } from '@rtd/core/timing/laps/lap';
import { compact, isEqual, upperFirst } from 'es-toolkit';
import { useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg from 'react-native-svg';
import { useServices } from '../../state/contexts';
import { useStored } from '../../state/stored';
import { lapNotes } from '../../timing/laps/lapNotes';
import { Loaded } from '../../ui/Loaded';
import type { Option } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Toggle } from '../../ui/Toggle';
import { RADIUS } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { useWindowClass } from '../../ui/useWindowClass';
import { handingOver } from '../handOver';
import { ShareFrame, type Sharing } from '../ShareFrame';
import { CardFace } from './CardFace';
import { CARD, INK } from './lettering';
import { takePicture, type Drawn } from './takePicture';

function subjectsOf({ session, laps }: Pick<Sharing, 'session' | 'laps'>): Option<CardSubject>[] {
  const outings = session.outings.flatMap((outing, index) => {
    const best = bestOfOuting(outing, laps);
    const value = { of: 'outing' as const, number: index + 1 };
    return best ? { value, label: `Outing ${value.number}`, detail: `Best ${formatTimeOf(best, scoredMs(best))}` } : [];
  });
  const timed = laps.map((lap) => ({
    value: { of: 'lap' as const, number: lap.number },
    label: upperFirst(nameOf(lap)),
    detail: compact([
      lap.didNotFinish ? 'DNF' : formatTimeOf(lap, scoredMs(lap)),
      lap.isBest && 'Best',
      lapNotes(lap),
    ]).join(' · '),
  }));
  return [...outings, ...timed];
}

export function PictureSheet({ session, laps, lapNumbers, outing, onClose }: Sharing & { outing?: number }) {
  const { files } = useServices();
  const { isShort } = useWindowClass();
  const [svg, frame] = [useRef<Svg>(null), useRef<Drawn['frame']>(null)];
  const [room, onLayout] = useSize();
  const [showsAnyMap, setShowsAnyMap] = useState(false);
  const [wanted, setWanted] = useState<CardSubject>(
    outing ? { of: 'outing', number: outing } : { of: 'lap', number: lapNumbers[0] },
  );
  const options = subjectsOf({ session, laps });
  const subject = (options.find(({ value }) => isEqual(value, wanted)) ?? options[0]).value;
  const query = useStored({
    queryKey: ['card', session.id, subject],
    gcTime: 0,
    read: (storage) => cardOf(storage, session, subject),
  });

  async function save() {
    const png = await takePicture({ svg: svg.current!, frame: frame.current! });
    await files.save({ name: query.data!.fileName, mimeType: 'image/png', content: [png] });
    onClose();
  }

  // It is laid out at the picture's own size, and only shown smaller.
  const full = { width: CARD.width / PixelRatio.get(), height: CARD.height / PixelRatio.get() };
  const scale = room ? Math.min(room.width / full.width, room.height / full.height) : 0;
  const Sides = isShort ? Row : Stack;
  return (
    <ShareFrame
      {...{ session, onClose }}
      title="Picture"
      scroll={false}
      action={{ ...handingOver('picture'), disabled: !query.data, onPress: save }}
    >
      <Sides fill align="stretch" gap="m">
        <Stack gap={0} fill={isShort}>
          <Select label="Picture of" hideLabel options={options} value={subject} onChange={setWanted} />
          {query.data?.isAwayFromTrack && (
            <Toggle
              label="Show the map"
              help="This is not at a known track."
              value={showsAnyMap}
              onChange={setShowsAnyMap}
            />
          )}
        </Stack>
        <Stack fill align="center" onLayout={onLayout}>
          <Loaded query={query} what="the picture">
            {(card) => (
              <View
                ref={frame}
                role="img"
                accessible
                aria-label={compact([
                  card.subject,
                  card.title,
                  card.time,
                  card.honour,
                  ...card.credits,
                  card.date,
                ]).join(', ')}
                style={{
                  position: 'absolute',
                  width: scale * full.width,
                  height: scale * full.height,
                  borderRadius: RADIUS,
                  overflow: 'hidden',
                  outlineWidth: 1,
                  outlineStyle: 'solid',
                  outlineColor: INK.line,
                }}
              >
                <View style={{ ...full, position: 'absolute', transformOrigin: 'top left', transform: [{ scale }] }}>
                  <Svg
                    ref={svg}
                    {...full}
                    viewBox={`0 0 ${CARD.width} ${CARD.height}`}
                    preserveAspectRatio="xMidYMid slice"
                  >
                    <CardFace card={card} showsMap={showsAnyMap || !card.isAwayFromTrack} />
                  </Svg>
                </View>
              </View>
            )}
          </Loaded>
        </Stack>
      </Sides>
    </ShareFrame>
  );
}
