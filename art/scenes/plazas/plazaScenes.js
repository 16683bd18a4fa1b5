import { sceneDefinition as centralPlaza } from './central/centralPlaza.js';

export const PLAZA_SCENES = [centralPlaza];
