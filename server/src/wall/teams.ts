import { joinSchema, type Join, type Joined } from '@rtd/core/wall/wire/team';
import type { FastifyInstance } from 'fastify';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { hashOf, idParams, newToken, requireBearer, requireToken } from './access.ts';
import type { Wall } from './context.ts';
import { requireOpener } from './library.ts';
import { rosterTopic } from './relay.ts';
import { takeOffWall } from './sessionShelf.ts';

export function manageTeams(app: FastifyInstance, wall: Wall) {
  const { database, relay, limits } = wall;

  app.post('/api/cars', perMinute(limits.joinsPerMinute), ({ body }) => join(wall, joinSchema.parse(body)));

  /** Cuts a phone off, and keeps the car's sessions. */
  app.delete('/api/cars/:id/token', async (request) => {
    const { id } = idParams.parse(request.params);
    const { teamId } = await requireBearer(wall, request, 'car', 'crew');
    await database.query('DELETE FROM tokens WHERE team_id = $1 AND car_id = $2', [teamId, id]);
    return {};
  });

  app.delete('/api/team', async (request) => {
    const car = await requireBearer(wall, request, 'car');
    await requireOpener(database, car);
    await database.query('DELETE FROM teams WHERE id = $1', [car.teamId]);
    return {};
  });

  app.delete('/api/cars/:id', async (request) => {
    const { id } = idParams.parse(request.params);
    const { teamId } = await requireBearer(wall, request, 'car', 'crew');
    await takeOffWall(database, 'team_id = $1 AND car_id = $2', [teamId, id]);
    await database.query('DELETE FROM cars WHERE team_id = $1 AND id = $2', [teamId, id]);
    await relay.publish(rosterTopic(teamId), null);
    return {};
  });
}

async function join(wall: Wall, { joinCode, carNumber, team }: Join): Promise<Joined> {
  const { database, relay, limits } = wall;
  // Comparing hashes takes no longer for a nearly right code than for a wrong one.
  if (!wall.joinCode || hashOf(joinCode) !== hashOf(wall.joinCode)) throw new Refusal(403, 'That join code is wrong.');

  const { rows: teams } = await ('name' in team
    ? database.query('INSERT INTO teams (name) VALUES ($1) RETURNING id, name', [team.name])
    : database.query('SELECT id, name FROM teams WHERE id = $1', [
        (await requireToken(wall, team.crewToken, ['crew'])).teamId,
      ]));
  const { id: teamId, name: teamName } = teams[0];

  const { rows: cars } = await database.query(
    `INSERT INTO cars (team_id, number) SELECT $1, $2
     WHERE (SELECT count(*) FROM cars WHERE team_id = $1 AND number <> $2) < $3
     ON CONFLICT (team_id, number) DO UPDATE SET number = excluded.number RETURNING id`,
    [teamId, carNumber, limits.carsPerTeam],
  );
  if (!cars[0]) throw new Refusal(409, `A team can have ${limits.carsPerTeam} cars.`);
  const carId: string = cars[0].id;

  await database.query('DELETE FROM tokens WHERE car_id = $1', [carId]);
  const carToken = newToken();
  await database.query("INSERT INTO tokens (hash, team_id, role, car_id) VALUES ($1, $2, 'car', $3)", [
    hashOf(carToken),
    teamId,
    carId,
  ]);
  await relay.publish(rosterTopic(teamId), null);
  return { teamName, carId, carNumber, carToken };
}
