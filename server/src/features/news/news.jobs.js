import { sendNewsBatch } from './news.service.js';

export const newsJobs = [
  {
    name: 'send_news_batch',
    handler: ({ newsId }, { database }) => sendNewsBatch(database, newsId),
  },
];
