import { HealthProfileScreen } from './screens/HealthProfileScreen';
import { ProtocolScreen } from './screens/ProtocolScreen';

export { NewPlanNotice } from './components/NewPlanNotice';
export { NextStepsCard, UrgencyChip } from './components/NextStepsCard';
export { PillarCards } from './components/PillarCards';
export { Rationale } from './components/Rationale';
export { RowCard } from './components/RowCard';
export { useTodayProtocol } from './queries';

export const protocolScreens = { Protocol: ProtocolScreen, HealthProfile: HealthProfileScreen };
