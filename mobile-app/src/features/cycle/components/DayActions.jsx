import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  ConfirmationSheet,
  Stack,
  useDisclosure,
  useToast,
} from '../../../shared/components';
import { MARK_KINDS } from '../calendarMarks';
import { findNearbyEntries } from '../nearbyEntries';
import { useCycleWrites } from '../queries';

/** One-tap writes for `date`, the likeliest first. */
export function DayActions({ date, cycle, onEditPeriod, onDone }) {
  const { t } = useTranslation();
  const toast = useToast();
  const removalSheet = useDisclosure();
  const writes = useCycleWrites();
  const { containingEntry, entryToEnd, entryToStart } = findNearbyEntries(cycle.entries, date);
  const test = cycle.ovulationTests.find(({ testedOn }) => testedOn === date);

  function saveRecord(save, record, successMessage) {
    try {
      save(record);
      toast.showSuccess(successMessage);
    } catch (error) {
      // The log can change on another device while the sheet is open.
      toast.showError(error);
    }
    onDone();
  }

  const savePeriod = (entry) => saveRecord(writes.savePeriod, entry, t('cycle.period.saved'));
  const saveTest = () =>
    saveRecord(writes.saveOvulationTest, { testedOn: date }, t('cycle.test.saved'));

  function removeTest() {
    writes.deleteOvulationTest(test.id);
    toast.showInfo(t('cycle.test.removed'));
    removalSheet.close();
    onDone();
  }

  function editPeriod() {
    onDone();
    onEditPeriod(containingEntry);
  }

  return (
    <Stack gap="sm">
      {entryToEnd && (
        <ActionRow
          hasChevron={false}
          icon={DropletOff}
          tone="rose"
          title={entryToEnd.periodEnd ? t('cycle.day.moveEnd') : t('cycle.day.endPeriod')}
          onPress={() => savePeriod({ ...entryToEnd, periodEnd: date })}
        />
      )}
      {entryToStart && (
        <ActionRow
          hasChevron={false}
          icon={ArrowLeftToLine}
          tone="rose"
          title={t('cycle.day.moveStart')}
          onPress={() => savePeriod({ ...entryToStart, periodStart: date })}
        />
      )}
      {containingEntry ? (
        <ActionRow icon={Pencil} title={t('cycle.day.editPeriod')} onPress={editPeriod} />
      ) : (
        <ActionRow
          hasChevron={false}
          icon={MARK_KINDS.period.icon}
          tone="rose"
          title={t('cycle.day.startPeriod')}
          onPress={() => savePeriod({ periodStart: date })}
        />
      )}
      <ActionRow
        hasChevron={false}
        icon={test ? Trash2 : MARK_KINDS.ovulationTest.icon}
        tone="info"
        title={test ? t('cycle.test.remove') : t('cycle.test.title')}
        onPress={test ? removalSheet.open : saveTest}
      />
      <ConfirmationSheet
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        onConfirm={removeTest}
        icon={Trash2}
        title={t('cycle.test.removeTitle')}
        message={t('cycle.test.removeMessage')}
        confirmLabel={t('common.remove')}
      />
    </Stack>
  );
}
