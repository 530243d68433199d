import {isUtf8} from 'node:buffer';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import {ValidationError} from 'yup';
import {feedbackSchema, pickFeedback} from '../../domain/feedback';
import type {Config} from './config';
import {createFeedbackWriter, createPool, describeError} from './database';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

const sendError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  if (ValidationError.isError(error)) {
    const field = error.path || 'body';
    request.log.info({statusCode: 400, field}, 'Request rejected');
    return reply.code(400).send({ok: false, field, message: error.message});
  }
  const {code, message, statusCode = 500} = error;
  if (statusCode < 500) {
    request.log.info({statusCode, code}, 'Request rejected');
    const field = statusCode === 400 ? 'body' : undefined;
    return reply.code(statusCode).send({ok: false, field, message});
  }
  request.log.error({error: describeError(error)}, 'Request failed');
  return reply.code(500).send({ok: false, message: 'Internal server error'});
};

/** Fastify's own parser replaces invalid UTF-8 with U+FFFD, which would store altered text. */
const acceptOnlyUtf8Json = (app: FastifyInstance) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    {parseAs: 'buffer'},
    (request, body, done) =>
      isUtf8(body)
        ? parseJson(request, body.toString(), done)
        : done(new ValidationError('body must be valid UTF-8')),
  );
};

export const createApp = async (config: Config): Promise<FastifyInstance> => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies || false,
    logger: true,
    // The default request log contains the client's IP address.
    logController: new LogController({disableRequestLogging: true}),
  });
  const pool = createPool(config.databaseUrl, app.log);
  const writeFeedback = createFeedbackWriter(pool);
  app.addHook('onClose', () => pool.end());
  // A keep-alive connection that is busy at shutdown would delay the exit by 72 s.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) {
      reply.header('Connection', 'close');
    }
  });

  acceptOnlyUtf8Json(app);
  app.setErrorHandler(sendError);
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
  });

  app.post('/feedback', async (request, reply) => {
    const feedback = pickFeedback(feedbackSchema.validateSync(request.body));
    try {
      await writeFeedback(feedback);
      return {ok: true};
    } catch (error) {
      request.log.error({error: describeError(error)}, 'Insert failed');
      return reply.code(503).send({ok: false, message: 'Database unavailable'});
    }
  });

  return app;
};
