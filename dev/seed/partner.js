import { linkPartners, SHARE_EVERYTHING } from '../../backend/testing/partners.js';

export function seedPartner({ woman, man, runDaysAgo }) {
  return runDaysAgo(200, () =>
    linkPartners(woman, man, {
      inviterSettings: SHARE_EVERYTHING,
      joinerSettings: { shareMarkers: true, shareProtocol: true },
    }),
  );
}
