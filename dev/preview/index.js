import { Canvas } from '@react-three/fiber';
import { registerRootComponent } from 'expo';
import { App } from '../../src/App.js';

const previewServices = { Canvas };

registerRootComponent(() => <App services={previewServices} />);
