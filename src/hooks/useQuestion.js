import { useState } from 'react';

/**
 * Lets a running operation wait for a dialog. askQuestion(subject) resolves with the value passed to
 * answerQuestion. subject is null while no question is open.
 */
export function useQuestion() {
  const [question, setQuestion] = useState(null);
  return {
    subject: question?.subject ?? null,
    askQuestion: (subject) => new Promise((resolve) => setQuestion({ subject, resolve })),
    answerQuestion(answer) {
      setQuestion(null);
      question.resolve(answer);
    },
  };
}
