import { profileChangesSchema } from '@seedleaf/domain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRound from 'lucide-react-native/icons/user-round';
import { BirthFields, CycleFields, NameField } from '../components/profileFields';
import { createBirthShape, cycleLengthShape, nameShape } from '../profileSchemas';

export const ONBOARDING_STEPS = [
  { name: 'NameStep', icon: Sprout, Fields: NameField, createShape: () => nameShape },
  { name: 'BirthStep', icon: UserRound, Fields: BirthFields, createShape: createBirthShape },
  {
    name: 'CycleStep',
    icon: CalendarHeart,
    tone: 'rose',
    Fields: CycleFields,
    createShape: () => ({
      lastPeriodStart: profileChangesSchema.shape.lastPeriodStart,
      ...cycleLengthShape,
    }),
  },
];

/** The last step, about the cycle, does not apply to a male member. */
export function countSteps(sexAtBirth) {
  return ONBOARDING_STEPS.length - (sexAtBirth === 'male' ? 1 : 0);
}
