/** All that a reviewer is told about who the member is. */
export function describeMember(t, { sexAtBirth, age }) {
  return t('review.member', { sex: t(`common.${sexAtBirth}`), age });
}
