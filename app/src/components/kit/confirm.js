import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`, and resolves to the answer. */
export const confirm = (question) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.resolve(false);
    useQuestion.setState({ question: { ...question, resolve } });
  });

export function Confirmation() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;

  const answer = (isYes) => () => {
    useQuestion.setState({ question: null });
    question.resolve(isYes);
  };
  const buttons = (
    <>
      <Button
        label={question.confirmLabel ?? t('actions.confirm')}
        variant={question.destructive ? 'danger' : 'primary'}
        onPress={answer(true)}
      />
      <Button
        label={question.cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={answer(false)}
      />
    </>
  );
  return (
    <Overlay title={question.title} footer={buttons} onClose={answer(false)}>
      {question.message ? <Text color="muted">{question.message}</Text> : null}
    </Overlay>
  );
}
