import type { Job, Port } from '../job';
import { writeFlac } from './writeFlac';
import { writeM4a, writeVideo } from './writeMp4';

export function runJob(job: Job, port: Port): Promise<void> {
  switch (job.format) {
    case 'flac':
      return writeFlac(job.excerpt, job.tags, port);
    case 'm4a':
      return writeM4a(job.excerpt, job.label, port);
    case 'mp4':
      return writeVideo(job, port);
  }
}
