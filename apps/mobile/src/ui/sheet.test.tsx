import { describe, expect, jest, test } from '@jest/globals';
import { motion } from '@miqdar/design-tokens';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import {
  advanceTime,
  createDevice,
  pressButton,
  typeText,
} from '../../../../test/support/launch-app';
import { LanguageContext } from '../i18n';
import { ServicesContext } from '../services/services-context';
import { Button } from './button';
import { Sheet } from './sheet';
import { SheetHost } from './sheet-host';
import { NumberField } from './text-field';

const INITIAL_TEXT = '4';

type Listeners = { onSave?: () => void; onCommit?: () => void };

function DoseScreen({ onSave, onCommit }: Listeners): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState(INITIAL_TEXT);
  useLayoutEffect(() => {
    onCommit?.();
  });

  function saveDose(): void {
    onSave?.();
    setIsOpen(false);
  }

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet isDirty={text !== INITIAL_TEXT} onClose={() => setIsOpen(false)}>
          <NumberField label="Dose" value={text} onChangeText={setText} />
          <Button label="Reset" onPress={() => setText(INITIAL_TEXT)} />
          <Button label="Save" onPress={saveDose} />
        </Sheet>
      )}
    </>
  );
}

async function openSheet(listeners: Listeners = {}): Promise<void> {
  const { services } = await createDevice({ seed: null });
  render(
    <ServicesContext value={services}>
      <LanguageContext value="en">
        <SheetHost>
          <DoseScreen {...listeners} />
        </SheetHost>
      </LanguageContext>
    </ServicesContext>,
  );
  await pressButton('Open');
}

describe('Sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('ignores a second tap while it closes', async () => {
    const onSave = jest.fn();
    await openSheet({ onSave });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await advanceTime(motion.sheetDurationMs / 2);
    fireEvent.press(saveButton);

    expect(saveButton).toBeOnTheScreen();
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('is removed when its closing animation ends', async () => {
    await openSheet();

    await pressButton('Close');
    await advanceTime(motion.sheetDurationMs);

    expect(screen.queryByLabelText('Dose', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openSheet();
    await typeText('Dose', '4.5');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('4.5');
  });

  test('never passes the previous text back to an input after a keystroke', async () => {
    const onCommit = jest.fn();
    await openSheet({ onCommit });
    const input = screen.getByLabelText('Dose');
    const committedTexts = new Set<string>();
    onCommit.mockImplementation(() => committedTexts.add(input.props.value));

    await typeText('Dose', '14');

    expect([...committedTexts]).toEqual(['14']);
  });

  test('shows a value that replaces the typed text', async () => {
    await openSheet();
    await typeText('Dose', '14');

    await pressButton('Reset');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue(INITIAL_TEXT);
  });
});
