import { once } from 'node:events';
import type { Server } from 'node:http';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { createDatabaseRouter, type DatabasePaths } from './databaseEndpoint';

export interface PreviewServerOptions extends DatabasePaths {
  /** 0 takes a free port. */
  port: number;
  /** An exported preview to serve, when Metro does not. */
  staticDirectory?: string;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The endpoint runs any SQL, so a page from another site must not reach it through the browser. */
const requireLoopback: RequestHandler = (request, response, next) => {
  const { host, origin } = request.headers;
  if (
    ![`http://${host}`, origin ?? `http://${host}`].every((value) =>
      LOOPBACK_ORIGIN_PATTERN.test(value),
    )
  ) {
    response
      .status(403)
      .send(`Host and Origin must be loopback addresses; got ${host} and ${origin}`);
    return;
  }
  if (origin) response.set('Access-Control-Allow-Origin', origin);
  next();
};

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(500).type('text').send(error.message);
};

export async function startPreviewServer({
  port,
  staticDirectory,
  ...paths
}: PreviewServerOptions): Promise<Server> {
  const app = express().use(requireLoopback).use('/databases', createDatabaseRouter(paths));
  if (staticDirectory) app.use(express.static(staticDirectory));
  const server = app.use(sendError).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
