import { z } from 'zod';
import { endpoint } from '../endpoint';
import { daySchema, idSchema, instantSchema, requiredText } from '../fields';

export const MAX_MOVE_IN_TASKS = 40;
export const TASK_DOERS = ['client', 'concierge'] as const;
export type TaskDoer = (typeof TASK_DOERS)[number];

export interface StandardTask {
  title: string;
  detail: string;
  doer: TaskDoer;
  /** Days from the start of the tenancy. */
  offsetDays: number;
}

export const STANDARD_TASKS: StandardTask[] = [
  {
    title: 'Send references',
    detail:
      "Give the agent your employer's and last landlord's details, and your guarantor's if you have one.",
    doer: 'client',
    offsetDays: -21,
  },
  {
    title: 'Sign the lease',
    detail: 'Read the lease review first. Everyone named on the lease signs.',
    doer: 'client',
    offsetDays: -7,
  },
  {
    title: 'Check the inventory',
    detail: 'Photograph every mark and send corrections to the agent in writing.',
    doer: 'client',
    offsetDays: 0,
  },
  {
    title: 'Read the meters',
    detail: 'Photograph the gas, electricity and water meters, and send the readings to the suppliers.',
    doer: 'client',
    offsetDays: 0,
  },
  {
    title: 'Register for council tax',
    detail: 'Tell the council the day you moved in. Students and people who live alone may pay less.',
    doer: 'client',
    offsetDays: 7,
  },
  {
    title: 'Confirm the deposit is protected',
    detail: "Get the scheme's name and certificate from the agent.",
    doer: 'concierge',
    offsetDays: 14,
  },
];

const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  detail: z.string(),
  doer: z.enum(TASK_DOERS),
  dueOn: daySchema.nullable(),
  doneAt: instantSchema.nullable(),
});
export type MoveInTask = z.output<typeof taskSchema>;

const moveInSchema = z.object({ startDate: daySchema.nullable(), items: z.array(taskSchema) });
export type MoveInList = z.output<typeof moveInSchema>;

export const taskInputSchema = z.object({
  title: requiredText('what needs doing', 120),
  doer: z.enum(TASK_DOERS, 'Choose client or concierge'),
  dueOn: daySchema.nullable(),
});
export type TaskInput = z.output<typeof taskInputSchema>;

const audience = ['seeker', 'concierge'] as const;

export const moveInApi = {
  read: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/move-in',
    summary: 'The move-in list, by date',
    audience,
    response: moveInSchema,
  }),
  schedule: endpoint({
    method: 'PUT',
    path: '/concierge/requests/:id/move-in',
    summary: "Set the tenancy's start, which dates the standard tasks that are still to do",
    audience,
    body: z.object({
      startDate: daySchema.refine((day) => day >= '2000' && day < '2100', 'Enter a date in this century'),
    }),
    response: moveInSchema,
  }),
  addTask: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/move-in/tasks',
    summary: 'Add a task',
    audience,
    body: taskInputSchema,
    response: moveInSchema,
  }),
  editTask: endpoint({
    method: 'PATCH',
    path: '/concierge/requests/:id/move-in/tasks/:taskId',
    summary: 'Tick, untick or change a task',
    audience,
    body: taskInputSchema.extend({ done: z.boolean() }).partial(),
    response: moveInSchema,
  }),
  deleteTask: endpoint({
    method: 'DELETE',
    path: '/concierge/requests/:id/move-in/tasks/:taskId',
    summary: 'Take a task off the list',
    audience,
    response: moveInSchema,
  }),
};
