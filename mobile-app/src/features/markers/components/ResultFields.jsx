import { findUnit, getMarker, listUnits, SCORING_PHASES } from '@seedleaf/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Columns,
  FormChoiceChips,
  FormTextField,
  Section,
  Stack,
} from '../../../shared/components';
import { useUser } from '../../../shared/session';

// The iOS decimal pad has only the region's separator, but "1,125" has to be retyped as "1.125".
const NUMBER_INPUT_PROPS = Platform.select({
  ios: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  default: { inputMode: 'decimal' },
});
const UNIT_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };

/** Three decimals read like digit grouping, which the form refuses, so they get a fourth. */
function formatEditableFigure(figure, decimalSeparator) {
  return String(figure ?? '')
    .replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0')
    .replace('.', decimalSeparator);
}

/** The default values of the fields that ResultFields binds. */
export function getResultFormValues(row, decimalSeparator) {
  const [value, labRefLow, labRefHigh] = [row.value, row.labRefLow, row.labRefHigh].map((figure) =>
    formatEditableFigure(figure, decimalSeparator),
  );
  const hasLabRange = labRefLow !== '' || labRefHigh !== '' || row.printedRanges?.length > 0;
  // A unit that was misread for the value was misread for its range, so one correction fixes both.
  const sharesUnknownUnit = row.labRefUnit === row.unit && !findUnit(row.markerCode, row.unit);
  return {
    value,
    comparator: row.comparator ?? null,
    unit: row.unit ?? '',
    labRefLow,
    labRefHigh,
    labRefUnit: (hasLabRange && !sharesUnknownUnit && row.labRefUnit) || '',
    statedCyclePhase: row.statedCyclePhase ?? null,
  };
}

function LabRangeFields({ control, markerCode }) {
  const { t } = useTranslation();
  const [unit, labRefUnit] = useWatch({ control, name: ['unit', 'labRefUnit'] });

  function getUnitHint() {
    if (!markerCode || !labRefUnit) return undefined;
    const rangeUnit = findUnit(markerCode, labRefUnit);
    if (rangeUnit === null) return t('markers.fields.unknownRangeUnit');
    return rangeUnit === findUnit(markerCode, unit) ? undefined : t('markers.fields.unitsDiffer');
  }

  return (
    <Section title={t('markers.fields.labRange')}>
      <Stack>
        <Columns>
          {['labRefLow', 'labRefHigh'].map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`markers.fields.${name}`)}
              {...NUMBER_INPUT_PROPS}
            />
          ))}
        </Columns>
        <FormTextField
          control={control}
          name="labRefUnit"
          label={t('markers.fields.labRefUnit')}
          placeholder={t('markers.fields.sameUnit')}
          hint={getUnitHint()}
          {...UNIT_INPUT_PROPS}
        />
      </Stack>
    </Section>
  );
}

/** The editable fields of one result. `markerCode` is null for an "other" row. */
export function ResultFields({ control, markerCode }) {
  const { t } = useTranslation();
  const { sexAtBirth } = useUser();
  const unit = useWatch({ control, name: 'unit' });
  const knownUnit = findUnit(markerCode, unit);
  return (
    <>
      <Columns>
        <FormTextField
          control={control}
          name="value"
          label={t('markers.fields.value')}
          {...NUMBER_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="unit"
          label={t('markers.fields.unit')}

          {...UNIT_INPUT_PROPS}
        />
      </Columns>
      {Boolean(markerCode) && (
        <FormChoiceChips
          control={control}
          name="unit"
          label={t('markers.fields.unitChoices')}
          isLabelHidden
          options={listUnits(markerCode).map((label) => ({ value: label, label }))}
          value={knownUnit}
          error={undefined}
          hint={knownUnit ? undefined : t('markers.fields.chooseUnit')}
        />
      )}
      <FormChoiceChips
        control={control}
        name="comparator"
        label={t('markers.fields.comparator')}
        options={[
          { value: null, label: t('markers.fields.exact') },
          { value: '<', label: t('markers.fields.lessThan') },
          { value: '>', label: t('markers.fields.moreThan') },
        ]}
      />
      {sexAtBirth === 'female' && getMarker(markerCode)?.isPhaseDependent && (
        <FormChoiceChips
          control={control}
          name="statedCyclePhase"
          label={t('markers.fields.cyclePhase')}
          options={[
            { value: null, label: t('markers.fields.inferPhase') },
            ...SCORING_PHASES.map((value) => ({ value, label: t(`markers.phases.${value}`) })),
          ]}
        />
      )}
      <LabRangeFields control={control} markerCode={markerCode} />
    </>
  );
}
