import { acknowledgementSchema } from '@rtd/core/wall/wire/downlink';
import type { FastifyInstance } from 'fastify';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { idParams, requireBearer } from './access.ts';
import type { Wall } from './context.ts';

const KEPT_PER_CAR = 200;

/** An alarm that one of the crew has seen stops sounding on every wall of the team. */
export function takeAcknowledgements(app: FastifyInstance, wall: Wall) {
  app.post('/api/cars/:id/acknowledgements', perMinute(wall.limits.ordersPerMinute), async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew');
    const [{ id: carId }, { alarmIds }] = [idParams.parse(request.params), acknowledgementSchema.parse(request.body)];
    const { rowCount } = await wall.database.query(
      `UPDATE cars SET acknowledged = ($3::text[] || acknowledged)[:${KEPT_PER_CAR}] WHERE id = $1 AND team_id = $2`,
      [carId, teamId, alarmIds],
    );
    if (!rowCount) throw new Refusal(404, 'The team has no such car.');
    await wall.relay.publish(teamId, { type: 'acknowledged', carId, alarmIds });
    return {};
  });
}
