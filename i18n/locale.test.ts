const PLURAL_MESSAGE = {
  id: 'photoCount',
  defaultMessage: '{count, plural, one {# photo} other {# photos}}',
};

describe("selectLocale with Hermes's subset of Intl", () => {
  beforeEach(() => {
    jest.resetModules();
    delete Intl.Locale;
    delete Intl.PluralRules;
  });

  it.each(['en-US', 'en-GB', 'de-DE'])(
    'selects a locale that formats plurals for %s',
    deviceLocale => {
      const locale = require('./locale').selectLocale(deviceLocale);
      const {createIntl} = require('react-intl');
      const intl = createIntl({
        locale,
        defaultLocale: locale,
        onError: () => {},
      });

      expect(intl.formatMessage(PLURAL_MESSAGE, {count: 2})).toBe('2 photos');
    },
  );
});
