import FileImage from 'lucide-react-native/icons/file-image';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { MarkerStatusChip, useMarkerFormat } from '../../markers';
import { FlagReasonList, RowCrop } from '../../reports';
import { describeMember } from '../../questions';
import { getItemUrl } from '../queries';

export function ReadingCrop({ result, hasCrop }) {
  const { t } = useTranslation();
  const { getName } = useMarkerFormat();
  const url = `${getItemUrl({ kind: 'extraction', id: result.id })}/crop`;
  return hasCrop ? (
    <RowCrop url={url} name={getName(result)} />
  ) : (
    <Text variant="small" color="textSecondary">
      {t('review.reading.noCrop')}
    </Text>
  );
}

export function ReadingDetails({ data: reading }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { getName, formatPrintedValue, formatPrintedRange } = useMarkerFormat();
  const { result } = reading;
  const range = formatPrintedRange(
    { low: result.labRefLow, high: result.labRefHigh },
    result.labRefUnit,
  );
  const details = [
    t('review.reading.printedName', { name: result.printedName }),
    range && t('review.results.range', { range }),
    t('review.reading.confidence', { percent: formatPercent(100 * result.confidence) }),
  ];
  return (
    <>
      <Stack gap="xs">
        <Text variant="h3" isHeading>
          {t('review.reading.title', { name: getName(result) })}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('review.reading.summary', {
            member: describeMember(t, reading),
            date: formatDate(result.measuredOn),
          })}
        </Text>
      </Stack>
      <Card title={t('review.reading.original')} icon={FileImage} padding="md">
        <ReadingCrop {...reading} />
      </Card>
      <Card title={t('review.reading.readAs')} icon={ScanText} tone="info" padding="md">
        <Row justify="space-between" isWrapping>
          <Text variant="h2" isTabular>
            {formatPrintedValue(result)}
          </Text>
          <MarkerStatusChip status={result.status} />
        </Row>
        <Text variant="small" color="textSecondary">
          {details.filter(Boolean).join('\n')}
        </Text>
        <FlagReasonList reasons={result.flagReasons} />
      </Card>
    </>
  );
}
