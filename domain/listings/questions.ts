import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, pageOf, pageQuery, queryFlag, requiredText } from '../fields';
import { homeSchema } from './home';

const MAX_QUESTION_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 2000;

export const questionInputSchema = z.object({ text: requiredText('your question', MAX_QUESTION_LENGTH) });
export const answerInputSchema = z.object({ answer: requiredText('your answer', MAX_ANSWER_LENGTH) });

/** It never says who asked, except to that person. */
export const questionSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  text: z.string(),
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** The caller asked it. */
  mine: z.boolean(),
});
export type Question = z.output<typeof questionSchema>;

const inboxQuestionSchema = questionSchema.extend({
  property: homeSchema.extend({ address: z.string() }),
});
export type InboxQuestion = z.output<typeof inboxQuestionSchema>;

export const questionsApi = {
  ask: endpoint({
    method: 'POST',
    path: '/questions',
    summary: "Ask a home's agent a question. It becomes public, without your name, once answered",
    audience: ['seeker', 'concierge'],
    body: questionInputSchema.extend({ propertyId: idSchema }),
    response: questionSchema.extend({ askerId: idSchema }),
  }),
  ofHome: endpoint({
    method: 'GET',
    path: '/properties/:id/questions',
    summary: "A home's answered questions and your own, newest first",
    audience: 'user',
    query: pageQuery,
    response: pageOf(questionSchema),
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/agent/questions',
    summary: 'Questions about your listings, newest first',
    audience: ['agent'],
    query: pageQuery.extend({ answered: queryFlag.optional() }),
    response: pageOf(inboxQuestionSchema),
  }),
  unanswered: endpoint({
    method: 'GET',
    path: '/agent/questions/unanswered',
    summary: 'How many questions wait for your answer',
    audience: ['agent'],
    response: z.object({ count: z.number() }),
  }),
  answer: endpoint({
    method: 'POST',
    path: '/questions/:id/answer',
    summary: 'Answer a question about your listing, or change the answer',
    audience: ['agent', 'concierge'],
    body: answerInputSchema,
    response: questionSchema,
  }),
};
