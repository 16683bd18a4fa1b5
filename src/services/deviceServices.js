import { Canvas } from '@react-three/fiber/native';

/** The adapters that need a phone. Components get them from `useServices()`. */
export const deviceServices = { Canvas };
