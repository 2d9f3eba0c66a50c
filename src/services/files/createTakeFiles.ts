import { createFolder } from './createFolder';
import { takeFilesIn } from './TakeFiles';

export const createTakeFiles = () => takeFilesIn(createFolder());
