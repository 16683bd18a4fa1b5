import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useWorld } from '../worldContext.js';

const SAMPLE_INTERVAL_MS = 500;

/**
 * Returns `getValue(world)` for a value that depends on poses, which are outside the store. The
 * component renders again only when a sample is not shallowly equal to the previous one.
 */
export function useSampledValue(getValue) {
  const world = useWorld();
  const [value, setValue] = useState(() => getValue(world));
  const takeSample = useEffectEvent(() => {
    const nextValue = getValue(world);
    if (!shallowEqual(nextValue, value)) setValue(nextValue);
  });

  useEffect(() => {
    const timer = setInterval(() => takeSample(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}
