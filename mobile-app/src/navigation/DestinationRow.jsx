import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionRow, navigateToTab } from '../shared/components';

/** A menu row that calls `onNavigate` and opens the route `name`. */
export function DestinationRow({ name, params, isTab, icon, tone, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`navigation.destinations.${name}.title`);
  const subtitle = t(`navigation.destinations.${name}.subtitle`);

  function handlePress() {
    onNavigate();
    if (isTab) navigateToTab(navigation, name, params);
    else navigation.navigate(name, params);
  }

  return (
    <ActionRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      label={title}
      accessibilityHint={subtitle}
      onPress={handlePress}
    />
  );
}
