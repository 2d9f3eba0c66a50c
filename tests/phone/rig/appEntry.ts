// The production code that runs on the rig.
export { createAudioSession } from '@/services/audio/output/createAudioSession';
export { createOutput } from '@/services/audio/output/createOutput';
export { createPlayer } from '@/services/audio/player/createPlayer';
export { createTakeFiles } from '@/services/files/createTakeFiles';
