import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { createMultipartMiddleware, MULTIPART_ERRORS } from '../../http/multipart.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  MAX_VIDEO_BYTES,
  staffVideoSchema,
  videoChangeSchema,
  videoOrderSchema,
  videoUploadSchema,
} from './training.schemas.js';
import {
  editVideo,
  getAllVideos,
  publishVideo,
  removeVideo,
  reorderVideos,
} from './training.service.js';

export const trainingStaffRoutes = [
  {
    method: 'get',
    path: '/staff/training-videos',
    operationId: 'listAllTrainingVideos',
    summary: 'List the training videos in order',
    access: 'staff',
    response: createPageSchema(staffVideoSchema),
    handler: (input, { database }) => getAllVideos(database),
  },
  {
    method: 'post',
    path: '/staff/training-videos',
    operationId: 'uploadTrainingVideo',
    summary: 'Upload a training video, which is ordered last',
    description: 'Send an MP4 of at most 250 MB. Encode it as H.264 with its index at the start.',
    access: 'staff',
    bodyParser: {
      contentType: 'multipart/form-data',
      middleware: createMultipartMiddleware({ maxBytes: MAX_VIDEO_BYTES }),
      schema: videoUploadSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
    },
    body: videoUploadSchema,
    status: 201,
    response: staffVideoSchema,
    errors: {
      ...MULTIPART_ERRORS,
      409: ['TOO_MANY_VIDEOS'],
      422: [...MULTIPART_ERRORS[422], 'VIDEO_TYPE_UNSUPPORTED'],
    },
    handler: ({ body, request }, dependencies) =>
      publishVideo(dependencies, body, request.files[0]),
  },
  {
    method: 'put',
    path: '/staff/training-videos/order',
    operationId: 'reorderTrainingVideos',
    summary: 'Set the order of the training videos',
    access: 'staff',
    body: videoOrderSchema,
    response: createPageSchema(staffVideoSchema),
    handler: ({ body }, { database }) => reorderVideos(database, body.videoIds),
  },
  {
    method: 'patch',
    path: '/staff/training-videos/:id',
    operationId: 'updateTrainingVideo',
    summary: "Change a training video's details",
    access: 'staff',
    params: idParamsSchema,
    body: videoChangeSchema,
    response: staffVideoSchema,
    handler: ({ params, body }, { database }) => editVideo(database, params.id, body),
  },
  {
    method: 'delete',
    path: '/staff/training-videos/:id',
    operationId: 'deleteTrainingVideo',
    summary: "Delete a training video, with its file and every client's progress",
    access: 'staff',
    params: idParamsSchema,
    handler: ({ params }, dependencies) => removeVideo(dependencies, params.id),
  },
];
