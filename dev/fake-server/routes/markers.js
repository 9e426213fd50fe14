import { applyMemberChanges, buildRings, resultChangesSchema } from '@seedleaf/domain';
import { deleteResults, getResult, listResults, updateResults } from '../resultStore.js';

const rescoreResults = (context, { user }) => updateResults(context, user, {});

export const markersModule = {
  registerRoutes(app, context) {
    const roles = ['member'];
    app.get('/results', { roles }, ({ user }) => {
      const results = listResults(context, user.id);
      return { results, rings: buildRings(results, user.sexAtBirth) };
    });
    app.patch(
      '/results/:id',
      { roles, body: resultChangesSchema },
      async ({ user, params: { id }, body }) => {
        await updateResults(context, user, { id }, (result) => applyMemberChanges(result, body));
        return getResult(context, user.id, id);
      },
    );
    app.delete('/results/:id', { roles }, async ({ user, params }) => {
      const { id } = getResult(context, user.id, params.id);
      await deleteResults(context, user, { id });
      return {};
    });
  },
  eventHandlers: { profileChanged: rescoreResults, cycleChanged: rescoreResults },
};
