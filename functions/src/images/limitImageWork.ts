import pLimit from 'p-limit';

/** Queues image work. One image takes tens of megabytes, and an instance serves 40 requests at once. */
export const limitImageWork = pLimit(2);
