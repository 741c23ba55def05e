import { z } from 'zod';
import { id, instant, optionalText, requiredText, wholeNumber } from '../common/fields.js';
import { MAX_QUESTIONS, QUESTION_KINDS, RATINGS, hasOptions } from './questions.js';

export const announcementInput = z.object({
  title: requiredText('Title', 200),
  body: requiredText('Text', 20_000),
  imageKey: id.nullable().default(null),
});

function optionsProblem({ kind, options }) {
  if (!hasOptions(kind)) return undefined;
  if (options.length < 2 || options.length > 20) return 'Give 2 to 20 options';
  if (options.some((option) => !option || option.length > 200))
    return 'An option can be 1 to 200 characters';
  return new Set(options).size < options.length ? 'Two options are the same' : undefined;
}

export const questionInput = z
  .object({
    kind: z.enum(QUESTION_KINDS),
    text: requiredText('Question', 500),
    options: z.array(z.string().trim()).default([]),
  })
  .superRefine((question, context) => {
    const message = optionsProblem(question);
    if (message) context.addIssue({ code: 'custom', path: ['options'], message });
  });

export function surveyFields(question) {
  return {
    title: requiredText('Title', 200),
    questions: z
      .array(question)
      .min(1, 'Add a question')
      .max(MAX_QUESTIONS, `A survey can have up to ${MAX_QUESTIONS} questions`),
  };
}

export const surveyInput = z.object({
  ...surveyFields(questionInput),
  opensAt: instant.optional(),
  closesAt: instant.nullable().default(null),
});

function answerTo({ kind, options }) {
  if (kind === 'text') return optionalText('An answer', 2000);
  if (kind === 'rating') return wholeNumber('A rating', RATINGS[0], RATINGS.at(-1));
  const option = z.enum(options, 'Choose from the options');
  return kind === 'single'
    ? option
    : z.array(option, 'Choose from the options').transform((chosen) => [...new Set(chosen)]);
}

function withoutBlanks(answers) {
  return Object.fromEntries(
    Object.entries(answers).filter(([, answer]) => answer && answer.length !== 0),
  );
}

/** Any question may be skipped, but not all of them. */
export function responseInput(questions) {
  const shape = Object.fromEntries(
    questions.map((question) => [question.id, answerTo(question).nullish()]),
  );
  return z.object({
    answers: z
      .strictObject(shape, 'The questions have changed. Open the survey again.')
      .transform(withoutBlanks)
      .refine((answers) => Object.keys(answers).length > 0, 'Answer at least one question'),
  });
}
