import type {} from '../../../core/engine/bundle';
import { hostPlanner } from './hostPlanner';
import { importEngine } from './threads';

importEngine();
postMessage('loaded');

// The first message brings a port to the engine; the rest are commands.
onmessage = ({ ports: [engine] }) => {
  const send = hostPlanner(engine);
  onmessage = ({ data }) => send(data);
};
