import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, ScreenHeader } from '../../../shared/components';
import { useSessionActions } from '../../../shared/session';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../shared/theme';

export function OnboardingHeader({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signOut } = useSessionActions();
  const isFirstStep = stepIndex === 0;
  return (
    <ScreenHeader
      left={isFirstStep ? <View style={styles.spacer} /> : undefined}
      right={
        isFirstStep && (
          <IconButton
            isPlain
            icon={LogOut}
            color="textSecondary"
            label={t('auth.signOut.action')}
            onPress={signOut}
          />
        )
      }
    >
      <Row
        accessible
        role="img"
        aria-label={t('account.onboarding.progress', { stepNumber: stepIndex + 1, stepCount })}
        justify="center"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === stepIndex && styles.currentDot,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.track },
            ]}
          />
        ))}
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TOUCH_SIZE },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 24 },
});
