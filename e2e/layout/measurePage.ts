import type { Page } from '@playwright/test';

import { INACTIVE_TAB } from '../support/actions';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface MeasuredItem {
  name: string;
  box: Box;
  /** The area that scrolling can bring into sight, clear of the tab bar and the footer. */
  reachableBox: Box;
}

export interface MeasuredContent extends MeasuredItem {
  /** Content in different layers scrolls or floats independently, so it may overlap. */
  layerIndex: number;
  lineBoxes: Box[];
}

export interface MeasuredText extends MeasuredContent {
  /** The text's own element, and each ancestor that clips it or draws a frame around it. */
  containerBoxes: Box[];
  brokenWords: string[];
}

export interface MeasuredControl extends MeasuredItem {
  isCalendarCell: boolean;
}

interface MeasuredFieldText {
  text: string;
  width: number;
  availableWidth: number;
}

export interface PageMeasurements {
  texts: MeasuredText[];
  pictures: MeasuredContent[];
  controls: MeasuredControl[];
  /** Text in a field that must fit one line: a placeholder, or a word of a multiline value. */
  fieldTexts: MeasuredFieldText[];
  /** How far the content of the page or of any scroll view exceeds its width. */
  horizontalOverflow: number;
  /** How far the longest scroll view can scroll. */
  verticalOverflow: number;
}

/** Runs in the browser, so it can use nothing from outside its own body. */
function collectMeasurements(inactiveTabSelector: string): PageMeasurements {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const BOTTOM_BARS = '[data-testid=tab-bar], [data-testid=pinned-footer]';
  const OVERLAYS = `${BOTTOM_BARS}, [data-testid=toastAnimatedContainer]`;
  // A line may end at a space, a hyphen, a dash or a slash, but not at a no-break space.
  const WORD_PATTERN = /[^ \n\u200b\u2009/–—-]+/g;

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest(inactiveTabSelector),
  );
  const scrollViews = elements.filter(
    (element) => !element.matches(CONTROLS) && getComputedStyle(element).overflowY === 'auto',
  );
  const bottomBars = elements.filter((element) => element.matches(BOTTOM_BARS));
  const layers = [...scrollViews, ...elements.filter((element) => element.matches(OVERLAYS))];

  function getBox(target: Element | Range): Box {
    const { left, top, right, bottom } = target.getBoundingClientRect();
    return { left, top, right, bottom };
  }

  function getReachableBox(element: Element): Box {
    const barTops = bottomBars
      .filter((bar) => !bar.contains(element))
      .map((bar) => getBox(bar).top);
    const bottom = Math.min(innerHeight, ...barTops);
    const windowBox = { left: 0, top: 0, right: innerWidth, bottom };
    const scrollView = scrollViews.findLast((view) => view.contains(element));
    if (!scrollView) return windowBox;
    const { scrollTop, scrollHeight, clientHeight } = scrollView;
    const viewBox = getBox(scrollView);
    return {
      ...windowBox,
      top: Math.max(0, viewBox.top) - scrollTop,
      bottom: Math.min(bottom, viewBox.bottom) + scrollHeight - clientHeight - scrollTop,
    };
  }

  function listContainerBoxes(element: Element): Box[] {
    const boxes = [getBox(element)];
    let isInFlow = true;
    for (let node = element; node !== root && !scrollViews.includes(node);) {
      const style = getComputedStyle(node);
      const hasFrame =
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderTopWidth !== '0px';
      if (style.overflow !== 'visible' || (isInFlow && hasFrame)) boxes.push(getBox(node));
      // A badge is positioned across its parent's edge on purpose.
      if (style.position === 'absolute') isInFlow = false;
      node = node.parentElement ?? root;
    }
    return boxes;
  }

  function measureContent(element: Element, name: string, lineBoxes: Box[]): MeasuredContent {
    return {
      name,
      lineBoxes,
      box: getBox(element),
      reachableBox: getReachableBox(element),
      layerIndex: layers.findLastIndex((layer) => layer.contains(element)),
    };
  }

  function listWordRectangles(node: Text, { 0: word, index }: RegExpExecArray): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function measureText(element: Element, node: Text): MeasuredText {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const lineBoxes = new Map<number, Box>();
    const brokenWords: string[] = [];
    for (const match of node.data.matchAll(WORD_PATTERN)) {
      const rectangles = listWordRectangles(node, match);
      if (new Set(rectangles.map(({ top }) => top)).size > 1) brokenWords.push(match[0]);
      for (const { left, right, top, height } of rectangles) {
        // A font's line box has empty space above and below its glyphs, so this takes one em.
        const emTop = top + (height - fontSize) / 2;
        const lineLeft = lineBoxes.get(top)?.left ?? left;
        lineBoxes.set(top, { left: lineLeft, right, top: emTop, bottom: emTop + fontSize });
      }
    }
    return {
      ...measureContent(element, node.data, [...lineBoxes.values()]),
      containerBoxes: listContainerBoxes(element),
      brokenWords,
    };
  }

  function measureFieldTexts(field: HTMLInputElement | HTMLTextAreaElement): MeasuredFieldText[] {
    const { font, paddingLeft, paddingRight } = getComputedStyle(field);
    const availableWidth = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    context.font = font;
    const words = field.matches('textarea') ? (field.value.match(WORD_PATTERN) ?? []) : [];
    const texts = field.value === '' ? [field.placeholder] : words;
    return texts.map((text) => ({ text, width: context.measureText(text).width, availableWidth }));
  }

  const scrollers = [document.documentElement, ...scrollViews];
  return {
    texts: elements
      .filter((element) => !element.matches('textarea, noscript'))
      .flatMap((element) =>
        [...element.childNodes]
          .filter((node) => node instanceof Text)
          .filter((node) => node.data.trim() !== '')
          .map((node) => measureText(element, node)),
      ),
    pictures: elements
      .filter((element) => element.matches('img'))
      .map((element) => measureContent(element, 'a picture', [getBox(element)])),
    controls: elements
      .filter((element) => element.matches(CONTROLS))
      .map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        box: getBox(element),
        reachableBox: getReachableBox(element),
        isCalendarCell: element.closest('[data-testid=calendar-days]') !== null,
      })),
    fieldTexts: elements
      .filter(
        (element) => element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement,
      )
      .flatMap(measureFieldTexts),
    horizontalOverflow: Math.max(...scrollers.map((view) => view.scrollWidth - view.clientWidth)),
    verticalOverflow: Math.max(...scrollers.map((view) => view.scrollHeight - view.clientHeight)),
  };
}

/** Measures everything on the screen, scrolled out of sight or not; under a dialog, the dialog. */
export function measurePage(page: Page): Promise<PageMeasurements> {
  return page.evaluate(collectMeasurements, INACTIVE_TAB);
}
