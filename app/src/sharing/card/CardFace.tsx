import type { Card, CardFigure } from '@rtd/core/sharing/card/card';
import { compact, range } from 'es-toolkit';
import { Defs, G, Polygon, RadialGradient, Rect, Stop, Text, TSpan } from 'react-native-svg';
import { lapNotes } from '../../timing/laps/lapNotes';
import { mix } from '../../ui/colour';
import { fonts } from '../../ui/tokens';
import { DrivenMap, LapBars, SpeedBars } from './drawings';
import { CARD, INK, INNER_WIDTH, Label, labelWidth, slanted, Tags, Words } from './lettering';

const [LEFT, RIGHT] = [CARD.margin, CARD.width - CARD.margin];
const across = (y: number, height: number) => ({ x: LEFT, y, width: INNER_WIDTH, height });
const FOOT_Y = 1238;

/** The one drawing of a card, for the preview and the picture, on a phone and in a browser. */
export function CardFace({ card, showsMap }: { card: Card; showsMap: boolean }) {
  const { fixes, lap, laps } = card;
  const hasMap = showsMap && fixes.length > 1;
  const mapY = card.layout ? 286 : 256;
  const bars = hasMap ? across(776, 72) : across(420, 380);
  return (
    <>
      <Ground />
      <Heading card={card} />
      {hasMap && <DrivenMap fixes={fixes} box={across(mapY, bars.y - (laps ? 52 : 30) - mapY)} />}
      {laps ? (
        <LapBars laps={laps} best={lap} box={bars} />
      ) : (
        fixes.length > 1 && <SpeedBars fixes={fixes} box={bars} />
      )}
      <G transform={`translate(0 ${laps || fixes.length > 1 ? 0 : -300})`}>
        <Time card={card} />
        <Figures figures={card.figures} />
      </G>
      <Foot credits={card.credits} />
    </>
  );
}

function Ground() {
  return (
    <>
      <Defs>
        <RadialGradient id="glow" gradientUnits="userSpaceOnUse" cx={600} cy={480} r={760}>
          <Stop offset={0} stopColor={mix(INK.surface, INK.accent, 0.09)} />
          <Stop offset={1} stopColor={INK.bg} />
        </RadialGradient>
      </Defs>
      <Rect width={CARD.width} height={CARD.height} fill="url(#glow)" />
      <Polygon points={slanted({ x: 620, y: 0, width: 150, height: FOOT_Y })} fill={INK.text} fillOpacity={0.022} />
      <Polygon points={slanted({ x: 792, y: 0, width: 46, height: FOOT_Y })} fill={INK.text} fillOpacity={0.022} />
    </>
  );
}

function Heading({ card: { subject, isSimulated, date, title, layout } }: { card: Card }) {
  const tags = compact([{ text: subject, colour: INK.accent }, isSimulated && { text: 'Simulated', colour: INK.warn }]);
  return (
    <>
      <Tags x={LEFT} y={72} tags={tags} />
      {date && (
        <Label x={RIGHT} y={107} anchor="end" colour={INK.text}>
          {date}
        </Label>
      )}
      <Words x={LEFT} y={214} size={76}>
        {title}
      </Words>
      {layout ? (
        <Words x={LEFT} y={262} size={34} font="regular" colour={INK.muted}>
          {layout}
        </Words>
      ) : null}
    </>
  );
}

/** A lap that was cut, estimated or penalised says so. */
function Time({ card: { caption, honour, lap, time } }: { card: Card }) {
  const besideX = LEFT + labelWidth(caption) + 20;
  const notes = lapNotes({ ...lap, driver: null });
  const notesRoom = RIGHT - besideX - (honour ? labelWidth(honour) + 80 : 0);
  return (
    <>
      <Label x={LEFT} y={921}>
        {caption}
      </Label>
      {honour && <Tags x={besideX} y={886} tags={[{ text: honour, colour: INK.best }]} />}
      {notes ? (
        <Label x={RIGHT} y={921} anchor="end" room={notesRoom} colour={INK.warn}>
          {notes}
        </Label>
      ) : null}
      <Words x={LEFT - 8} y={1094} size={190} spacing={0.015} font="boldItalic">
        {time}
      </Words>
    </>
  );
}

function Figures({ figures }: { figures: CardFigure[] }) {
  return figures.map(({ label, value, units }, at) => {
    const x = LEFT + at * 246;
    return (
      <G key={label}>
        <Label x={x} y={1150}>
          {label}
        </Label>
        <Text x={x} y={1204} fontFamily={fonts.bold} fontSize={52} fill={INK.text}>
          {value}
          {units ? (
            <TSpan dx={8} fontFamily={fonts.semiBold} fontSize={28} fill={INK.muted}>
              {units}
            </TSpan>
          ) : null}
        </Text>
      </G>
    );
  });
}

function Foot({ credits }: { credits: string[] }) {
  return (
    <>
      <Rect y={FOOT_Y} width={CARD.width} height={CARD.height - FOOT_Y} fill={INK.surface} />
      <Words x={LEFT} y={FOOT_Y + 68} size={36} room={650}>
        {credits.join(' · ')}
      </Words>
      {range(6).map((square) => {
        const row = square >> 1;
        const x = RIGHT - 246 + 24 * (square % 2) + 12 * (row % 2) - 2.8 * row;
        return (
          <Polygon
            key={square}
            points={slanted({ x, y: FOOT_Y + 38 + 12 * row, width: 12, height: 12 })}
            fill={INK.accent}
          />
        );
      })}
      {['Race Telemetry', 'Dashboard'].map((words, line) => (
        <Words
          key={words}
          x={RIGHT - 182}
          y={FOOT_Y + 52 + 22 * line}
          size={19}
          spacing={0.11}
          font="semiBold"
          colour={INK.muted}
        >
          {words.toUpperCase()}
        </Words>
      ))}
    </>
  );
}
