import corners from '../../../data/corners.json' with { type: 'json' };

export const layouts = corners;
