import {
  cycleHeading,
  insertBlock,
  toggleBold,
  toggleBullets,
  toggleChecklist,
  toggleItalic,
} from './formatting.js';

/** In a marked text, `‹` and `›` are the ends of the selection. */
function runCommand(command, markedText) {
  const { text, selection } = command({
    text: markedText.replace(/[‹›]/g, ''),
    selection: { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

const COMMANDS = {
  cycleHeading,
  toggleBold,
  toggleItalic,
  toggleBullets,
  toggleChecklist,
  insertBlock: (draft) => insertBlock(draft, 'BLOCK'),
};

test.each([
  ['cycleHeading', 'a\nPl‹›an', 'a\n# Pl‹›an'],
  ['cycleHeading', '## Plan‹›', '### Plan‹›'],
  ['cycleHeading', '### ‹›Plan', '‹›Plan'],
  ['toggleBold', 'a ‹word ›b', 'a **‹word›** b'],
  ['toggleBold', '**‹word›**', '‹word›'],
  ['toggleBold', 'a ‹›', 'a **‹›**'],
  ['toggleBold', '**word‹›**', '**word**‹›'],
  ['toggleItalic', '**‹word›**', '***‹word›***'],
  ['toggleItalic', '***‹word›***', '**‹word›**'],
  ['toggleBullets', '‹›\nb', '- ‹›\nb'],
  ['toggleBullets', '‹a\n\nb›', '‹- a\n\n- b›'],
  ['toggleBullets', '  - a‹›', '  a‹›'],
  ['toggleBullets', '1. a‹›', '- a‹›'],
  ['toggleChecklist', '- a‹›', '- [ ] a‹›'],
  ['toggleChecklist', '- [x] a‹›', 'a‹›'],
  ['insertBlock', '‹›', 'BLOCK\n\n‹›'],
  ['insertBlock', 'o‹›ne', 'one\n\nBLOCK\n\n‹›'],
  ['insertBlock', 'one\n‹›', 'one\n\nBLOCK\n\n‹›'],
])('%s turns %j into %j', (commandName, markedText, expectedText) => {
  expect(runCommand(COMMANDS[commandName], markedText)).toBe(expectedText);
});
