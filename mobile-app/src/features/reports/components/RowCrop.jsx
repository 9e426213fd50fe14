import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Icon,
  Pressable,
  Row,
  Skeleton,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../shared/theme';
import { useCropUri } from '../queries';

const ENLARGED_WIDTH = 640;
const TYPICAL_ASPECT_RATIO = 18;

function CropImage({ uri }) {
  const [aspectRatio, setAspectRatio] = useState(TYPICAL_ASPECT_RATIO);
  // Android's getSize cannot read a data URI, and a browser's load event has no `source`.
  const handleLoad = useCallback(
    ({ nativeEvent: { source } }) => {
      if (source) setAspectRatio(source.width / source.height);
      else Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    },
    [uri],
  );
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      onLoad={handleLoad}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

/** The strip of the original page at `url` from which the result `name` was read. */
export function RowCrop({ url, name }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMasked } = usePrivacyMask();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data: uri, isError, refetch } = useCropUri(url, { enabled: !isMasked });

  if (isMasked) return null;
  if (isError) {
    return (
      <Button variant="text" isCompact title={t('reports.crop.retry')} onPress={() => refetch()} />
    );
  }
  if (!uri) return <Skeleton height={MIN_TOUCH_SIZE} />;
  return (
    <ScrollView
      horizontal
      scrollEnabled={isEnlarged}
      style={[styles.frame, { backgroundColor: colors.fill, borderColor: colors.border }]}
      contentContainerStyle={{ width: isEnlarged ? ENLARGED_WIDTH : '100%' }}
    >
      <Pressable
        label={t('reports.crop.label', { name })}
        aria-expanded={isEnlarged}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={styles.content}
      >
        <CropImage uri={uri} />
        <Row gap="xs" style={styles.caption}>
          <Icon icon={isEnlarged ? ZoomOut : ZoomIn} size={14} />
          <Text variant="caption" color="textSecondary">
            {isEnlarged ? t('reports.crop.enlargedCaption') : t('reports.crop.caption')}
          </Text>
        </Row>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderRadius: radii.sm, borderWidth: 1 },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.sm },
  image: { width: '100%' },
  caption: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
