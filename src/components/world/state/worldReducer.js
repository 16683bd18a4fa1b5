import { combineReducers } from '@reduxjs/toolkit';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { LOCAL_EVENTS } from './coreSlices.js';
import { TRANSIENT_EVENT_NAMES, WORLD_SLICES } from './worldSlices.js';

function createSliceReducer(key, { initialState, handlers = {} }) {
  return (state = initialState, { type, payload }) => {
    if (Object.hasOwn(handlers, type)) return handlers[type](state, payload);
    if (type === SERVER_EVENTS.sessionSnapshot) return payload[key] ?? initialState;
    return type === LOCAL_EVENTS.reset ? initialState : state;
  };
}

/** Reduces actions of the form `{ type: eventName, payload }`, from a session or a recording. */
export const worldReducer = combineReducers(
  Object.fromEntries(
    Object.entries(WORLD_SLICES).map(([key, slice]) => [key, createSliceReducer(key, slice)]),
  ),
);

/** Every server event that a world consumes. */
export const SESSION_EVENT_NAMES = [
  ...new Set([
    SERVER_EVENTS.sessionSnapshot,
    SERVER_EVENTS.positions,
    SERVER_EVENTS.teleport,
    ...TRANSIENT_EVENT_NAMES,
    ...Object.values(WORLD_SLICES).flatMap(({ handlers = {} }) => Object.keys(handlers)),
  ]),
].filter((eventName) => !Object.values(LOCAL_EVENTS).includes(eventName));
