import { listingsApi } from '#domain/listings/api';
import { questionsApi } from '#domain/listings/questions';
import { usePagedRead, useWrite, type PagedRead, type Write } from '../api';

const options = {
  inlineErrors: true,
  refreshes: [listingsApi.detail, questionsApi.ofHome, questionsApi.inbox, questionsApi.unanswered],
};

export const useHomeQuestions = (id: string, enabled: boolean): PagedRead<typeof questionsApi.ofHome> =>
  usePagedRead(questionsApi.ofHome, { params: { id } }, { enabled });

export const useQuestionInbox = (answered: boolean): PagedRead<typeof questionsApi.inbox> =>
  usePagedRead(questionsApi.inbox, { query: { answered } });

export const useAskQuestion = (): Write<typeof questionsApi.ask> => useWrite(questionsApi.ask, options);

export const useAnswerQuestion = (): Write<typeof questionsApi.answer> =>
  useWrite(questionsApi.answer, options);
