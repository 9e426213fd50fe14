import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../services';
import { createFormatters } from './formatters';
import { i18n } from './i18n';

const FormattersContext = createContext(null);

export function I18nProvider({ children }) {
  const { clock, localization } = useServices();
  const locale = localization.getLocale();
  const formatters = useMemo(() => createFormatters({ locale, clock, t: i18n.t }), [locale, clock]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters() {
  return useContext(FormattersContext);
}
