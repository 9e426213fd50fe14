import { listMarkersForSex, MARKER_CATEGORIES } from '@seedleaf/domain';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, Sheet, Text, TextField } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { MarkerNameRow } from './MarkerNameRow';

/** The words of `text`, without case, accents or punctuation. */
function listWords(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\w\s]/g, '')
    .split(/\s+/);
}

function MarkerOptions({ selectedCodes, onSelect }) {
  const { t } = useTranslation();
  const { sexAtBirth } = useUser();
  const [searchText, setSearchText] = useState('');
  const searchTerms = listWords(searchText);
  const markers = listMarkersForSex(sexAtBirth).filter(({ name, fullName }) => {
    const searchableText = listWords(name + fullName).join('');
    return searchTerms.every((term) => searchableText.includes(term));
  });
  const listMarkers = (category) => markers.filter((marker) => marker.category === category);

  return (
    <>
      <TextField
        label={t('markers.picker.search')}
        placeholder={t('markers.picker.search')}
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {markers.length === 0 && <Text color="textSecondary">{t('markers.picker.noMatch')}</Text>}
      {MARKER_CATEGORIES.filter((category) => listMarkers(category).length > 0).map((category) => (
        <ListGroup key={category} title={t(`markers.categories.${category}`)}>
          {listMarkers(category).map((marker) => (
            <MarkerNameRow
              key={marker.code}
              marker={marker}
              hasChevron={false}
              onPress={() => onSelect(marker.code)}
              {...(selectedCodes.includes(marker.code) && {
                label: t('markers.picker.selected', { name: marker.name }),
                right: <Icon icon={Check} color="primary" />,
              })}
            />
          ))}
        </ListGroup>
      ))}
    </>
  );
}

/** The caller closes the sheet after `onSelect`. */
export function MarkerPickerSheet({ isVisible, onClose, footer, ...optionProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('markers.picker.title')}
      footer={footer}
    >
      <MarkerOptions {...optionProps} />
    </Sheet>
  );
}
