import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Pressable, Row, Section, Text } from '../../../shared/components';
import { spacing, useIsLargeText } from '../../../shared/theme';

const SHORTCUTS = [
  { routeName: 'Reports', icon: FileText, tone: 'primary' },
  { routeName: 'Partner', icon: Heart, tone: 'rose' },
  { routeName: 'Insights', icon: Lightbulb, tone: 'warning' },
  { routeName: 'Questions', icon: Stethoscope, tone: 'info' },
];

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minWidth = useIsLargeText() ? '49%' : '24%';
  return (
    <Section title={t('home.shortcuts.title')}>
      <Card padding="ms">
        <Row gap="none" isWrapping>
          {SHORTCUTS.map(({ routeName, icon, tone }) => (
            <Pressable
              key={routeName}
              label={t(`home.shortcuts.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.shortcut, { minWidth }]}
            >
              <IconTile icon={icon} tone={tone} />
              <Text variant="caption" color="textSecondary">
                {t(`home.shortcuts.${routeName}`)}
              </Text>
            </Pressable>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
});
