import { createI18n } from '.';
import * as en from './en';
import * as es from './es';

function listPlaceholders(texts) {
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? new Set(value.match(/{{(?!count)\w+/g))
        : listPlaceholders(value),
    ]),
  );
}

describe('createI18n', () => {
  it('translates with no component mounted', () => {
    expect(createI18n('es').t('common.balance')).toBe('Saldo');
  });

  it('selects the plural form from count', () => {
    const { t } = createI18n('es');
    expect(t('common.labelWithCount', { label: 'Solicitudes', count: 2 })).toBe(
      'Solicitudes, 2 nuevas',
    );
  });

  it.each(['Pérez & <Hijos>', '$t(common.balance)', '{{count}}', "$& $' $$5"])(
    'interpolates %s verbatim',
    label => {
      const { t } = createI18n('en');
      expect(t('common.labelWithCount', { label, count: 2 })).toBe(
        `${label}, 2 new`,
      );
    },
  );
});

it('uses the same placeholders in English and Spanish', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
