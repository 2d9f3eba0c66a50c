// Finds splices ahead of the playhead, and sends them straight to the audio thread.
import type {} from '../../../core/engine/bundle';
import { importEngine } from './threads';

importEngine();
postMessage('loaded');

// The first message brings the engine's status and a port to it; the rest are commands.
onmessage = ({ data: status, ports: [engine] }) => {
  const planner = RemixEngine.createPlanner(status, (splices) => engine.postMessage(splices));

  // A message to itself lets new commands in between steps, without a timer's 4 ms wait.
  const { port1: wake, port2: woken } = new MessageChannel();
  let working = false;
  woken.onmessage = () => {
    working = planner.work();
    if (working) wake.postMessage(null);
  };

  onmessage = ({ data: command }) => {
    planner.send(command);
    if (!working) wake.postMessage(null);
    working = true;
  };
};
