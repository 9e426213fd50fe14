import { expectSuccess } from './apiClient.js';

export const SHARE_EVERYTHING = { shareMarkers: true, shareCycle: true, shareProtocol: true };

/** Links two API clients of either server. Each shares only what its settings turn on. */
export async function linkPartners(inviter, joiner, { inviterSettings, joinerSettings } = {}) {
  const { inviteCode } = await expectSuccess(
    inviter.post('/partner/invite', { shareSettings: inviterSettings }),
  );
  await expectSuccess(joiner.post('/partner/join', { inviteCode, shareSettings: joinerSettings }));
}
