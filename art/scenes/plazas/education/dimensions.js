import { SEAT_HEIGHT } from '../../kit/seating.js';

export const CAMPUS_RADIUS = 35;
export const FORECOURT = { z: 20, radius: 5.4 };
export const AMPHITHEATER_POSITION = [0, 0, -4];
export const TIER_COUNT = 7;
export const TERRACE_HEIGHT = TIER_COUNT * SEAT_HEIGHT;
