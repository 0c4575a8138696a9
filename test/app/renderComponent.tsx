import { render } from '@testing-library/react-native';
import { LocaleProvider } from '../../src/contexts/LocaleContext';
import { createI18n } from '../../src/locales';

/** Renders a presentational component with translations in `locale`. */
export function renderComponent(element, locale = 'en') {
  const i18n = createI18n(locale);
  return render(element, {
    wrapper: ({ children }) => (
      <LocaleProvider i18n={i18n}>{children}</LocaleProvider>
    ),
  });
}
