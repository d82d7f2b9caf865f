import { asciiJson } from '@rtd/core/base/asciiJson';
import { createListeners, type Stop } from '@rtd/core/base/listeners';
import type { Span } from '@rtd/core/channels/sample';
import type { WallEvent } from '@rtd/core/wall/wire/downlink';
import { noop, once } from 'es-toolkit';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Database } from '../database.ts';

/** NOTIFY takes under 8,000 bytes. A longer event goes in parts, which one statement keeps together and in order. */
const PART = /.{1,7800}/gs;
const PUBLISH = {
  name: 'publish',
  text: 'SELECT pg_notify(current_schema, payload) FROM unnest($1::text[]) AS payload',
};
const CHECK = { text: 'SELECT', query_timeout: 10_000 };

/** Carries events to the sockets of every server process. A topic is a team, a car, a roster, a session or a token's hash. */
export function createRelay(database: Database) {
  const topics = new EventEmitter().setMaxListeners(0);
  const lost = createListeners();
  let listening: Promise<Stop> | undefined;
  let gathering: { payloads: string[]; sent: Promise<unknown> } | undefined;
  let lastSent: Promise<unknown> = Promise.resolve();

  /** Commits that notify take turns in PostgreSQL, so all that comes while one is under way goes in the next. */
  function gather() {
    const payloads: string[] = [];
    const sent = lastSent.then(() => {
      gathering = undefined;
      return database.query({ ...PUBLISH, values: [payloads] });
    });
    lastSent = sent.catch(noop);
    return { payloads, sent };
  }

  async function listen(): Promise<Stop> {
    const client = await database.connect();
    const check = setInterval(() => client.query(CHECK).catch(end), CHECK.query_timeout);
    const end: Stop = once(() => {
      clearInterval(check);
      listening = undefined;
      client.release(true);
      lost.emit();
    });
    let json = '';
    client.on('error', end).on('notification', ({ payload = '' }) => {
      const [topic, partsLeft] = payload.split(' ', 2);
      json += payload.slice(`${topic} ${partsLeft} `.length);
      if (parseInt(partsLeft) > 0) return;
      topics.emit(topic, json);
      json = '';
    });
    try {
      const { rows } = await client.query('SELECT current_schema');
      await client.query(`LISTEN ${pg.escapeIdentifier(rows[0].current_schema)}`);
    } catch (error) {
      end();
      throw error;
    }
    return end;
  }

  return {
    /** Once it resolves, subscribers miss nothing until `onLost`. */
    ready: () =>
      (listening ??= listen().catch((error) => {
        listening = undefined;
        throw error;
      })),
    onLost: lost.subscribe,

    subscribe(topic: string, listener: (json: string) => void): Stop {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },

    /** Gives the size of the event in bytes. */
    async publish(topic: string, event: WallEvent | Span | null) {
      const json = asciiJson(event);
      const parts = json.match(PART)!;
      const { payloads, sent } = (gathering ??= gather());
      // Each is numbered, since a statement's equal payloads are delivered only once.
      parts.forEach((part, index) => payloads.push(`${topic} ${parts.length - 1 - index}#${payloads.length} ${part}`));
      await sent;
      return json.length;
    },

    stop: async () => listening?.then((end) => end(), noop),
  };
}

export type Relay = ReturnType<typeof createRelay>;

/** Announces each span of a session that is back-filled. */
export const fillTopic = (teamId: string, sessionId: string) => `fill:${teamId}:${sessionId}`;

/** Announces that a team's list of cars or sessions has changed. */
export const rosterTopic = (teamId: string) => `roster:${teamId}`;

/** Announces that somebody else has changed the entries of a car, or of one of its sessions. */
export const editTopic = (carId: string) => `edit:${carId}`;

/** The database itself announces any change to a team's sessions or shelves here. */
export const libraryTopic = (teamId: string) => `library:${teamId}`;
