import { PartnerScreen } from './screens/PartnerScreen';

export { NewPartnerNotice } from './components/NewPartnerNotice';
export { ShareSettingsGroup } from './components/ShareSettingsGroup';

export const partnerScreens = { Partner: PartnerScreen };
