import type { Box, MeasuredContent, PageMeasurements } from './measurePage';

/** Absorbs rounding to whole pixels. */
const TOLERANCE = 1;
const MIN_TARGET_SIZE = 48;
const MIN_CALENDAR_CELL_WIDTH = 44;

function isInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

function areIntersecting(first: Box, second: Box): boolean {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE
  );
}

function areOverlapping(first: MeasuredContent, second: MeasuredContent): boolean {
  return (
    first.layerIndex === second.layerIndex &&
    first.lineBoxes.some((line) => second.lineBoxes.some((other) => areIntersecting(line, other)))
  );
}

function findClippedText({ texts }: PageMeasurements): string[] {
  return texts
    .filter(({ lineBoxes, containerBoxes, reachableBox }) =>
      [...containerBoxes, reachableBox].some((box) =>
        lineBoxes.some((line) => !isInside(line, box)),
      ),
    )
    .map(({ name }) => `Clipped text: "${name}"`);
}

function findOversizedFieldText({ fieldTexts }: PageMeasurements): string[] {
  return fieldTexts
    .filter(({ width, availableWidth }) => width > availableWidth)
    .map(({ text }) => `Text wider than its field: "${text}"`);
}

function findOverlappingText({ texts, pictures }: PageMeasurements): string[] {
  return texts.flatMap((text, index) =>
    [...texts.slice(index + 1), ...pictures]
      .filter((other) => areOverlapping(text, other))
      .map((other) => `Overlapping text: "${text.name}" and "${other.name}"`),
  );
}

function findBrokenWords({ texts }: PageMeasurements): string[] {
  return texts.flatMap(({ brokenWords }) => brokenWords.map((word) => `Broken word: "${word}"`));
}

function findHorizontalOverflow({ horizontalOverflow }: PageMeasurements): string[] {
  return horizontalOverflow > 0 ? [`Horizontal overflow: ${horizontalOverflow} px`] : [];
}

function findUndersizedControls({ controls }: PageMeasurements): string[] {
  return controls.flatMap(({ name, box, isCalendarCell }) => {
    const width = Math.round(box.right - box.left);
    const height = Math.round(box.bottom - box.top);
    const minWidth = isCalendarCell ? MIN_CALENDAR_CELL_WIDTH : MIN_TARGET_SIZE;
    const isUndersized = width < minWidth || height < MIN_TARGET_SIZE;
    return isUndersized ? [`Undersized control: "${name}" is ${width} × ${height}`] : [];
  });
}

function findUnreachableControls({ controls }: PageMeasurements): string[] {
  return controls
    .filter(({ box, reachableBox }) => !isInside(box, reachableBox))
    .map(({ name }) => `Unreachable control: "${name}"`);
}

/** Returns one description for each fault. */
export function findGeometryFaults(measurements: PageMeasurements): string[] {
  return [
    findClippedText,
    findOversizedFieldText,
    findOverlappingText,
    findBrokenWords,
    findHorizontalOverflow,
    findUndersizedControls,
    findUnreachableControls,
  ].flatMap((findFaults) => findFaults(measurements));
}
