import { useNavigation } from '@react-navigation/native';
import { getMarker } from '@seedleaf/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../shared/components';

export function MarkerLinks({ markerCodes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (markerCodes.length === 0) return null;
  return (
    <Row isWrapping>
      {markerCodes.map(getMarker).map(({ code, name }) => (
        <Button
          key={code}
          variant="secondary"
          isCompact
          icon={ChartLine}
          title={name}
          label={t('protocol.why.viewMarker', { name })}
          onPress={() => navigation.navigate('MarkerDetail', { markerCode: code })}
        />
      ))}
    </Row>
  );
}
