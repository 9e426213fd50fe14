import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, Row, ScreenHeader, Stack, Text } from '../../../shared/components';
import { usePreference } from '../../../shared/preferences';
import { useAppStateChange, useServices } from '../../../shared/services';
import { useUser } from '../../../shared/session';
import { useIsCompactLayout } from '../../../shared/theme';
import { getDayPeriod } from '../getDayPeriod';

function PrivacyModeButton() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isMasked, setIsMasked] = usePreference('isPrivacyModeEnabled');

  function handlePress() {
    haptics.playSelection();
    setIsMasked(!isMasked);
  }

  return isMasked ? (
    <IconButton icon={EyeOff} color="primary" label={t('home.showValues')} onPress={handlePress} />
  ) : (
    <IconButton icon={Eye} label={t('home.hideValues')} onPress={handlePress} />
  );
}

export function HomeHeader() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { displayName } = useUser();
  const isCompact = useIsCompactLayout();
  const [hour, setHour] = useState(() => clock.now().getHours());
  useAppStateChange(() => setHour(clock.now().getHours()));
  return (
    <ScreenHeader right={<PrivacyModeButton />}>
      <Row gap="ms">
        {!isCompact && <Avatar name={displayName} size={40} />}
        <Stack gap="none" isFlexible>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {t(`home.greetings.${getDayPeriod(hour)}`)}
          </Text>
          <Text variant="h2" numberOfLines={1} isHeading aria-level={1}>
            {displayName ?? t('home.defaultName')}
          </Text>
        </Stack>
      </Row>
    </ScreenHeader>
  );
}
