import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../shared/i18n';

const KIBIBYTE = 1024;

/** Returns `formatFileSize(byteCount)`. */
export function useFileSizeFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (byteCount) => {
    const kibibytes = byteCount / KIBIBYTE;
    return kibibytes < 999
      ? t('reports.kilobytes', { size: formatNumber(Math.ceil(kibibytes)) })
      : t('reports.megabytes', {
          size: formatNumber(kibibytes / KIBIBYTE, { maximumFractionDigits: 1 }),
        });
  };
}
