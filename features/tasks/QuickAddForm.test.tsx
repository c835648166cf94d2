import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderSignedIn } from '@/test-support/renderSignedIn';

import { QuickAddForm } from './QuickAddForm';
import { toInstant } from './testSupport/buildTask';

describe('QuickAddForm', () => {
  it('saves a one-off task after its repeat chip is removed', async () => {
    const onDone = jest.fn();
    const { session } = await renderSignedIn(<QuickAddForm onDone={onDone} />);

    fireEvent.changeText(screen.getByLabelText('New task'), 'bins out every Thursday 7pm');
    fireEvent.press(screen.getByRole('button', { name: 'Remove Every week' }));
    fireEvent.press(screen.getByRole('button', { name: 'Add task' }));

    await waitFor(() => expect(onDone).toHaveBeenCalled());
    expect(session.sync.getRows('task')).toMatchObject([
      { title: 'Bins out', dueAt: toInstant('2027-03-11T19:00'), intervalDays: null },
    ]);
  });

  it('asks for a name when the text is only a date', async () => {
    await renderSignedIn(<QuickAddForm onDone={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('New task'), 'tomorrow');
    fireEvent.press(screen.getByRole('button', { name: 'Add task' }));

    expect(await screen.findByText('Give this task a name.')).toBeTruthy();
  });
});
