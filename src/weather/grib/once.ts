/** Keeps each answer for as long as its subject lives. Callers must not change it. */
export function onceEach<Subject extends object, Answer>(work: (subject: Subject) => Answer) {
  const answers = new WeakMap<Subject, Answer>();
  return (subject: Subject): Answer => {
    if (!answers.has(subject)) answers.set(subject, work(subject));
    return answers.get(subject) as Answer;
  };
}
