import { queueJob } from '../jobs/queue.js';
import { deliver } from './deliver.js';

/** Queues `{ to, subject, text }`. A mail outage delays it, with retries for days, and fails nothing. */
export const queueMail = (tx, message, options) => queueJob(tx, 'sendMail', message, options);

export const mailLane = (services) => ({
  concurrency: 4,
  tasks: { sendMail: (message) => deliver(services, message) },
});
