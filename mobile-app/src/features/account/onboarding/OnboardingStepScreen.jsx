import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FormFooter,
  Intro,
  Screen,
  useFormSubmit,
  useSchemaForm,
} from '../../../shared/components';
import { getRegionDefaults } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useSessionActions, useToday, useUser } from '../../../shared/session';
import { DisclaimerConsent, disclaimerConsentShape } from '../../auth';
import { OnboardingHeader } from './OnboardingHeader';
import { countSteps, ONBOARDING_STEPS } from './steps';

/** `route.params` holds the validated values of the earlier steps. */
export function OnboardingStepScreen({ navigation, route, stepIndex, draft, onDraftChange }) {
  const { name, icon, tone, Fields, createShape } = ONBOARDING_STEPS[stepIndex];
  const { t } = useTranslation();
  const { haptics, localization } = useServices();
  const { updateProfile } = useSessionActions();
  const { disclaimerAcceptedAt } = useUser();
  const today = useToday();

  const stepCount = countSteps(draft.sexAtBirth);
  const isLastStep = stepIndex === stepCount - 1;
  const needsConsent = isLastStep && !disclaimerAcceptedAt;
  const shape = { ...createShape(today), ...(needsConsent && disclaimerConsentShape) };
  const form = useSchemaForm(
    z.object(shape),
    Object.fromEntries(Object.keys(shape).map((field) => [field, draft[field]])),
  );
  const { control, subscribe } = form;
  const { submitCount, isSubmitSuccessful } = form.formState;
  const scrollRef = useRef(null);

  // On a small phone the introduction pushes a refused field out of view.
  useEffect(() => {
    if (submitCount > 0 && !isSubmitSuccessful) scrollRef.current.scrollToEnd();
  }, [submitCount, isSubmitSuccessful]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraftChange({ ...values }),
      }),
    [subscribe, onDraftChange],
  );

  const submit = useFormSubmit(form, async (values) => {
    const changes = { ...route.params, ...values };
    if (!isLastStep) {
      navigation.navigate(ONBOARDING_STEPS[stepIndex + 1].name, changes);
      return;
    }
    const { unitSystem } = getRegionDefaults(localization.getRegion());
    await updateProfile({ ...changes, unitSystem, timeZone: localization.getTimeZone() });
    haptics.playSuccess();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<OnboardingHeader stepIndex={stepIndex} stepCount={stepCount} />}
      footer={
        <FormFooter
          control={control}
          title={isLastStep ? t('account.onboarding.finish') : t('common.continue')}
          onSubmit={submit}
        />
      }
    >
      <Intro
        icon={icon}
        tone={tone}
        title={t(`account.onboarding.${name}.title`)}
        message={t(`account.onboarding.${name}.message`)}
      />
      <Fields control={control} onSubmitEditing={submit} />
      {needsConsent && <DisclaimerConsent control={control} />}
    </Screen>
  );
}
