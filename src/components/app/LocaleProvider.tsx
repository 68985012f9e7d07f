import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FormattersContext } from '../../hooks/useFormatters';
import { useAppServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { resolveLocale } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n, platform } = useAppServices();
  const { clock, device } = platform;
  const units = useSetting('units');
  const locale = resolveLocale(useSetting('language'), device.locales);
  const formatters = useMemo(
    () =>
      createFormatters({
        locale,
        units,
        clock,
        t: i18n.getFixedT(locale, 'common'),
      }),
    [locale, units, clock, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
