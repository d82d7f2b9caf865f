import { grouped, number, toggle, type Field } from '../fields.ts';
import { defineSection, type Section } from '../section.ts';

/**
 * These are known only from saved files. Their requests are named like all the others, and a section is offered only
 * if the logger answers for it.
 */
const defineNewer = (section: Pick<Section, 'key' | 'title' | 'passedThrough'>, fields: Field[]) =>
  defineSection({
    ...section,
    isNewer: true,
    effects: [
      {
        title: `${section.title} settings are untried on a real logger.`,
        detail: 'Reading back shows whether it took them.',
      },
    ],
    parts: (value) => [{ path: [], value, fields }],
  });

/** Which code is which unit is not known. */
const unitCode = (key: string, label: string) => number({ path: [key], label, min: 0, max: 255, isMoot: true });

export const tpmsSection = defineNewer(
  { key: 'tpmsCfg', title: 'TPMS', passedThrough: ['sensors'] },
  grouped(
    "The logger's own TPMS",
    toggle({ path: ['pressEn'], label: 'Log pressures' }),
    toggle({ path: ['tempEn'], label: 'Log temperatures' }),
    unitCode('pressUnits', 'Pressure unit code'),
    unitCode('tempUnits', 'Temperature unit code'),
  ),
);

export const driverIdSection = defineNewer({ key: 'driverIdCfg', title: 'Driver ID', passedThrough: ['drivers'] }, [
  toggle({ path: ['en'], label: 'Identify the driver' }),
  toggle({ path: ['hrEn'], label: 'Log heart rate' }),
]);
