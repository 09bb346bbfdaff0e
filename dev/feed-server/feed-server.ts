import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';

import { FeedSimulator } from './feed-simulator';
import type { PreviewArea } from './preview-area';
import { snapshotSchema, spotStatusSchema, type Snapshot } from './snapshot';
import { listenOnLoopback, type HttpServer } from '../stack/http-server';

const SIMULATION_STEP_SECONDS = 1;
/** Fits a snapshot of all of Paris. */
const MAX_BODY_SIZE = '64mb';
/** Only a preview on this machine may send control requests from a browser. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const faultSchema = z.strictObject({
  delayMs: z.int().min(0).optional(),
  statusCode: z.int().min(400).max(599).optional(),
});
const simulationSchema = z.strictObject({ isRunning: z.boolean() });
const spotUpdateSchema = z.strictObject({ status: spotStatusSchema });

export type Fault = z.infer<typeof faultSchema>;

type FeedServerOptions = {
  snapshot: Snapshot;
  previewArea?: PreviewArea;
  port: number;
  isSimulationRunning: boolean;
};

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ZodError)) return next(error);
  response.status(400).json({ message: z.prettifyError(error) });
};

/** Starts the stand-in for the upstream feed. docs/development.md lists its control requests. */
export async function startFeedServer(options: FeedServerOptions): Promise<HttpServer> {
  let simulator = new FeedSimulator(options.snapshot);
  let isSimulationRunning = options.isSimulationRunning;
  let fault: Fault = {};

  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }), express.json({ limit: MAX_BODY_SIZE }));

  app.get('/feed', (_request, response) => {
    const { delayMs = 0, statusCode } = fault;
    const timeout = setTimeout(() => {
      if (statusCode) response.sendStatus(statusCode);
      else response.json(simulator.buildResponse());
    }, delayMs);
    response.on('close', () => clearTimeout(timeout));
  });

  app.get('/preview-area', (_request, response) => {
    response.json(options.previewArea);
  });

  app.put('/control/spots/:spotId', (request, response) => {
    const { spotId } = request.params;
    const { status } = spotUpdateSchema.parse(request.body);
    if (simulator.pinStatus(spotId, status)) response.sendStatus(204);
    else response.status(404).json({ message: `No spot has id "${spotId}".` });
  });

  app.put('/control/fault', (request, response) => {
    fault = faultSchema.parse(request.body);
    response.sendStatus(204);
  });

  app.put('/control/simulation', (request, response) => {
    isSimulationRunning = simulationSchema.parse(request.body).isRunning;
    response.sendStatus(204);
  });

  app.put('/control/snapshot', (request, response) => {
    simulator = new FeedSimulator(snapshotSchema.parse(request.body));
    response.sendStatus(204);
  });

  app.use(handleValidationError);

  const server = await listenOnLoopback(app, options.port);
  const interval = setInterval(() => {
    if (isSimulationRunning) simulator.advanceTime(SIMULATION_STEP_SECONDS);
  }, SIMULATION_STEP_SECONDS * 1000);

  return {
    url: server.url,
    async stop() {
      clearInterval(interval);
      await server.stop();
    },
  };
}
