import { expect, test } from '../support/fixtures';
import { showState, STATES } from '../support/states';

test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page: the words that are cut off, broken in the middle, or drawn over another. */
function findDamagedWords() {
  const scope = document.querySelector('[role=dialog]') ?? document.querySelector('#root');
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  const words = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.length > 0) words.push({ word, lines, box: lines[0], element: node.parentElement });
    }
  }

  const isCut = ({ box, element }) => {
    const open = { x: true, y: true };
    for (let frame = element; frame; frame = frame.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(frame);
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      open.x &&= overflowX !== 'auto';
      open.y &&= overflowY !== 'auto';
      if (open.x && overflowX !== 'visible' && (box.left < left - 1 || box.right > right + 1))
        return true;
      if (open.y && overflowY !== 'visible' && (box.top < top - 4 || box.bottom > bottom + 4))
        return true;
    }
    return false;
  };
  // Content may pass under what is pinned above it.
  const layerOf = (element) =>
    !element ||
    getComputedStyle(element).overflow.includes('auto') ||
    getComputedStyle(element).zIndex > 0
      ? element
      : layerOf(element.parentElement);
  const collide = (a, b) =>
    a.element !== b.element &&
    Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left) > 1 &&
    Math.abs(a.box.bottom - b.box.bottom) < 4 &&
    layerOf(a.element) === layerOf(b.element);

  return words
    .filter(
      (each) => each.lines.length > 1 || isCut(each) || words.some((other) => collide(each, other)),
    )
    .map(({ word }) => word);
}

// Every state in the widest unit, and the screens that show speeds in the other two as well.
const SPEED_STATES = [
  'overview-storm',
  'lake-storm',
  'compare',
  'webcam-stale',
  'alarms',
  'editor-errors',
  'about',
];
const CASES = [
  ...Object.keys(STATES).map((name) => [name, 'kmh']),
  ...SPEED_STATES.flatMap((name) => [
    [name, 'kn'],
    [name, 'bft'],
  ]),
];

for (const [name, unit] of CASES) {
  for (const language of ['de', 'fr', 'en']) {
    test(`${name} fits 320 pt in ${language} and ${unit}`, async ({ app, page }) => {
      await showState({ app, page }, STATES[name], { language, unit });
      expect(await page.evaluate(findDamagedWords)).toEqual([]);
    });
  }
}
