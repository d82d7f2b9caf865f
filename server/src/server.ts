import fastify from 'fastify';
import { openDatabase, type DatabaseAddress } from './database.ts';

export interface ServerOptions extends DatabaseAddress {
  joinCode?: string;
}

export async function startServer(options: ServerOptions) {
  const database = await openDatabase(options);
  const app = fastify();
  app.addHook('onClose', () => database.end());
  app.get('/health', async () => (await database.query('SELECT true AS ok')).rows[0]);
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
