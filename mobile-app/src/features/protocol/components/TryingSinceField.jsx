import { addMonths, getMonth } from '@seedleaf/domain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionRow,
  Button,
  ChoiceChips,
  IconButton,
  Notice,
  Row,
  Sheet,
  Text,
  useDisclosure,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useToday } from '../../../shared/session';
import { spacing } from '../../../shared/theme';

function MonthPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [yearStart, setYearStart] = useState(`${(value ?? today).slice(0, 4)}-01-01`);
  const nextYearStart = addMonths(yearStart, 12);
  const options = Array.from({ length: 12 }, (_, index) => addMonths(yearStart, index))

    .map((date) => ({
      value: getMonth(date),
      label: formatDate(date, 'monthShort'),
      isDisabled: date > today,
    }));
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('protocol.profile.previousYear')}
          onPress={() => setYearStart(addMonths(yearStart, -12))}
        />
        <Text variant="h3" aria-live="polite">
          {yearStart.slice(0, 4)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('protocol.profile.nextYear')}
          isDisabled={nextYearStart > today}
          onPress={() => setYearStart(nextYearStart)}
        />
      </Row>
      <ChoiceChips
        label={t('protocol.profile.month')}
        isLabelHidden
        options={options}
        chipStyle={styles.month}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** A month field. The platforms' date pickers cannot omit the day. */
export function TryingSinceField({ control }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'tryingSince' });
  const sheet = useDisclosure();
  const title = t('protocol.profile.tryingSince');

  function selectMonth(month) {
    field.onChange(month);
    sheet.close();
  }

  return (
    <>
      <ActionRow
        icon={CalendarHeart}
        title={title}
        subtitle={field.value ? formatMonth(field.value) : t('protocol.profile.chooseMonth')}
        onPress={sheet.open}
      />
      {fieldState.error && <Notice tone="error" message={fieldState.error.message} isAlert />}
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        footer={
          <Button
            variant="secondary"
            title={t('protocol.profile.unspecified')}
            onPress={() => selectMonth(null)}
          />
        }
      >
        <MonthPicker value={field.value} onChange={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, minWidth: '31%', paddingHorizontal: spacing.xs },
});
