import { listCaveats } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { Notice, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';

export function CaveatNotice() {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const caveats = listCaveats(useUser().healthProfile);
  // The notice would reveal a pregnancy, and the statuses that it qualifies are masked anyway.
  if (isMasked || caveats.length === 0) return null;
  const circumstances = formatList(caveats.map((caveat) => t(`markers.caveats.${caveat}`)));
  return (
    <Notice
      tone="primary"
      title={t('markers.caveats.title')}
      message={t('markers.caveats.message', { circumstances })}
    />
  );
}
