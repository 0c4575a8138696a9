import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../src/locales';

/** Renders a presentational component with translations in `locale`. */
export function renderComponent(element, locale = 'en') {
  const i18n = createI18n(locale);
  return render(element, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    ),
  });
}
