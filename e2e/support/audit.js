// What is checked at each stop of the accessibility walk.

import axe from 'axe-core';

const SMALLEST_TARGET = 48;
const TAB_LABEL_GROWTH = 1.3;
// Type that is already large grows less than the rest, as it does in the phones' own apps.
const LARGE_ENOUGH_PX = 30;

/** Runs in the page. Measures the text and the controls of the top sheet, or else of the screen. */
const measure = smallestTarget => {
  const faults = [];
  const texts = [];
  const covered = [];
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  // Tabs that have been visited stay in the page, beneath the one in view.
  const isBeneath = node => node.closest('[aria-hidden=true]:has([role=heading])');
  const elements = [...scope.querySelectorAll('*')].filter(
    node => node.checkVisibility() && !node.closest('#announcer') && !isBeneath(node),
  );
  const ancestry = node => (node ? [node, ...ancestry(node.parentElement)] : []);
  const scrolls = node => ['auto', 'scroll'].includes(getComputedStyle(node).overflowY);
  const isIcon = text => /^\p{Private_Use}+$/u.test(text);

  const isClipped = (box, node) => {
    const line = ancestry(node);
    // What lies above or below the view of a scroller is reached by scrolling.
    const beyondScroller = ancestry(line.find(scrolls));
    return line.some(frame => {
      if (getComputedStyle(frame).overflow === 'visible') return false;
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      const cutAcross = box.top < top - 1 || box.bottom > bottom + 1;
      return (
        box.left < left - 1 ||
        box.right > right + 1 ||
        (cutAcross && !beyondScroller.includes(frame))
      );
    });
  };

  const boxesOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  };

  for (const element of elements) {
    const size = parseFloat(getComputedStyle(element).fontSize);
    if (element.matches('input, textarea')) texts.push({ text: `[${element.ariaLabel}]`, size });
    for (const node of element.childNodes) {
      const text = node.nodeType === Node.TEXT_NODE && node.data.trim();
      if (!text || isIcon(text) || element.matches('textarea')) continue;
      const words = [...node.data.matchAll(/[^\s-]+/g)];
      const boxes = words.map(({ 0: word, index }) => boxesOf(node, index, index + word.length));
      if (boxes.flat().some(box => isClipped(box, element))) faults.push(`"${text}" is clipped`);
      const broken = words.find(([word], index) => word.length <= 12 && boxes[index].length > 1);
      if (broken) faults.push(`"${broken[0]}" breaks over two lines`);
      if (element.closest('[aria-hidden=true]') && text.length === 1) continue;
      // The tab bar and the bell's badge have no room to grow into.
      const cramped = element.closest('[role=tablist]:not([aria-label]), [aria-label^=Inbox]');
      texts.push({ text, size, cramped: Boolean(cramped) });
    }
  }

  const positions = elements.filter(scrolls).map(node => [node, node.scrollTop]);
  const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=tab], [role=checkbox]';
  for (const control of elements.filter(node => node.matches(CONTROLS))) {
    control.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < smallestTarget) {
      faults.push(`"${control.ariaLabel}" is only ${width} × ${height}`);
    }
    const touched = document.elementFromPoint(x + width / 2, y + height / 2);
    if (!control.ariaDisabled && !control.contains(touched)) covered.push(control.ariaLabel);
  }
  for (const [node, top] of positions) node.scrollTop = top;
  return { faults, texts, covered };
};

/** Runs in the page. An avatar's initial is a picture, which axe would take for part of a label. */
const runAxe = async () => {
  const initials = [...document.querySelectorAll('[role=button] [aria-hidden=true] > *')].filter(
    node => /^\p{L}$/u.test(node.textContent),
  );
  initials.forEach(node => (node.style.visibility = 'hidden'));
  const results = await window.axe.run({ resultTypes: ['violations'], preload: false });
  initials.forEach(node => (node.style.visibility = ''));
  // Of a card that the screen's edge cuts, axe reads only scraps, which no label would match.
  const isWhole = ({ target }) =>
    document.querySelector(target[0]).getBoundingClientRect().bottom <= window.innerHeight;
  const mismatch = results.violations.find(({ id }) => id === 'label-content-name-mismatch');
  if (mismatch) mismatch.nodes = mismatch.nodes.filter(isWhole);
  return results;
};

const axeFaults = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(runAxe);
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

/** Waits for the fonts, and for whatever loads or slides to finish. */
const comeToRest = async ({ page }) => {
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  await page.evaluate(() => document.fonts.ready);
  const close = page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true });
  if ((await page.locator('[aria-modal]').count()) > 0) await close.last().click({ trial: true });
};

const inspect = async phone => {
  await comeToRest(phone);
  const violations = await axeFaults(phone.page);
  const { faults, texts, covered } = await phone.page.evaluate(measure, SMALLEST_TARGET);
  // Some buttons are covered for a moment on purpose, against a double tap.
  for (const name of covered) {
    const trial = phone.control(name).or(phone.field(name)).last().click({ trial: true });
    await trial.catch(() => faults.push(`"${name}" is out of reach`));
  }
  return { faults: [...violations, ...faults], texts };
};

const growthFaults = (normalTexts, largeTexts) => {
  const pairs = largeTexts.flatMap(large => {
    const sizes = normalTexts.filter(({ text }) => text === large.text).map(({ size }) => size);
    return sizes.length > 0 ? [{ ...large, before: Math.min(...sizes) }] : [];
  });
  if (!pairs.some(({ size, before }) => size === 2 * before)) return ['no text has doubled'];
  return pairs
    .filter(({ size, before, cramped }) => {
      const wanted = cramped ? before * TAB_LABEL_GROWTH : Math.min(2 * before, LARGE_ENOUGH_PX);
      return size < wanted - 0.1;
    })
    .map(({ text, size, before }) => `"${text}" grew only from ${before} to ${size} px`);
};

/** What is wrong with one screen, shown on a phone at normal size and on one at 200%. */
export const audit = async (normalPhone, largePhone) => {
  const [normal, large] = await Promise.all([normalPhone, largePhone].map(inspect));
  return [
    ...normal.faults.map(fault => `100%: ${fault}`),
    ...[...large.faults, ...growthFaults(normal.texts, large.texts)].map(fault => `200%: ${fault}`),
  ];
};
