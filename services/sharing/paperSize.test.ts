import { getPaperSize } from './paperSize';

it.each(['en-US', 'fr-CA', 'es-MX', 'zh-Hans-US', 'en-US-u-hc-h23'])(
  'uses Letter for %s',
  (locale) => {
    expect(getPaperSize(locale)).toEqual({ width: 612, height: 792 });
  },
);

it.each(['en-GB', 'en', 'ca-ES', 'sv-SE', 'en-GB-u-ca-gregory'])('uses A4 for %s', (locale) => {
  expect(getPaperSize(locale)).toEqual({ width: 595, height: 842 });
});
