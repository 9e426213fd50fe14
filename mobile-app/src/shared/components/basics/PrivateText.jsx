import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../preferences';
import { Text } from './Text';

const MASK = '••••';

/** `maskText` is for visible text and `maskLabel` for accessibility labels. */
export function usePrivacyMask() {
  const { t } = useTranslation();
  const [isMasked] = usePreference('isPrivacyModeEnabled');
  return useMemo(
    () => ({
      isMasked,
      maskText: (text) => (isMasked ? MASK : text),
      maskLabel: (text) => (isMasked ? t('common.hidden') : text),
    }),
    [isMasked, t],
  );
}

/** Text that privacy mode hides from both the screen and screen readers. */
export function PrivateText(textProps) {
  const { isMasked, maskLabel } = usePrivacyMask();
  if (!isMasked) return <Text {...textProps} />;
  return (
    <Text {...textProps} role="img" aria-label={maskLabel()}>
      {MASK}
    </Text>
  );
}
