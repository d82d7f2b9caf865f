import path from 'node:path';

/** Real logs and transcripts belong to others and are kept outside the project. Tests that need them skip without. */
export const hasReferenceData = Boolean(process.env.REFERENCE_DATA);

export const referencePath = (...parts: string[]) => path.resolve(process.env.REFERENCE_DATA ?? '', ...parts);
