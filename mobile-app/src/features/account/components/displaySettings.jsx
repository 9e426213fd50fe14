import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, SegmentedControl } from '../../../shared/components';
import { usePreference } from '../../../shared/preferences';
import { spacing } from '../../../shared/theme';
import { useProfileSetting } from '../queries';

const THEME_MODES = ['system', 'light', 'dark'];
const UNIT_SYSTEMS = ['si', 'conventional'];

function SegmentedSetting({ label, hint, ...controlProps }) {
  return (
    <Field label={label} hint={hint} style={styles.setting}>
      <SegmentedControl label={label} {...controlProps} />
    </Field>
  );
}

export function ThemeSetting() {
  const { t } = useTranslation();
  const [themeMode, setThemeMode] = usePreference('themeMode');
  return (
    <SegmentedSetting
      label={t('account.theme.title')}
      options={THEME_MODES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
      value={themeMode}
      onChange={setThemeMode}
    />
  );
}

export function UnitsSetting() {
  const { t } = useTranslation();
  const [unitSystem, setUnitSystem] = useProfileSetting('unitSystem');
  return (
    <SegmentedSetting
      label={t('account.units.title')}
      hint={t(`account.units.hints.${unitSystem}`)}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`account.units.${value}`) }))}
      value={unitSystem}
      onChange={setUnitSystem}
    />
  );
}

const styles = StyleSheet.create({ setting: { padding: spacing.md } });
