import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { textIn } from '../../../src/i18n/text';

const sentences = (node) => (typeof node === 'string' ? [node] : Object.values(node).flatMap(sentences));

/** The texts on show, and those among them that stick out of the side of the window. */
function readScreen() {
  const [texts, overflowing] = [[], []];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, data } = walker.currentNode;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"], [data-testid="map"]')) continue;
    texts.push(data.trim());
    const { left, right } = element.getBoundingClientRect();
    let scrolls = false;
    for (let box = element; box; box = box.parentElement) scrolls ||= getComputedStyle(box).overflowX === 'auto';
    if (!scrolls && (left < -1 || right > innerWidth + 1)) overflowing.push(data);
  }
  return { texts, overflowing };
}

/** What a phone's large-text setting does, which a browser does not offer. */
function enlargeText(scale) {
  window.enlarged ??= new WeakSet();
  for (const rule of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    if (!rule.style || window.enlarged.has(rule)) continue;
    window.enlarged.add(rule);
    for (const property of ['fontSize', 'lineHeight']) {
      if (rule.style[property].endsWith('px')) rule.style[property] = `${parseFloat(rule.style[property]) * scale}px`;
    }
  }
}

async function checkAccess(page, path) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      path,
    )
    .toEqual([]);
}

/** Checks the screen as it stands, and leaves a picture of it at `path`. */
export async function inspect(page, path, { language, textScale = 1, runsAxe = true }) {
  await page.evaluate(enlargeText, textScale);
  if (runsAxe) await checkAccess(page, path);
  await page.screenshot({ path });

  const { texts, overflowing } = await page.evaluate(readScreen);
  const foreign = sentences(textIn(language === 'th' ? 'en' : 'th'));
  expect
    .soft(
      texts.filter((text) => foreign.includes(text) || /{{|^[a-z]+(\.\w+)+$/.test(text)),
      `untranslated in ${path}`,
    )
    .toEqual([]);
  expect.soft(overflowing, `cut off in ${path}`).toEqual([]);
}
