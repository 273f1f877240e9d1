import { queueJob } from '../jobs/queue.js';
import { takeTextForNotice } from './textAllowance.js';

// About a day, after which a text is no longer news.
const ATTEMPTS = 14;

/** Queues `{ to, text }`. */
export const queueText = (tx, message, options) =>
  queueJob(tx, 'sendText', message, { ...options, maxAttempts: ATTEMPTS });

export const textLane = (services) => ({
  concurrency: 2,
  tasks: {
    async sendText(message, { job }) {
      const isCounted = job.attempts > 1;
      if (isCounted || (await takeTextForNotice(services, message.to)))
        await services.sms.send(message);
    },
  },
});
