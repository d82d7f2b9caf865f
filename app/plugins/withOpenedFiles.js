const SESSION_FILE = 'app.racetelemetry.dashboard.session';
const LOG = 'app.racetelemetry.dashboard.log';

// Android matches by type alone, and knows none for most logs, so those come as plain bytes.
const ANDROID_TYPES = [
  ...['application/octet-stream', 'text/plain', 'text/x-log', 'text/csv', 'text/comma-separated-values'],
  ...['application/gpx+xml', 'application/zip', 'application/x-zip-compressed'],
];

const declared = (id, name, endings) => ({
  UTTypeIdentifier: id,
  UTTypeDescription: name,
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': endings },
});

const documentType = (name, rank, types) => ({
  CFBundleTypeName: name,
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: rank,
  LSItemContentTypes: types,
});

/** Offers the app under "Open with" for logs, zips and session files. Each then arrives as a link: see phoneFiles.ts. */
module.exports = ({ ios, android, ...config }) => ({
  ...config,
  ios: {
    ...ios,
    infoPlist: {
      ...ios.infoPlist,
      // iOS then hands over a copy, which needs no permission to read.
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: [declared(SESSION_FILE, 'Race session', ['rtdsession'])],
      UTImportedTypeDeclarations: [declared(LOG, 'Race log', ['vbo', 'gpx', 'nmea', 'xrk', 'xrz', 'ld'])],
      CFBundleDocumentTypes: [
        documentType('Race session', 'Owner', [SESSION_FILE]),
        // Another app may have claimed a log's ending under a type of its own.
        documentType('Race log', 'Alternate', [LOG, 'public.data']),
      ],
    },
  },
  android: {
    ...android,
    intentFilters: [
      ...(android.intentFilters ?? []),
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content' }, ...ANDROID_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
  },
});
