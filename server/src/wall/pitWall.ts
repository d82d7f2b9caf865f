import websocket from '@fastify/websocket';
import { createTurns } from '@rtd/core/base/turns';
import type { FastifyInstance } from 'fastify';
import { perMinute } from '../limits.ts';
import { createMeetings } from '../official/meetings.ts';
import { serveOfficialTiming, serveRelay } from '../official/official.ts';
import { takeAcknowledgements } from './acknowledgements.ts';
import { serveArchive } from './archive.ts';
import type { Wall } from './context.ts';
import { createGate } from './gate.ts';
import { manageLibrary } from './library.ts';
import { manageLinks } from './links.ts';
import { serveMember } from './memberSocket.ts';
import { takeOrders } from './orders.ts';
import { takeRaceEdits } from './race/raceEdits.ts';
import { createRelay } from './relay.ts';
import { manageTeams } from './teams.ts';
import { serveViewer } from './viewerSocket.ts';

export async function servePitWall(
  app: FastifyInstance,
  needs: Omit<Wall, 'relay' | 'meetingOf' | 'inThinningTurn' | 'log'>,
) {
  const relay = createRelay(needs.database);
  const wall = {
    ...needs,
    log: app.log,
    relay,
    meetingOf: createMeetings(needs.database, relay),
    inThinningTurn: createTurns(),
  };
  const gate = createGate(wall);
  await app.register(websocket, {
    options: { maxPayload: wall.limits.messageBytes },
    preClose: async () => gate.closeAll(),
  });
  app.addHook('onClose', wall.relay.stop);

  // Counted apart from other requests, so that no amount of those can keep a paddock's cars and walls out.
  const dialling = { websocket: true, ...perMinute(wall.limits.dialsPerMinute) } as const;
  app.get('/api/uplink', dialling, gate.admit(['car', 'device'], serveMember));
  app.get('/api/wall', dialling, gate.admit(['crew', 'viewer'], serveViewer));
  app.get('/api/relay', dialling, gate.admit(['crew'], serveRelay));
  manageTeams(app, wall);
  takeAcknowledgements(app, wall);
  manageLinks(app, wall);
  manageLibrary(app, wall);
  takeOrders(app, wall);
  takeRaceEdits(app, wall);
  serveArchive(app, wall);
  serveOfficialTiming(app, wall);
}
