import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../shared/components';

export function LinkRow({ routeName, title, subtitle, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={subtitle}
      label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
