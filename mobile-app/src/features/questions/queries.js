import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiMutation, useApiQuery } from '../../shared/api';

const QUESTIONS_KEY = ['questions'];
const INBOX_KEY = ['specialist', 'inbox'];
const POLL_INTERVAL_MS = 60_000;

const getInboxQuestionKey = (questionId) => ['specialist', 'questions', questionId];
const selectQuestions = ({ questions }) => questions;
const selectInboxQuestions = ({ pages }) => pages.flatMap(selectQuestions);

/** Polls while a question awaits its first answer. */
export function useQuestions() {
  return useApiQuery({
    queryKey: QUESTIONS_KEY,
    url: '/questions',
    isPersisted: true,
    select: selectQuestions,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      state.data?.questions.some(({ status }) => status === 'open') && POLL_INTERVAL_MS,
  });
}

/** For a request that answers with the question, which enters the cached list at once. */
function useQuestionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidatedKeys: [QUESTIONS_KEY],
    onSuccess: (question) =>
      queryClient.setQueryData(QUESTIONS_KEY, ({ questions } = { questions: [] }) => ({
        questions: questions.some(({ id }) => id === question.id)
          ? questions.map((other) => (other.id === question.id ? question : other))
          : [question, ...questions],
      })),
  });
}

export function useAskQuestion() {
  return useQuestionMutation((api, question) => api.post('/questions', question));
}

export function useMarkAnswersRead(questionId) {
  return useQuestionMutation((api, answerCount) =>
    api.post(`/questions/${questionId}/read`, { answerCount }),
  );
}

export function useInbox(status) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...INBOX_KEY, status],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/specialist/questions', { params: { status, cursor }, signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectInboxQuestions,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Never refetched in the background, which would count a colleague's new answer as seen. */
export function useInboxQuestion(questionId) {
  return useApiQuery({
    queryKey: getInboxQuestionKey(questionId),
    url: `/specialist/questions/${questionId}`,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: ({ state }) => state.data === undefined,
  });
}

/** Reloads the thread after an answer, and after a conflict with a colleague's. */
export function useAnswerQuestion(questionId) {
  const queryClient = useQueryClient();
  const reloadThread = () =>
    queryClient.invalidateQueries({ queryKey: getInboxQuestionKey(questionId) });
  return useApiMutation({
    mutationFn: (api, answer) => api.post(`/specialist/questions/${questionId}/answers`, answer),
    invalidatedKeys: [INBOX_KEY],
    onSuccess: reloadThread,
    onError: ({ code }) => code === 'question_already_answered' && reloadThread(),
  });
}

export function useCloseQuestion(questionId) {
  return useApiMutation({
    mutationFn: (api) => api.post(`/specialist/questions/${questionId}/close`),
    invalidatedKeys: [INBOX_KEY],
  });
}
