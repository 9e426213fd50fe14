import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { IconTile } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { getErrorMessage } from '../feedback/getErrorMessage';
import { Notice } from '../feedback/Notice';
import { Columns, Stack } from '../layout/Stack';
import { BaseSheet } from './BaseSheet';

/** Locked while `onConfirm` runs, and shows what it throws. The owner closes it on success. */
export function ConfirmationSheet({
  isVisible,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'error',
  icon = TriangleAlert,
  isConfirmDisabled,
  children,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isDestructive = tone === 'error';
  if (errorMessage && !isVisible) setErrorMessage(null);

  function handleClose() {
    if (!isBusyRef.current) onClose();
  }

  async function handleConfirm() {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    if (isDestructive) haptics.playWarning();
    try {
      const result = onConfirm();
      if (result?.then) await result;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return (
    <BaseSheet
      isVisible={isVisible}
      onClose={handleClose}
      title={title}
      isTitleHidden
      footer={
        <Columns>
          <Button
            variant="secondary"
            title={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={handleClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            title={confirmLabel ?? t('common.confirm')}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={handleConfirm}
          />
        </Columns>
      }
    >
      <Stack gap="ms" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={64} isRound />
        <Text variant="h3" align="center" isHeading>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
      {errorMessage && <Notice tone="error" message={errorMessage} isAlert />}
    </BaseSheet>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', paddingTop: spacing.ms } });
