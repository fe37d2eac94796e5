import { calculateTextMetrics, calculateTextScale } from './typography';

describe('calculateTextScale', () => {
  it.each([
    ['standard', 1, 1],
    ['large', 1, 1.2],
    ['xlarge', 1, 1.4],
    ['large', 1.5, 1.8],
  ] as const)('multiplies %s by a font scale of %d', (textSize, fontScale, expected) => {
    expect(calculateTextScale(textSize, fontScale)).toBeCloseTo(expected);
  });

  it('caps the product at 2', () => {
    expect(calculateTextScale('xlarge', 3.571)).toBe(2);
  });

  it('ignores a font scale that would shrink text below Standard', () => {
    expect(calculateTextScale('standard', 0.8)).toBe(1);
  });
});

describe('calculateTextMetrics', () => {
  const input = { variant: 'body', textScale: 2, text: 'A walk', availableWidth: 300 } as const;

  it('scales the font size and the line height together', () => {
    expect(calculateTextMetrics(input)).toMatchObject({ fontSize: 40, lineHeight: 58 });
  });

  it('grows a title half as fast', () => {
    expect(calculateTextMetrics({ ...input, variant: 'title' }).fontSize).toBe(48);
  });

  it('stops growing where the longest word would break', () => {
    expect(
      calculateTextMetrics({ ...input, text: 'A neighbourhood walk', availableWidth: 224 })
        .fontSize,
    ).toBe(30);
  });

  it('never shrinks below the Standard size to fit a word', () => {
    expect(calculateTextMetrics({ ...input, availableWidth: 10 }).fontSize).toBe(20);
  });
});
