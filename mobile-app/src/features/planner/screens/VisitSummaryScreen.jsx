import { useNavigation } from '@react-navigation/native';
import { PAPER_SIZES } from '@seedleaf/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Heart from 'lucide-react-native/icons/heart';
import Pill from 'lucide-react-native/icons/pill';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Intro,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  useToast,
} from '../../../shared/components';
import { getRegionDefaults } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useShareVisitSummary, useTestPlan } from '../queries';

export function VisitSummaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { localization } = useServices();
  const [paperSize, setPaperSize] = useState(getRegionDefaults(localization.getRegion()).paperSize);
  const [isPartnerSelected, setIsPartnerSelected] = useState(true);
  const { data: plan, isLoading } = useTestPlan({ staleTime: 0 });
  const shareMutation = useShareVisitSummary();
  const hasPartnerPage = Boolean(plan?.partnerName);

  function shareSummary() {
    // The partner's page is never sent unless its switch is on the screen.
    const includePartner = hasPartnerPage && isPartnerSelected;
    shareMutation.mutate(
      { paperSize, includePartner },
      { onError: (error) => toast.showError(error) },
    );
  }

  return (
    <Screen
      title={t('planner.summary.title')}
      footer={
        <Button
          icon={Share}
          title={t('planner.summary.share')}
          isBusy={isLoading || shareMutation.isPending}
          onPress={shareSummary}
        />
      }
    >
      <Intro
        icon={ClipboardList}
        title={t('planner.summary.introTitle')}
        message={t('planner.summary.introMessage')}
      />
      <ListGroup title={t('planner.summary.optionsTitle')} footer={t('planner.summary.privacy')}>
        <ListRow
          icon={Pill}
          title={t('planner.summary.profile')}
          subtitle={t('planner.summary.profileSubtitle')}
          onPress={() => navigation.navigate('HealthProfile')}
        />
        {hasPartnerPage && (
          <SwitchRow
            icon={Heart}
            tone="rose"
            title={t('planner.summary.includePartner', { name: plan.partnerName })}
            subtitle={t('planner.summary.includePartnerSubtitle')}
            value={isPartnerSelected}
            onChange={setIsPartnerSelected}
          />
        )}
      </ListGroup>
      <Section title={t('planner.summary.paperSize')}>
        <SegmentedControl
          label={t('planner.summary.paperSize')}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`planner.summary.paperSizes.${value}`),
          }))}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Section>
    </Screen>
  );
}
