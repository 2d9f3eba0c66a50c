import { createAddress } from './address/createAddress';
import { createAudioSession } from './audio/output/createAudioSession';
import { createOutput } from './audio/output/createOutput';
import { createPlayer } from './audio/player/createPlayer';
import { createDevice } from './device/createDevice';
import { createExporter } from './export/createExporter';
import { createFolder } from './files/createFolder';
import { createTakeFiles } from './files/createTakeFiles';
import { pickFile } from './files/pickFile';
import { createInput } from './input/createInput';
import { createOnline } from './online/createOnline';
import { createPackSource } from './packSource/createPackSource';
import { createTiltSensor } from './sensors/createTiltSensor';
import { createKeyValueStore } from './storage/createKeyValueStore';
import { storageOn } from './storage/Storage';

/** Everything that touches the device or the network. The bundler picks each one's `.web.ts` twin for browsers. */
export const createServices = () => ({
  audio: createAudioSession(createOutput),
  player: createPlayer(),
  packSource: createPackSource(),
  storage: storageOn(createKeyValueStore()),
  takeFiles: createTakeFiles(),
  exporter: createExporter(),
  folder: createFolder(),
  pickFile,
  address: createAddress(),
  tilt: createTiltSensor(),
  device: createDevice(),
  input: createInput(),
  online: createOnline(),
});

export type Services = ReturnType<typeof createServices>;
