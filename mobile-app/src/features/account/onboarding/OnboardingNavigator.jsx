import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducer } from 'react';
import { useUser } from '../../../shared/session';
import { getProfileFormValues } from '../profileSchemas';
import { OnboardingStepScreen } from './OnboardingStepScreen';
import { ONBOARDING_STEPS } from './steps';

const StepStack = createNativeStackNavigator();

const mergeDraft = (draft, values) => ({ ...draft, ...values });
const createDraft = (user) => ({
  ...getProfileFormValues(user),
  lastPeriodStart: null,
  disclaimerAccepted: false,
});

/** Holds the draft, so a step's input survives going back. The last step saves the profile. */
export function OnboardingNavigator() {
  const [draft, updateDraft] = useReducer(mergeDraft, useUser(), createDraft);
  return (
    <StepStack.Navigator screenOptions={{ headerShown: false }}>
      {ONBOARDING_STEPS.map(({ name }, stepIndex) => (
        <StepStack.Screen key={name} name={name}>
          {(screenProps) => (
            <OnboardingStepScreen
              {...screenProps}
              stepIndex={stepIndex}
              draft={draft}
              onDraftChange={updateDraft}
            />
          )}
        </StepStack.Screen>
      ))}
    </StepStack.Navigator>
  );
}
