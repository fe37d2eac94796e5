const { DateTimeFormat } = Intl;

/** Replaces the machine's locale for every date formatter that this test file creates later. */
export function setDefaultLocale(locale: string) {
  Intl.DateTimeFormat = new Proxy(DateTimeFormat, {
    construct: (_target, [locales = locale, options]) => new DateTimeFormat(locales, options),
  });
}
