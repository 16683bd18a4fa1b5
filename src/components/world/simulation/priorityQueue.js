/** A binary min-heap of objects that have a numeric `priority`. */
export function createPriorityQueue() {
  const items = [];

  function push(item) {
    let index = items.length;
    while (index > 0) {
      const parentIndex = Math.floor((index - 1) / 2);
      if (items[parentIndex].priority <= item.priority) break;
      items[index] = items[parentIndex];
      index = parentIndex;
    }
    items[index] = item;
  }

  /** Removes and returns the item with the lowest priority, or undefined when there is none. */
  function pop() {
    const firstItem = items[0];
    const lastItem = items.pop();
    if (items.length === 0) return firstItem;

    let index = 0;
    for (let childIndex = 1; childIndex < items.length; childIndex = 2 * index + 1) {
      if (items[childIndex + 1]?.priority < items[childIndex].priority) childIndex += 1;
      if (lastItem.priority <= items[childIndex].priority) break;
      items[index] = items[childIndex];
      index = childIndex;
    }
    items[index] = lastItem;
    return firstItem;
  }

  return { push, pop };
}
