export const QUESTIONS_TAB_ID = 'questions';
export const POLLS_TAB_ID = 'polls';
