import { MESSAGE_LIFE_MS } from '@rtd/core/messages/inbox';
import { orderSchema, type Receipt, type SentOrder } from '@rtd/core/wall/wire/orders';
import type { FastifyInstance } from 'fastify';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { idParams, requireBearer, type Access } from './access.ts';
import type { Wall } from './context.ts';

const SHOWN_PER_CAR = 30;
const AGE_MS = '(extract(epoch FROM now() - sent_at) * 1000)::float8';
const SENT = `id, car_id AS "carId", body AS "order", ${AGE_MS} AS "ageMs", is_displayed AS "isDisplayed", answer`;

export function takeOrders(app: FastifyInstance, wall: Wall) {
  app.post('/api/cars/:id/orders', perMinute(wall.limits.ordersPerMinute), async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew');
    const { rows } = await wall.database.query<SentOrder>(
      `INSERT INTO orders (car_id, body) SELECT id, $3 FROM cars WHERE id = $1 AND team_id = $2 RETURNING ${SENT}`,
      [idParams.parse(request.params).id, teamId, orderSchema.parse(request.body)],
    );
    const [sent] = rows;
    if (!sent) throw new Refusal(404, 'The team has no such car.');
    for (const topic of [teamId, sent.carId]) await wall.relay.publish(topic, { type: 'order', sent });
    return sent;
  });
}

export async function noteReceipt({ database, relay }: Wall, { teamId, carId }: Access, { id, answer }: Receipt) {
  const { rows } = await database.query<SentOrder>(
    `UPDATE orders SET is_displayed = true, answer = coalesce($3, answer) WHERE id = $1 AND car_id = $2 RETURNING ${SENT}`,
    [id, carId, answer],
  );
  if (rows[0]) await relay.publish(teamId, { type: 'order', sent: rows[0] });
}

/** Those sent while the car was out of reach, and still worth showing. */
export async function waitingOrders({ database }: Wall, carId: string) {
  const { rows } = await database.query<SentOrder>(
    `SELECT ${SENT} FROM orders WHERE car_id = $1 AND NOT is_displayed AND ${AGE_MS} < $2 ORDER BY sent_at`,
    [carId, MESSAGE_LIFE_MS],
  );
  return rows;
}

export async function recentOrders({ database }: Wall, teamId: string) {
  const { rows } = await database.query<SentOrder>(
    `SELECT recent.* FROM (SELECT id AS car FROM cars WHERE team_id = $1) AS cars,
     LATERAL (SELECT ${SENT} FROM orders WHERE car_id = car ORDER BY sent_at DESC LIMIT $2) AS recent`,
    [teamId, SHOWN_PER_CAR],
  );
  return rows;
}
