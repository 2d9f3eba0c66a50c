import { expose } from 'comlink';
import { runJob } from '../encoder/runJob';

expose(runJob);
