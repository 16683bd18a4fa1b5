import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { useEffect, useRef, useState } from 'react';
import { useWorld, useWorldEvent, useWorldFrame } from '../world/worldContext.js';
import { connectGestures } from './connectGestures.js';
import { ReactionSymbol } from './ReactionSymbol.js';
import { addSymbol, removeExpiredSymbols } from './reactionSymbols.js';

/** An overlay for a live or recorded world: gestures, raised hands and floating reaction symbols. */
export function ReactionLayer() {
  const world = useWorld();
  const [shownSymbols, setShownSymbols] = useState([]);
  // Events write to the ref, so any number of them causes at most one render in each frame.
  const symbolsRef = useRef(shownSymbols);

  useEffect(() => connectGestures(world), [world]);
  useWorldEvent(FACILITATION_SERVER_EVENTS.reaction, (reaction) => {
    symbolsRef.current = addSymbol(symbolsRef.current, reaction, world);
  });
  useWorldFrame(() => {
    symbolsRef.current = removeExpiredSymbols(symbolsRef.current, world.clock.timeSeconds);
    if (symbolsRef.current !== shownSymbols) setShownSymbols(symbolsRef.current);
  });

  return shownSymbols.map((symbol) => (
    <ReactionSymbol key={symbol.participantIndex} symbol={symbol} />
  ));
}
