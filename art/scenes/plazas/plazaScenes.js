import { sceneDefinition as centralPlaza } from './central/centralPlaza.js';
import { sceneDefinition as creativePlaza } from './creative/creativePlaza.js';
import { sceneDefinition as educationPlaza } from './education/educationPlaza.js';
import { sceneDefinition as enterprisePlaza } from './enterprise/enterprisePlaza.js';

export const PLAZA_SCENES = [centralPlaza, enterprisePlaza, educationPlaza, creativePlaza];
