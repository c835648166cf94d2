import { screen } from '@testing-library/react-native';

import { describeOnAndroid, pressHardwareBack } from '@/test-support/deviceEvents';
import { advanceTime } from '@/test-support/renderRouter';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { Sheet } from './Sheet';
import { StepScreen } from './StepScreen';
import { Text } from './Text';

async function renderSecondStep({ sheetTitles }: { sheetTitles: string[] }) {
  const onStepChange = jest.fn();
  const onClose = jest.fn();
  await renderSignedIn(
    <>
      <StepScreen
        stepIndex={1}
        stepCount={2}
        onStepChange={onStepChange}
        title="Riders"
        footer={null}
      >
        <Text>Maya</Text>
      </StepScreen>
      {sheetTitles.map((title) => (
        <Sheet key={title} isOpen title={title} onClose={() => onClose(title)}>
          <Text>Leo</Text>
        </Sheet>
      ))}
    </>,
  );
  await advanceTime();
  return { onStepChange, onClose };
}

test('a screen reader reaches only the topmost sheet', async () => {
  await renderSecondStep({ sheetTitles: ['Lower', 'Upper'] });

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

describeOnAndroid('the back button', () => {
  it('returns to the previous step', async () => {
    const { onStepChange } = await renderSecondStep({ sheetTitles: [] });

    pressHardwareBack();

    expect(onStepChange).toHaveBeenCalledWith(0);
  });

  it('closes only the topmost sheet', async () => {
    const { onStepChange, onClose } = await renderSecondStep({ sheetTitles: ['Lower', 'Upper'] });

    pressHardwareBack();

    expect(onClose.mock.calls).toEqual([['Upper']]);
    expect(onStepChange).not.toHaveBeenCalled();
  });
});
