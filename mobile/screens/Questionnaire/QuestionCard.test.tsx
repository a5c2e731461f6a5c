import { buildQuestion } from '@shelfroute/dev/testing/builders';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { QuestionCard } from './QuestionCard';

function renderCard(questionFields, props = {}) {
  const onAnswer = jest.fn();
  const question = buildQuestion({ id: 'q', label: 'Question', ...questionFields });
  render(<QuestionCard visitId="visit-1" question={question} onAnswer={onAnswer} {...props} />);
  return onAnswer;
}

test('saves text as it is typed, without waiting for the field to lose focus', () => {
  const onAnswer = renderCard({ type: 'text' });

  fireEvent.changeText(screen.getByPlaceholderText('Enter your answer'), 'Dusty');

  expect(onAnswer).toHaveBeenCalledWith('q', 'Dusty');
});

test('does not report a missing required answer before Finish', () => {
  renderCard({ required: true }, { showsRequiredError: false });

  expect(screen.queryByText('Answer this question to finish the visit.')).toBeNull();
});

test('reports a number above the maximum', () => {
  renderCard({ type: 'number', max: 50 }, { answer: '51' });

  expect(screen.getByText('Enter 50 or less.')).toBeOnTheScreen();
});

test('does not report a number below the minimum while it is being typed', () => {
  renderCard({ type: 'number', min: 10 }, { answer: '1' });

  fireEvent(screen.getByDisplayValue('1'), 'focus');

  expect(screen.queryByText('Enter 10 or more.')).toBeNull();
});

test('adds a second choice to a multi choice answer', () => {
  const onAnswer = renderCard(
    { type: 'multi_choice', options: ['Tags', 'Posters'] },
    { answer: ['Tags'] },
  );

  fireEvent.press(screen.getByRole('checkbox', { name: 'Posters' }));

  expect(onAnswer).toHaveBeenCalledWith('q', ['Tags', 'Posters']);
});

test('clears an optional answer when its choice is pressed again', () => {
  const onAnswer = renderCard({ required: false }, { answer: true });

  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));

  expect(onAnswer).toHaveBeenCalledWith('q', '');
});
