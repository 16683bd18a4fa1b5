import { Canvas } from '@react-three/fiber/native';
import { files } from './files.js';

/** The adapters that need a phone. Components get them from `useServices()`. */
export const deviceServices = { Canvas, files };
