import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, useIsCompactLayout } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { ScreenFrameContext } from './ScreenFrameContext';
import { Row } from './Stack';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

/** Shows either a centred `title` or `children` between the two buttons. */
export function ScreenHeader({ title, subtitle, left, right, children }) {
  const { headerLeft } = useContext(ScreenFrameContext);
  const isCompact = useIsCompactLayout();

  return (
    <Row gap="ms">
      {left ?? headerLeft ?? <BackButton />}
      <View style={styles.titles}>
        {children}
        {Boolean(title) && (
          <Text
            variant={isCompact ? 'h3' : 'h2'}
            maxFontSizeMultiplier={1.6}
            align="center"
            isHeading
            aria-level={1}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <Row justify="flex-end" style={styles.right}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  right: { minWidth: MIN_TOUCH_SIZE },
});
