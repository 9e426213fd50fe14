import { MAX_REPORT_MEGABYTES, MAX_REPORT_PAGE_COUNT } from '@seedleaf/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  ActionRow,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Pressable,
  Row,
  Stack,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { radii, spacing, useIsCompactLayout, useTheme } from '../../../shared/theme';
import { useFileSizeFormat } from '../useFileSizeFormat';

const isImageFile = ({ mimeType }) => mimeType.startsWith('image/');

function SourceTile({ icon, title, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      label={title}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconTile icon={icon} />
      <Text variant="label" align="center">
        {title}
      </Text>
    </Pressable>
  );
}

function SourceChoices({ selection }) {
  const { t } = useTranslation();
  const [Container, Choice] = useIsCompactLayout() ? [Stack, ActionRow] : [Row, SourceTile];
  const cameraTitle = selection.files.some(isImageFile)
    ? t('reports.upload.takeNextPhoto')
    : t('reports.upload.takePhoto');
  const sources = [
    { icon: FileUp, title: t('reports.upload.chooseFile'), onPress: selection.pickDocuments },
    { icon: Camera, title: cameraTitle, onPress: selection.takePhoto },
    { icon: Images, title: t('reports.upload.choosePhotos'), onPress: selection.pickPhotos },
  ];
  return (
    <Container gap="sm">
      {sources.map((source) => (
        <Choice key={source.title} {...source} isDisabled={!selection.canAddFiles} />
      ))}
    </Container>
  );
}

function FileRow({ file, pageNumber, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isMasked } = usePrivacyMask();
  const formatFileSize = useFileSizeFormat();
  const isImage = isImageFile(file);
  const name = isImage ? t('reports.upload.page', { number: pageNumber }) : file.name;
  return (
    <ListRow
      title={name}
      subtitle={formatFileSize(file.size)}
      left={
        isImage && !isMasked ? (
          <Image
            source={{ uri: file.uri }}
            style={[styles.thumbnail, { borderColor: colors.border }]}
          />
        ) : (
          <IconTile icon={FileText} />
        )
      }
      right={
        <IconButton isPlain icon={X} label={t('reports.remove', { name })} onPress={onRemove} />
      }
    />
  );
}

/** `selection` is the result of useFileSelection. */
export function FileSelection({ selection }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { files, errorMessage, isCameraDenied, removeFile } = selection;
  return (
    <Stack gap="ms">
      <SourceChoices selection={selection} />
      <Text variant="caption" color="textSecondary">
        {t('reports.upload.limits', {
          pageCount: MAX_REPORT_PAGE_COUNT,
          size: MAX_REPORT_MEGABYTES,
        })}
      </Text>
      {isCameraDenied && (
        <Notice
          icon={CameraOff}
          title={t('reports.upload.cameraDeniedTitle')}
          message={t('reports.upload.cameraDeniedMessage')}
          action={{ label: t('common.openSettings'), onPress: () => openSettings() }}
        />
      )}
      {errorMessage && <Notice tone="error" message={errorMessage} isAlert />}
      {files.length > 0 && (
        <ListGroup>
          {files.map((file, index) => (
            <FileRow
              key={file.uri}
              file={file}
              pageNumber={index + 1}
              onRemove={() => removeFile(file)}
            />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  thumbnail: { width: 56, height: 72, borderRadius: radii.sm, borderWidth: 1 },
});
