import { registerRootComponent } from 'expo';
import { App } from '../../src/App.js';
import { PreviewCanvas } from './PreviewCanvas.js';
import { previewFiles } from './previewFiles.js';

const previewServices = { Canvas: PreviewCanvas, files: previewFiles };

registerRootComponent(() => <App services={previewServices} />);
