export const WIDTH_NAMES = ['thin', 'medium', 'thick'];

/** `widths` is in canvas units, in the order of `WIDTH_NAMES`. A tool without a `color` has no ink. */
export const TOOLS = {
  pen: { icon: 'pen', widths: [1.5, 3, 6], color: 'black' },
  highlighter: { icon: 'marker', widths: [10, 18, 30], color: 'yellow' },
  eraser: { icon: 'eraser', widths: [6, 18, 40] },
  move: { icon: 'hand-back-right-outline' },
};

/** Each tool remembers its own colour and width. */
export const INITIAL_TOOL_SETTINGS = Object.fromEntries(
  Object.entries(TOOLS).map(([tool, { color }]) => [tool, { color, widthIndex: 1 }]),
);
