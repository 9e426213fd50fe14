import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Stack, Text, useScreenContentStyle } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { spacing } from '../../../shared/theme';
import { RowCard } from './RowCard';
import { buildListItems } from './rowDrafts';

function SectionHeading({ section }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text variant="overline" color="textSecondary" isHeading>
        {t(`reports.sections.${section}`)}
      </Text>
      {section === 'other' && (
        <Text variant="small" color="textSecondary">
          {t('reports.editor.otherHint')}
        </Text>
      )}
    </Stack>
  );
}

/** A virtualised list of `drafts` in sections, below `children`. */
export function DraftList({ ref, drafts, emptyState, children, ...cardProps }) {
  const { sexAtBirth } = useUser();
  const contentStyle = useScreenContentStyle();
  const items = useMemo(() => buildListItems(drafts, sexAtBirth), [drafts, sexAtBirth]);
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item: { section, draft, isDuplicate } }) => (
        <Stack style={styles.item}>
          {section ? (
            <SectionHeading section={section} />
          ) : (
            <RowCard draft={draft} isDuplicate={isDuplicate} {...cardProps} />
          )}
        </Stack>
      )}
      ListHeaderComponent={<Stack>{children}</Stack>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from a text field in the header on Android.
      removeClippedSubviews={false}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.sm },
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
