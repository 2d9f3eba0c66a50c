import type { Job, Port } from '../job';
import { writeFlac } from './writeFlac';

export const runJob = (job: Job, port: Port): Promise<void> => writeFlac(job.excerpt, job.tags, port);
