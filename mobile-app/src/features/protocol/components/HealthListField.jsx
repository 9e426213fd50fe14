import {
  HEALTH_PROFILE_LISTS,
  listHealthProfileEntries,
  MAX_HEALTH_TEXT_LENGTH,
} from '@seedleaf/domain';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Collapsible, FormChoiceChips, FormTextField } from '../../../shared/components';

const LIST_ICONS = {
  medicines: PillBottle,
  supplements: Pill,
  conditions: ClipboardPlus,
  allergies: WheatOff,
};

/** One list of the health profile: chips for the codes that pass `isOffered`, then free text. */
export function HealthListField({ control, listName, isOffered }) {
  const { t } = useTranslation();
  const { labels, textField } = HEALTH_PROFILE_LISTS[listName];
  const [codes, text] = useWatch({ control, name: [listName, textField] });
  // The summary repeats an error, which would otherwise be hidden while the list is collapsed.
  const errorMessage = useFormState({ control, name: textField }).errors[textField]?.message;
  const entries = listHealthProfileEntries(
    { [listName]: codes, [textField]: text.trim() },
    listName,
  );
  const summary = t('protocol.profile.entryCount', { count: entries.length });
  const title = t(`protocol.profile.lists.${listName}`);
  return (
    <Collapsible icon={LIST_ICONS[listName]} title={title} subtitle={errorMessage ?? summary}>
      <FormChoiceChips
        control={control}
        name={listName}
        label={title}
        isLabelHidden
        isMultiple
        options={Object.keys(labels)
          .filter(isOffered)
          .map((value) => ({ value, label: labels[value] }))}
      />
      <FormTextField
        control={control}
        name={textField}
        label={t(`protocol.profile.${textField}`)}
        hint={t('protocol.profile.otherHint')}
        isMultiline
        counterLimit={MAX_HEALTH_TEXT_LENGTH}
      />
    </Collapsible>
  );
}
