/** Returns the count of leading `items` for which `isBefore` holds. It must hold for a prefix only. */
export function findBoundary(items, isBefore) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Merges two sorted arrays with one binary search per item of `additions`. */
export function mergeSorted(items, additions, compare) {
  const result = [];
  let itemIndex = 0;
  for (const addition of additions) {
    const boundary = findBoundary(items, (item) => compare(item, addition) <= 0);
    while (itemIndex < boundary) result.push(items[itemIndex++]);
    result.push(addition);
  }
  return result.concat(items.slice(itemIndex));
}

/** Returns a comparator of documents by `field`, then by ID. `direction` is `asc` or `desc`. */
export function compareByField(field, direction = 'asc') {
  const sign = direction === 'asc' ? 1 : -1;
  return (first, second) => {
    const sortField = first[field] === second[field] ? 'id' : field;
    return first[sortField] < second[sortField] ? -sign : sign;
  };
}
