export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
