import { queueJob } from '../jobs/queue.js';

/** Queues `{ to, subject, text }`. A mail outage delays it, with retries for days, and fails nothing. */
export const queueMail = (tx, message) => queueJob(tx, 'sendMail', message);

export const mailLane = ({ mailer }) => ({
  concurrency: 4,
  tasks: { sendMail: (message) => mailer.send(message) },
});
