/** All that a specialist knows of who asked, as in "Female, 33". */
export function describeMember(t, { sexAtBirth, age }) {
  return t('questions.inbox.member', { sex: t(`common.${sexAtBirth}`), age });
}
