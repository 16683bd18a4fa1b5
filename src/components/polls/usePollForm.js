import {
  FACILITATION_CLIENT_EVENTS,
  POLL_OPTION_COUNT,
  getPollOptionErrors,
  getPollQuestionError,
} from '@rotunda/protocol/facilitation.js';
import { useState } from 'react';
import { requestEvent } from '../../data/socketClient.js';
import { useForm } from '../ui/useForm.js';

const OPTION_NAMES = Array.from({ length: POLL_OPTION_COUNT.max }, (_, index) => `option${index}`);
const INITIAL_VALUES = Object.fromEntries(['question', ...OPTION_NAMES].map((name) => [name, '']));

function listOptions(values) {
  return OPTION_NAMES.map((name) => values[name]);
}

function validatePoll(values) {
  const optionErrors = getPollOptionErrors(listOptions(values));
  return {
    question: getPollQuestionError(values.question),
    ...Object.fromEntries(OPTION_NAMES.map((name, index) => [name, optionErrors[index]])),
  };
}

/** Adds `optionNames`, the option fields to show, and `addOption`, which is null at the limit. */
export function usePollForm(onStarted) {
  const [optionCount, setOptionCount] = useState(POLL_OPTION_COUNT.min);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validatePoll,
    async onSubmit(values) {
      await requestEvent(FACILITATION_CLIENT_EVENTS.pollStart, {
        question: values.question,
        options: listOptions(values),
      });
      onStarted();
    },
  });
  return {
    ...form,
    optionNames: OPTION_NAMES.slice(0, optionCount),
    addOption: optionCount < POLL_OPTION_COUNT.max ? () => setOptionCount(optionCount + 1) : null,
  };
}
