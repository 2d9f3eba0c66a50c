// The audio library's own classes, without the React components that its index also brings.
export { default as AudioBuffer } from 'react-native-audio-api/src/core/AudioBuffer';
export { default as AudioContext } from 'react-native-audio-api/src/core/AudioContext';
export { decodeAudioData } from 'react-native-audio-api/src/core/AudioDecoder';
export { default as AudioScheduledSourceNode } from 'react-native-audio-api/src/core/AudioScheduledSourceNode';
export { default as AudioManager } from 'react-native-audio-api/src/system';
