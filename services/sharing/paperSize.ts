/** Measured in points, 72 to the inch. */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the paper that is sold in the region of `locale`, a BCP 47 tag such as `en-US`. */
export function getPaperSize(locale: string): PaperSize {
  return locale.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? LETTER : A4;
}
