import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { MarkerPickerSheet } from '../../markers';

/** Calls `onSelect` with a marker code, or with null for a test outside the catalogue. */
export function TestPickerSheet({ disclosure, selectedCodes, onSelect }) {
  const { t } = useTranslation();

  function handleSelect(markerCode) {
    disclosure.close();
    onSelect(markerCode);
  }

  return (
    <MarkerPickerSheet
      isVisible={disclosure.isVisible}
      onClose={disclosure.close}
      selectedCodes={selectedCodes}
      onSelect={handleSelect}
      footer={
        <Button
          variant="secondary"
          title={t('reports.editor.otherTest')}
          onPress={() => handleSelect(null)}
        />
      }
    />
  );
}
