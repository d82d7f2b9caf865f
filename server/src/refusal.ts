import { UserError } from '@rtd/core/base/errors';
import { Declined } from '@rtd/core/wall/wire/uplink';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

export class Refusal extends UserError {
  statusCode: number;
  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Every failure is `{message}`, in words for the user. Our own faults go to the log, without the request. */
export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ZodError) return reply.code(400).send({ message: error.issues[0].message });
  if (error instanceof Declined) return reply.code(409).send({ message: error.message });
  const { statusCode = 500, message, stack } = error;
  if (statusCode < 500) return reply.code(statusCode).send({ message });
  request.log.error(stack);
  return reply.code(503).send({ message: 'The server cannot do that just now. Try again.' });
}
