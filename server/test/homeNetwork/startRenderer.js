import { spawn } from 'node:child_process';
import { INTERFACE } from './closedNetwork.js';

export const PORT = 49494;

/** gmediarender, decoding in real time and making no sound. */
export const startRenderer = () =>
  spawn(
    'gmediarender',
    [
      '--friendly-name=Den',
      `--interface-name=${INTERFACE}`,
      `--port=${PORT}`,
      '--gstout-audiopipe=fakesink sync=true',
    ],
    { stdio: 'ignore' },
  );
