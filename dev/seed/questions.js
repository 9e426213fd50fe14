import { expectSuccess } from '../../backend/testing/apiClient.js';

// Fictional threads. Each is later than the results that it attaches.
const THREADS = [
  {
    owner: 'woman',
    daysAgo: 150,
    body: 'We would like to start trying in a few months. How early should I begin folic acid?',
    answer:
      'Now is a good time. Guidelines suggest starting at least a month before you conceive and carrying on through the first 12 weeks. Some conditions and medicines call for a higher dose, so mention your plans to your own doctor.',
    isClosed: true,
  },
  {
    owner: 'woman',
    daysAgo: 3,
    body: 'My vitamin D has gone up but it still shows as needing attention. Should that delay us?',
    attachedMarkerCodes: ['VITAMIN_D', 'FERRITIN'],
    answer:
      "Labs draw this line in different places: yours uses 30 ng/mL, while many guidelines treat 20 as enough. A result like this isn't usually a reason to wait. Take both results to your next appointment and ask whether your current supplement still suits you.",
  },
  {
    owner: 'man',
    daysAgo: 1,
    body: 'My second semen test was better than my first. How much do results vary from one sample to the next, and is a third test worth doing?',
    attachedMarkerCodes: ['SPERM_CONCENTRATION', 'SPERM_MOTILITY_PROGRESSIVE'],
  },
];

export async function seedQuestions({ woman, man, specialist, runDaysAgo }) {
  for (const { owner, daysAgo, answer, isClosed, ...question } of THREADS) {
    const member = { woman, man }[owner];
    const { id } = await runDaysAgo(daysAgo, () =>
      expectSuccess(member.post('/questions', question)),
    );
    if (!answer) continue;
    await runDaysAgo(daysAgo - 1, async () => {
      await expectSuccess(specialist.post(`/specialist/questions/${id}/answers`, { body: answer }));
      if (!isClosed) return;
      await expectSuccess(member.post(`/questions/${id}/read`, { answerCount: 1 }));
      await expectSuccess(specialist.post(`/specialist/questions/${id}/close`, {}));
    });
  }
}
