import * as fastCheck from 'fast-check';
import { createPriorityQueue } from './priorityQueue.js';

test('pops any items in order of priority', () => {
  const property = fastCheck.property(
    fastCheck.array(fastCheck.integer(), { maxLength: 50 }),
    (priorities) => {
      const queue = createPriorityQueue();
      priorities.forEach((priority) => queue.push({ priority }));

      const poppedPriorities = priorities.map(() => queue.pop().priority);

      expect(poppedPriorities).toEqual(priorities.toSorted((first, second) => first - second));
    },
  );

  fastCheck.assert(property, { seed: 1 });
});
