import { shortDayOf } from '../analysis/sessionList.ts';
import { displayOf, formatMeasure, type UnitChoice } from '../channels/display.ts';
import type { Finding } from './findings.ts';

const percent = (share: number) => `${Math.max(0, Math.round(100 * share))}%`;

export function describeFinding(finding: Finding, choice: UnitChoice): { title: string; detail: string } {
  const { value, usual, against } = finding;
  const earlier = `${against.length} sessions from ${shortDayOf(against[0])}`;
  const degrees = (celsius: number) => formatMeasure(celsius, '°C', 0, choice);
  switch (finding.kind) {
    case 'oilPressure': {
      const { format, units } = displayOf(finding.channel, choice);
      const conditions = `${finding.rpm} RPM with the ${finding.isByCoolant ? 'coolant' : 'oil'} at ${degrees(finding.celsius)}`;
      return {
        title: `Oil pressure is down ${percent(finding.loss)}`,
        detail: `${`${format(value)} ${units}`.trim()} at ${conditions}. It was about ${format(usual)} in ${earlier}.`,
      };
    }
    case 'starvation':
      return {
        title: 'Oil pressure dips in corners or under braking',
        detail: `To ${percent(value)} of what the same revs usually give. It kept ${percent(Math.min(1, usual))} in ${earlier}.`,
      };
    case 'coolant':
      return {
        title: `Coolant runs hotter: ${degrees(value)} at speed`,
        detail: `At most ${degrees(usual)} in ${earlier}, ${finding.isInLikeAir ? 'in air about as warm' : 'whose weather may have differed'}.`,
      };
    case 'charging':
      return {
        title: `Charging is ${value < usual ? 'low' : 'high'}: ${value.toFixed(1)} V`,
        detail: `At ${value < usual ? 'least' : 'most'} ${usual.toFixed(1)} V above 2000 RPM in ${earlier}.`,
      };
    case 'revs':
      return {
        title: `Revs reached ${Math.round(value)} RPM`,
        detail: `Usually no more than ${Math.round(usual)} in ${earlier}.`,
      };
  }
}
