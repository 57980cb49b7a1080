import { createPageSchema } from '../../db/pagination.js';
import { HttpError } from '../../http/errors.js';
import { idParamsSchema } from '../../http/schemas.js';
import { sendFile } from '../../http/sendFile.js';
import { progressInputSchema, progressSchema, videoSchema } from './training.schemas.js';
import {
  getClientVideos,
  getVideo,
  recordProgress,
  VIDEO_CONTENT_TYPE,
} from './training.service.js';
import { trainingStaffRoutes } from './training.staff.routes.js';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined unless the request names one byte range. RFC 9110 lets a server ignore it. */
function parseByteRange(request, response, sizeBytes) {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(416, 'RANGE_NOT_SATISFIABLE', `Range is outside sizeBytes=${sizeBytes}`);
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendVideoMedia({ params, request, response }, { database, fileStore }) {
  const { storageKey, sizeBytes } = await getVideo(database, params.id);
  const range = parseByteRange(request, response, sizeBytes);
  const stream = await fileStore.getStream(storageKey, range);

  response.set({
    'Accept-Ranges': 'bytes',
    // A video's file never changes: a replacement is a new video with a new id.
    'Cache-Control': 'public, max-age=86400, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  await sendFile(response, {
    stream,
    contentType: VIDEO_CONTENT_TYPE,
    sizeBytes: range ? range.end - range.start + 1 : sizeBytes,
  });
}

export const trainingRoutes = [
  {
    method: 'get',
    path: '/training-videos',
    operationId: 'listTrainingVideos',
    summary: "List the training videos in order, with the client's progress",
    access: 'client',
    response: createPageSchema(videoSchema),
    handler: ({ client }, { database }) => getClientVideos(database, client.id),
  },
  {
    method: 'put',
    path: '/training-videos/:id/progress',
    operationId: 'saveVideoProgress',
    summary: 'Record the furthest point reached by playing',
    description: 'Progress never decreases, and a video is completed from 90% of its duration.',
    access: 'client',
    params: idParamsSchema,
    body: progressInputSchema,
    response: progressSchema,
    handler: ({ client, params, body }, { database }) =>
      recordProgress(database, { ...body, clientId: client.id, videoId: params.id }),
  },
  {
    method: 'get',
    path: '/training-videos/:id/media',
    operationId: 'getVideoMedia',
    summary: "Stream a training video's file",
    description: 'A `Range` header with one byte range gets a 206 reply.',
    access: 'public',
    params: idParamsSchema,
    responseTypes: [VIDEO_CONTENT_TYPE],
    errors: { 416: ['RANGE_NOT_SATISFIABLE'] },
    handler: sendVideoMedia,
  },
  ...trainingStaffRoutes,
];
