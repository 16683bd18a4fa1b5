import { sceneDefinition as apartment } from './apartment/apartment.js';
import { sceneDefinition as auditorium } from './auditorium/auditorium.js';
import { sceneDefinition as expoHall } from './expoHall/expoHall.js';
import { sceneDefinition as workshop } from './workshop/workshop.js';

export const INTERIOR_SCENES = [apartment, auditorium, workshop, expoHall];
